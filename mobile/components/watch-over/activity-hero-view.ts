import type { Dashboard, IsoDateTime, Sensor } from "@sillwatch/contract";
import type { Tone } from "@/design-system";
import { isFuture } from "@/domain/protection";
import { isActivityUnknown } from "@/domain/sensors";
import type { TextRef } from "@/i18n/keys";

export type ActivityHeroView = {
  /** A card without a tone is striped. */
  tone?: Tone;
  detection: TextRef;
  isUnreachable: boolean;
  /** Why no alert will come. */
  suspension?: TextRef;
  status?: TextRef;
};

type Formatters = Record<"formatTime" | "formatLastDate", (time: IsoDateTime) => string>;

export function getActivityHeroView(
  sensor: Sensor,
  { home, gateway }: Pick<Dashboard, "home" | "gateway">,
  { formatTime, formatLastDate }: Formatters,
  nowMs: number,
): ActivityHeroView {
  const { name, lastEvent, inactivityAlertedAt, inactivityDueAt } = sensor;
  const pausedUntil = home.watchOverPausedUntil;
  const isUnreachable = isActivityUnknown(sensor, gateway);
  const detection: TextRef = lastEvent
    ? {
        key: `watchOver.detections.${lastEvent.type}`,
        values: { sensor: name, time: formatTime(lastEvent.occurredAt) },
      }
    : { key: "watchOver.nothingDetected", values: { sensor: name } };
  const view = { detection, isUnreachable };

  if (!sensor.watchOver) return { ...view, suspension: { key: "watchOver.status.off" } };
  if (pausedUntil !== null && isFuture(pausedUntil, nowMs)) {
    return {
      ...view,
      suspension: { key: "watchOver.status.paused", values: { date: formatLastDate(pausedUntil) } },
      status: { key: "watchOver.status.pausedDetail" },
    };
  }
  if (inactivityAlertedAt !== null) {
    const values = { time: formatTime(inactivityAlertedAt) };
    const key = `watchOver.status.${isUnreachable ? "alertedUnknown" : "alerted"}` as const;
    return { ...view, tone: "red", status: { key, values } };
  }
  const time = inactivityDueAt && formatTime(inactivityDueAt);
  return {
    ...view,
    tone: isUnreachable ? undefined : "sand",
    status: time ? { key: "watchOver.status.watching", values: { time } } : undefined,
  };
}
