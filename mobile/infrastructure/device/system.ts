import { DEFAULT_LANGUAGE, LANGUAGES, WEB_APP_PATH } from "@sillwatch/contract";
import Constants from "expo-constants";
import { createURL, openSettings, openURL } from "expo-linking";
import { getCalendars, getLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { AppState, Platform } from "react-native";
import type { DeviceLocale, System } from "@/domain/ports/System";

export function createSystem(serverUrl: string): System {
  void SplashScreen.preventAutoHideAsync();
  return {
    appVersion: Constants.expoConfig?.version ?? "",
    getLocale,
    getLinkPrefixes: () => [createURL(""), serverUrl + WEB_APP_PATH],
    onForegroundChange,
    openSettings: Platform.OS === "web" ? null : openSettings,
    async openUrl(url): Promise<void> {
      await openURL(url);
    },
    hideSplashScreen: SplashScreen.hide,
  };
}

function getLocale(): DeviceLocale {
  const [language = DEFAULT_LANGUAGE] = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((supportedLanguage) => supportedLanguage === languageCode),
  );
  return { language, timezone: getCalendars()[0]?.timeZone ?? "UTC" };
}

function onForegroundChange(listener: (isForeground: boolean) => void): () => void {
  let wasForeground = AppState.currentState !== "background";
  const subscription = AppState.addEventListener("change", (state) => {
    // iOS is `inactive` behind a system dialog, where the app and its socket keep running.
    const isForeground = state !== "background";
    if (isForeground === wasForeground) return;
    wasForeground = isForeground;
    listener(isForeground);
  });
  return () => subscription.remove();
}
