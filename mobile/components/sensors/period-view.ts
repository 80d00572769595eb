import { DEFAULTS, RANGES, type SensorActivity } from "@sillwatch/contract";
import type { TextRef } from "@/i18n/keys";

const { min: MIN_HOURS, max: MAX_HOURS } = RANGES.watchOverHours;

export const PERIOD_HOURS = Array.from(
  { length: MAX_HOURS - MIN_HOURS + 1 },
  (_, index) => MIN_HOURS + index,
);

/** Compares the period of `hours` with the shortest one that would have raised no alert. */
export function getPeriodAdvice(activity: SensorActivity, hours: number): TextRef {
  const { alertsByHours, hasEnoughHistory, historyDays } = activity;
  if (!hasEnoughHistory) {
    const values = { defaultHours: DEFAULTS.watchOverHours };
    return { key: "devices.period.tooLittleHistory", values };
  }
  const alertCount = alertsByHours[hours] ?? 0;
  const values = { days: historyDays, hours, alertCount };
  const quietHours = PERIOD_HOURS.find((period) => alertsByHours[period] === 0);
  if (quietHours === undefined) return { key: "devices.period.alwaysAlerts", values };
  return {
    key: alertCount === 0 ? "devices.period.quietAdvice" : "devices.period.noisyAdvice",
    values: { ...values, quietHours },
  };
}

/** Returns null when the history is too short for the count to mean anything. */
export function getAlertCountText(activity: SensorActivity, hours: number): TextRef | null {
  if (!activity.hasEnoughHistory) return null;
  const count = activity.alertsByHours[hours] ?? 0;
  if (count === 0) return { key: "devices.period.noAlerts" };
  return { key: "devices.period.alerts", values: { count } };
}
