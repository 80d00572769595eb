import type { Sensor } from "@sillwatch/contract";
import type { IconName, Tone } from "@/design-system";
import { isSensorReachable } from "@/domain/sensors";
import type { TextRef } from "@/i18n/keys";
import type { TimeFormat } from "@/i18n/TimeFormat";

type WatchOverRowView = {
  icon: IconName;
  /** A row without a tone is striped. */
  tone?: Tone;
  title: TextRef;
  description?: TextRef;
};

type WatchOverRowContext = { isGatewayOnline: boolean; timeFormat: TimeFormat; nowMs: number };

export function getWatchOverRowView(
  sensor: Sensor,
  { isGatewayOnline, timeFormat, nowMs }: WatchOverRowContext,
): WatchOverRowView {
  const { lastActivityAt, inactivityAlertedAt, inactivityDueAt } = sensor;
  if (!isGatewayOnline || !isSensorReachable(sensor)) {
    return {
      icon: "access-point-off",
      title: { key: "events.activityUnknown" },
      description: { key: "dashboard.watchOver.unreachable" },
    };
  }
  if (inactivityAlertedAt !== null) {
    const inactivityMs = nowMs - Date.parse(lastActivityAt ?? sensor.createdAt);
    const values = { duration: timeFormat.formatDuration(inactivityMs) };
    const title: TextRef = { key: "dashboard.watchOver.quiet", values };
    return { icon: "clock-alert", tone: "red", title };
  }

  const age = lastActivityAt && timeFormat.formatAgeInMinutes(lastActivityAt, nowMs);
  const time = inactivityDueAt && timeFormat.formatDateTime(inactivityDueAt, nowMs);
  return {
    icon: "human-cane",
    tone: "sand",
    title: age
      ? { key: "dashboard.watchOver.active", values: { age } }
      : { key: "dashboard.watchOver.noActivityYet" },
    description: time ? { key: "watchOver.status.watching", values: { time } } : undefined,
  };
}
