import type { ConfigContext, ExpoConfig } from "expo/config";

type AppConfig = Partial<ExpoConfig>;

/** Adds the build settings to app.json. Android issues no push token without the services file. */
export default function createConfig({ config }: ConfigContext): AppConfig {
  const { EXPO_PUBLIC_SERVER_URL: serverUrl, GOOGLE_SERVICES_FILE: googleServicesFile } =
    process.env;
  const baseConfig = { ...config, android: { ...config.android, googleServicesFile } };
  return serverUrl?.startsWith("https:")
    ? addAppLinks(baseConfig, new URL(serverUrl).hostname)
    : baseConfig;
}

/** Claims the web app's URLs on `host`, so that a mailed link opens the installed app. */
function addAppLinks(config: AppConfig, host: string): AppConfig {
  const intentFilter = {
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: { scheme: "https", host, pathPrefix: `${config.experiments?.baseUrl}/` },
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
}
