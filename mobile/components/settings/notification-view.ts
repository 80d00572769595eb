import {
  CHANNELS,
  type Channel,
  type DeliveryStatus,
  type EventType,
  type Preferences,
} from "@sillwatch/contract";
import type { ContentColor, IconName } from "@/design-system";
import type { TextKey } from "@/i18n/keys";

export const NOTIFICATION_GROUPS = [
  { name: "alarms", accent: "red", types: ["impact", "vibration", "open"] },
  {
    name: "watchOver",
    accent: "sand",
    types: ["inactivity", "activityResumed", "watchOverPaused", "watchOverResumed"],
  },
  {
    name: "devices",
    accent: "amber",
    types: ["gatewayOffline", "gatewayOnline", "lowBattery", "sensorLost"],
  },
  { name: "weather", accent: "teal", types: ["weatherWarning"] },
  { name: "activity", accent: "green", types: ["armed", "disarmed", "sirenSilenced", "close"] },
] as const satisfies { name: string; accent: string; types: EventType[] }[];

export type NotificationGroup = (typeof NOTIFICATION_GROUPS)[number];

/** `unknown` means that the result could not be fetched. */
export type TestStatus = DeliveryStatus | "unknown";

type TestResultView = { icon: IconName; color: ContentColor; statusKey: TextKey };

const [ALARM_GROUP] = NOTIFICATION_GROUPS;

export function hasAlarmEnabled(preferences: Preferences): boolean {
  return CHANNELS.some((channel) => ALARM_GROUP.types.some((type) => preferences[channel][type]));
}

export function getTestResultView(channel: Channel, status: TestStatus): TestResultView {
  const statusKey: TextKey =
    status === "unregistered"
      ? `settings.notifications.test.unregistered.${channel}`
      : `settings.notifications.test.${status}`;
  if (status === "pending") return { icon: "timer-sand", color: "muted", statusKey };
  if (status === "sent") return { icon: "check-circle", color: "text", statusKey };
  return { icon: "alert-circle", color: "red", statusKey };
}
