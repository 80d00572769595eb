import { type ArmEvent, findArmedPeriod } from "../home/arm-history";
import { acknowledgeCommand, queueArmStateCommand, queueSensorCommand } from "../home/commands";
import { type Decision, recordEvent } from "../home/decision";
import { markGatewayOnline } from "../home/gateway-health";
import { evaluateDetection } from "../home/intrusion";
import { updateSensorStatus } from "../home/sensor-health";
import type { HomeState, SensorRecord } from "../home/state";
import { resolveInactivity } from "../home/watch-over";
import type { EpochMs } from "../time";
import type { TimedMessage } from "./message-time";
import {
  type Heartbeat,
  isSensorReport,
  type ParsedMessage,
  type SensorReport,
} from "./parse-message";

/** What the rules need from the home's stored events. */
export type MessageHistory = {
  armHistory: readonly ArmEvent[];
  /** Those of the messages' deduplication keys that are already stored. */
  storedKeys: readonly string[];
};

/** Leaves out the sensors that `messages` cannot change, so a report costs the same in any home. */
export function selectInvolvedState(
  state: HomeState,
  messages: readonly ParsedMessage[],
): HomeState {
  const { home, gateway } = state;
  // A pause can end in any decision, and that changes every watch-over sensor.
  if (home.watchOverPausedUntil !== null || !messages.every(isSensorReport)) return state;
  const sensors = state.sensors.filter(({ serial }) =>
    messages.some(({ sensorSerial }) => sensorSerial === serial),
  );
  return { home, gateway, sensors };
}

/** Applies the messages of the home's gateway in order. Returns those from unknown sensors. */
export function applyMessages(
  decision: Decision,
  timedMessages: readonly TimedMessage[],
  { armHistory, storedKeys }: MessageHistory,
): ParsedMessage[] {
  const seenKeys = new Set(storedKeys);
  const unknownSensorMessages: ParsedMessage[] = [];

  for (const { message, occurredAt, clockOffsetMs } of timedMessages) {
    if (message.type === "heartbeat") {
      applyHeartbeat(decision, message, clockOffsetMs);
    } else if (message.type === "ack") {
      acknowledgeCommand(decision, message.commandId, message.error);
    } else {
      const sensor = decision.state.sensors.find(({ serial }) => serial === message.sensorSerial);
      const key = message.deduplicationKey;
      if (!sensor) {
        unknownSensorMessages.push(message);
      } else if (key === null || !seenKeys.has(key)) {
        if (key !== null) seenKeys.add(key);
        applyReport(decision, sensor, message, occurredAt, armHistory);
      }
    }
  }
  return unknownSensorMessages;
}

/** The query `updateLastSeenTimes` takes the heartbeats for which this would change only times. */
function applyHeartbeat(decision: Decision, heartbeat: Heartbeat, clockOffsetMs: number): void {
  const { gateway, sensors } = decision.state;
  if (!gateway) return;

  const hasRebooted =
    gateway.status !== "pairing" &&
    heartbeat.bootId !== null &&
    heartbeat.bootId !== gateway.bootId;
  if (hasRebooted) {
    queueArmStateCommand(decision);
    for (const sensor of sensors) queueSensorCommand(decision, sensor);
  }
  gateway.bootId = heartbeat.bootId ?? gateway.bootId;
  gateway.firmware = heartbeat.firmware ?? gateway.firmware;
  gateway.clockOffsetMs = clockOffsetMs;
  markGatewayOnline(decision, gateway, heartbeat.receivedAt);
}

function applyReport(
  decision: Decision,
  sensor: SensorRecord,
  report: SensorReport,
  occurredAt: EpochMs,
  armHistory: readonly ArmEvent[],
): void {
  const { type, level, receivedAt, deduplicationKey } = report;
  if (type !== "status") {
    const options = { sensor, level, occurredAt, receivedAt, deduplicationKey };
    const event = recordEvent(decision, type, options);
    const armedPeriod = findArmedPeriod(decision.state.home, armHistory, occurredAt);
    evaluateDetection(decision, sensor, event, armedPeriod);

    if (isLatest(occurredAt, sensor.lastActivityAt)) {
      sensor.lastActivityAt = occurredAt;
      sensor.lastActivityType = type;
      resolveInactivity(decision, sensor, occurredAt);
    }
  }
  storeReadings(sensor, report, occurredAt);
  updateSensorStatus(decision, sensor);
}

/** A missing reading keeps the previous one, and a late one never replaces a newer one. */
function storeReadings(sensor: SensorRecord, report: SensorReport, occurredAt: EpochMs): void {
  const { batteryPct, rssi, isOpen, level, receivedAt } = report;
  if (isLatest(receivedAt, sensor.lastReportAt)) sensor.lastReportAt = receivedAt;
  if ((batteryPct !== null || rssi !== null) && isLatest(occurredAt, sensor.readingsAt)) {
    sensor.batteryPct = batteryPct ?? sensor.batteryPct;
    sensor.rssi = rssi ?? sensor.rssi;
    sensor.readingsAt = occurredAt;
  }
  if (isOpen !== null && isLatest(occurredAt, sensor.openStateAt)) {
    sensor.isOpen = isOpen;
    sensor.openStateAt = occurredAt;
  }
  if (level !== null && isLatest(occurredAt, sensor.lastLevelAt)) {
    sensor.lastLevel = level;
    sensor.lastLevelAt = occurredAt;
  }
}

function isLatest(time: EpochMs, storedTime: EpochMs | null): boolean {
  return storedTime === null || time >= storedTime;
}
