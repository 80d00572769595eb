import type { ExpoConfig } from "expo/config";
import appConfig from "../mobile/app.json";

/** The app's config, with its relative paths rebased onto this directory. */
const config: ExpoConfig = JSON.parse(
  JSON.stringify(appConfig.expo).replaceAll('"./', '"../mobile/'),
);

export default config;
