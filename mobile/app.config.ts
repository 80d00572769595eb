import type { ConfigContext, ExpoConfig } from "expo/config";

/** Adds the build settings to app.json. Android issues no push token without the services file. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
  };
}
