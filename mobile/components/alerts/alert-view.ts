import type { Alert } from "@sillwatch/contract";
import { EVENT_STYLES } from "@/components/events/event-view";
import type { IconName, Tone } from "@/design-system";
import type { SirenState } from "@/domain/alerts";
import { isSensorReachable } from "@/domain/sensors";
import type { TextKey, TextRef } from "@/i18n/keys";
import type { TimeFormat } from "@/i18n/TimeFormat";

type AlertView = { icon: IconName; tone?: Tone; statusKey: TextKey; advice?: TextRef };

export function getAlertView(alert: Alert, sirenState: SirenState): AlertView {
  const statusKey: TextKey = `alert.status.${sirenState}`;
  switch (sirenState) {
    case "sounding":
      return { icon: "bell-ring", tone: "red", statusKey };
    case "stopping":
      return { icon: "sync", tone: "amber", statusKey, advice: { key: "alert.stopping" } };
    case "stopOverdue":
      return { icon: "alert-circle", tone: "red", statusKey, advice: { key: "alert.stopOverdue" } };
    case "ended":
      return { icon: "volume-off", statusKey };
    case "none": {
      const { icon, tone } = EVENT_STYLES[alert.type];
      return {
        icon,
        // Green would say that the home is armed now, which a past event cannot know.
        tone: tone === "green" || tone === "quiet" ? undefined : tone,
        statusKey: alert.type === "inactivity" ? "alert.status.inactivity" : statusKey,
        advice: getAdvice(alert),
      };
    }
  }
}

/** Returns a sentence when the problem that `alert` reported has since ended. */
export function getResolutionText(
  { type, occurredAt, gateway, sensor }: Alert,
  timeFormat: TimeFormat,
  nowMs: number,
): TextRef | null {
  if (type === "gatewayOffline" && gateway?.status === "online") {
    return { key: "alert.resolved.gatewayOffline" };
  }
  if (type === "sensorLost" && sensor && isSensorReachable(sensor)) {
    return { key: "alert.resolved.sensorLost" };
  }
  if (type === "inactivity" && sensor?.lastActivityAt && sensor.lastActivityAt > occurredAt) {
    const time = timeFormat.formatDateTime(sensor.lastActivityAt, nowMs);
    return { key: "alert.resolved.inactivity", values: { time } };
  }
  return null;
}

function getAdvice({ type, details }: Alert): TextRef | undefined {
  const { quietHours: hours, batteryPct: percent, equipmentUnreachable } = details;
  if (hours !== undefined) {
    const key = equipmentUnreachable ? "alert.advice.unreachable" : "alert.advice.inactivity";
    return { key, values: { hours } };
  }
  if (percent !== undefined) return { key: "alert.advice.lowBattery", values: { percent } };
  if (type === "sensorLost") return { key: "devices.sensor.lostAdvice" };
  if (type === "gatewayOffline" || type === "activityResumed") {
    return { key: `alert.advice.${type}` };
  }
  return undefined;
}
