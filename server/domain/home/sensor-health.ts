import { HOUR_MS, LOW_BATTERY_BELOW_PCT, SENSOR_LOST_AFTER_MS } from "@sillwatch/contract";
import type { EpochMs } from "../time";
import { type Decision, queueNotice, recordEvent } from "./decision";
import type { SensorRecord } from "./state";

/** A reading this high means a new battery, so the next low one is notified again. */
const BATTERY_REPLACED_PCT = 50;

/** Two hourly check-ins. */
const LOST_RECHECK_DELAY_MS = 2 * HOUR_MS;

export function getLostDueAt({
  status,
  lastReportAt,
  lostRecheckAt,
}: SensorRecord): EpochMs | null {
  if (status === "lost") return lostRecheckAt;
  if (status === "pairing" || lastReportAt === null) return null;
  return lastReportAt + SENSOR_LOST_AFTER_MS;
}

/** Sensors lost since `outageStartedAt` had no notice, and get one if they stay silent. */
export function scheduleLostRechecks({ state, now }: Decision, outageStartedAt: EpochMs): void {
  for (const sensor of state.sensors.filter(({ status }) => status === "lost")) {
    const lostAt = (sensor.lastReportAt ?? 0) + SENSOR_LOST_AFTER_MS;
    if (lostAt > outageStartedAt) sensor.lostRecheckAt = now + LOST_RECHECK_DELAY_MS;
  }
}

export function detectLostSensor(decision: Decision, sensor: SensorRecord): void {
  const dueAt = getLostDueAt(sensor);
  if (dueAt === null || decision.now < dueAt) return;

  const isGatewayOffline = decision.state.gateway?.status === "offline";
  if (sensor.status === "lost" && isGatewayOffline) {
    sensor.lostRecheckAt = decision.now + LOST_RECHECK_DELAY_MS;
    return;
  }
  sensor.status = "lost";
  sensor.lostRecheckAt = null;
  const event = recordEvent(decision, "sensorLost", { sensor });
  // An offline gateway explains the silence, and has had its own notice.
  if (!isGatewayOffline) queueNotice(decision, event);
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
