import type { Language } from "@sillwatch/contract";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { DICTIONARIES } from "@/i18n/dictionaries";

const ALARM_CHANNEL_ID = "alarms";
const ALARM_VIBRATION_PATTERN_MS = [0, 800, 300, 800, 300, 800];

/** Android 13 and later show the permission prompt only once a channel exists. */
export async function createAndroidChannels(language: Language): Promise<void> {
  if (Platform.OS !== "android") return;
  const names = DICTIONARIES[language].common.pushChannels;
  await Notifications.setNotificationChannelAsync(ALARM_CHANNEL_ID, {
    name: names.alarms,
    importance: Notifications.AndroidImportance.MAX,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: ALARM_VIBRATION_PATTERN_MS,
  });
  await Notifications.setNotificationChannelAsync("updates", {
    name: names.updates,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** The user can switch one channel off while the app's notification permission stays granted. */
export async function isAlarmChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await Notifications.getNotificationChannelAsync(ALARM_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}
