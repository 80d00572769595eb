import { LOW_BATTERY_BELOW_PCT, SENSOR_LOST_AFTER_MS } from "@sillwatch/contract";
import type { EpochMs } from "../time";
import { type Decision, queueNotice, recordEvent } from "./decision";
import type { SensorRecord } from "./state";

/** A reading this high means a new battery, so the next low one is notified again. */
const BATTERY_REPLACED_PCT = 50;

export function getLostDueAt({ status, lastReportAt }: SensorRecord): EpochMs | null {
  if (status === "pairing" || status === "lost" || lastReportAt === null) return null;
  return lastReportAt + SENSOR_LOST_AFTER_MS;
}

export function detectLostSensor(decision: Decision, sensor: SensorRecord): void {
  const dueAt = getLostDueAt(sensor);
  if (dueAt === null || decision.now < dueAt) return;

  sensor.status = "lost";
  const event = recordEvent(decision, "sensorLost", { sensor });
  // An offline gateway explains the silence, and has had its own notice.
  if (decision.state.gateway?.status !== "offline") queueNotice(decision, event);
}

/** Sets the status of a sensor that has just reported. */
export function updateSensorStatus(decision: Decision, sensor: SensorRecord): void {
  const { batteryPct } = sensor;
  const isBatteryLow = batteryPct !== null && batteryPct < LOW_BATTERY_BELOW_PCT;
  sensor.status = isBatteryLow ? "lowBattery" : "ok";

  if (isBatteryLow && !sensor.lowBatteryNotified) {
    sensor.lowBatteryNotified = true;
    queueNotice(decision, recordEvent(decision, "lowBattery", { sensor, details: { batteryPct } }));
  } else if (batteryPct !== null && batteryPct >= BATTERY_REPLACED_PCT) {
    sensor.lowBatteryNotified = false;
  }
}
