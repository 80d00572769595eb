export function getServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) {
    throw new Error("EXPO_PUBLIC_SERVER_URL must be set to the server's URL at build time");
  }
  return serverUrl.replace(/\/+$/, "");
}
