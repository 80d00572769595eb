import { DEFAULTS, LIMITS, type RouteInput, WALK_TEST_DURATION_MS } from "@sillwatch/contract";
import { RefusalError } from "../RefusalError";
import { type EpochMs, toIsoDateTime } from "../time";
import { assertGatewayOnline } from "./arming";
import { findCommand, getSensorCommandKey, queueCommand, queueSensorCommand } from "./commands";
import type { Decision } from "./decision";
import type { HomeState, SensorRecord } from "./state";

const SENSOR_COMMAND_SETTINGS = ["sensitivity", "entryDoor", "watchOverSince"] as const;

/** Bounds the removals that can accumulate for a gateway that acknowledges nothing. */
const MAX_QUEUED_COMMAND_COUNT = 2 * LIMITS.sensorsPerHome;

export function getSensor({ sensors }: HomeState, sensorId: string): SensorRecord {
  const sensor = sensors.find(({ id }) => id === sensorId);
  if (!sensor) throw new RefusalError("sensorNotFound");
  return sensor;
}

/** Adding a serial that is still pairing is a retry: it asks the gateway again. */
export function pairSensor(
  decision: Decision,
  { serial, ...settings }: RouteInput<"POST /homes/:homeId/sensors">,
): SensorRecord {
  const { gateway, sensors } = decision.state;
  if (!gateway) throw new RefusalError("gatewayMissing");

  let sensor = sensors.find((candidate) => candidate.serial === serial);
  if (sensor && sensor.status !== "pairing") throw new RefusalError("sensorExists", "serial");
  if (!sensor) {
    if (sensors.length >= LIMITS.sensorsPerHome) throw new RefusalError("sensorLimit");
    if (gateway.commands.length >= MAX_QUEUED_COMMAND_COUNT) {
      throw new RefusalError("gatewayOffline");
    }
    sensor = createSensorRecord(decision, serial, settings.name);
    sensors.push(sensor);
  }
  Object.assign(sensor, settings);
  queueSensorCommand(decision, sensor);
  return sensor;
}

export function changeSensorSettings(
  decision: Decision,
  sensor: SensorRecord,
  { watchOver, ...changes }: RouteInput<"PATCH /sensors/:sensorId">,
): void {
  const previousSensor = { ...sensor };
  Object.assign(sensor, changes);
  if (watchOver !== undefined && watchOver !== (sensor.watchOverSince !== null)) {
    sensor.watchOverSince = watchOver ? decision.now : null;
    sensor.watchOverChangedAt = decision.now;
    sensor.inactivityAlert = null;
  }

  const affectsGateway = SENSOR_COMMAND_SETTINGS.some(
    (name) => sensor[name] !== previousSensor[name],
  );
  const command = findCommand(decision.state.gateway, getSensorCommandKey(sensor.serial));
  if (affectsGateway || command?.error) queueSensorCommand(decision, sensor);
}

export function unpairSensor(decision: Decision, sensor: SensorRecord): void {
  decision.state.sensors = decision.state.sensors.filter((other) => other !== sensor);
  queueSensorCommand(decision, sensor);
}

/** Asks the gateway to also report vibrations below the threshold. Returns when that ends. */
export function requestWalkTest(decision: Decision): EpochMs {
  assertGatewayOnline(decision.state);
  if (decision.state.home.armState === "armed") throw new RefusalError("homeArmed");

  const until = decision.now + WALK_TEST_DURATION_MS;
  queueCommand(decision, "walkTest", { cmd: "walkTest", until: toIsoDateTime(until) }, until);
  return until;
}

function createSensorRecord(decision: Decision, serial: string, name: string): SensorRecord {
  return {
    id: decision.createId(),
    homeId: decision.state.home.id,
    serial,
    name,
    location: null,
    status: "pairing",
    sensitivity: DEFAULTS.sensitivity,
    appliedSensitivity: null,
    entryDoor: false,
    watchOverHours: DEFAULTS.watchOverHours,
    watchOverSince: null,
    watchOverChangedAt: null,
    inactivityAlert: null,
    batteryPct: null,
    lowBatteryNotified: false,
    rssi: null,
    readingsAt: null,
    isOpen: null,
    openStateAt: null,
    lastLevel: null,
    lastLevelAt: null,
    lastReportAt: null,
    lostRecheckAt: null,
    lastActivityAt: null,
    lastActivityType: null,
    dueAt: null,
    createdAt: decision.now,
  };
}
