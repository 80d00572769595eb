import {
  type EventType,
  GATEWAY_OFFLINE_AFTER_MS,
  type HomeEvent,
  SECOND_MS,
} from "@sillwatch/contract";
import type { IconName, Tone } from "@/design-system";
import type { TextRef } from "@/i18n/keys";
import type { TimeFormat } from "@/i18n/TimeFormat";

type TextPart = TextRef | string;

export type EventView = { icon: IconName; tone: Tone; title: TextPart[]; subline: TextPart[] };

export const EVENT_STYLES: Record<EventType, Pick<EventView, "icon" | "tone">> = {
  vibration: { icon: "vibrate", tone: "quiet" },
  impact: { icon: "lightning-bolt", tone: "quiet" },
  open: { icon: "door-open", tone: "quiet" },
  close: { icon: "door", tone: "quiet" },
  armed: { icon: "lock", tone: "green" },
  disarmed: { icon: "lock-open-variant", tone: "quiet" },
  sirenSilenced: { icon: "volume-off", tone: "quiet" },
  inactivity: { icon: "clock-alert", tone: "red" },
  activityResumed: { icon: "walk", tone: "sand" },
  watchOverPaused: { icon: "bag-suitcase", tone: "sand" },
  watchOverResumed: { icon: "human-cane", tone: "sand" },
  gatewayOffline: { icon: "wifi-off", tone: "red" },
  gatewayOnline: { icon: "wifi", tone: "quiet" },
  lowBattery: { icon: "battery-alert", tone: "amber" },
  sensorLost: { icon: "access-point-off", tone: "red" },
  weatherWarning: { icon: "alert", tone: "amber" },
};

/** `userId` is the signed-in user's. */
export function getEventView(
  event: HomeEvent,
  userId: string | undefined,
  timeFormat: TimeFormat,
): EventView {
  const { icon, tone } = EVENT_STYLES[event.type];
  const name: TextRef = {
    key: event.details.equipmentUnreachable
      ? "events.activityUnknown"
      : `events.types.${event.type}`,
  };
  const subline: (TextPart | null)[] = [
    event.sensorName,
    getActorText(event, userId),
    getDetailText(event, timeFormat),
    event.delayed ? { key: "events.delayed" } : null,
    event.reviewedAt ? { key: "events.reviewed" } : null,
  ];
  return {
    icon,
    tone: event.alarm ? "red" : tone,
    title: event.alarm ? [name, { key: "events.alarm" }] : [name],
    subline: subline.filter((part) => part !== null),
  };
}

function getActorText(event: HomeEvent, userId: string | undefined): TextRef | null {
  if (event.userId === userId) return { key: "events.byYou" };
  return event.userName ? { key: "events.byUser", values: { name: event.userName } } : null;
}

function getDetailText(
  { type, details, occurredAt }: HomeEvent,
  timeFormat: TimeFormat,
): TextPart | null {
  const { batteryPct, offlineSeconds, quietHours, pausedUntil } = details;
  if (details.equipmentUnreachable) return { key: "events.equipmentUnreachable" };
  if (batteryPct !== undefined) return { key: "events.battery", values: { percent: batteryPct } };
  if (quietHours !== undefined) return { key: "events.quietFor", values: { count: quietHours } };
  if (offlineSeconds !== undefined) {
    const duration = timeFormat.formatDuration(offlineSeconds * SECOND_MS);
    return { key: "events.offlineFor", values: { duration } };
  }
  if (type === "gatewayOffline") {
    const duration = timeFormat.formatDuration(GATEWAY_OFFLINE_AFTER_MS);
    return { key: "events.noHeartbeat", values: { duration } };
  }
  if (pausedUntil !== undefined) {
    const date = timeFormat.formatLastDate(pausedUntil, Date.parse(occurredAt));
    return { key: "events.pausedThrough", values: { date } };
  }
  return details.headline ?? null;
}
