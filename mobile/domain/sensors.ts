import type { Gateway, IsoDateTime, Sensor } from "@sillwatch/contract";

export type SignalQuality = "good" | "fair" | "weak" | "unknown";
export type ArmProblem = { sensor: Sensor; kind: "open" | "lost" | "pairing" };
export type WalkTestResult = "passed" | "tooWeak" | "waiting";

const MIN_GOOD_RSSI_DBM = -70;
const MIN_FAIR_RSSI_DBM = -85;
const DOOR_NAME = /\bdoor\b|ドア|玄関|扉|勝手口/i;
const WINDOW_NAME = /\bwindow\b|窓/i;

export function getSignalQuality(rssi: number | null): SignalQuality {
  if (rssi === null) return "unknown";
  if (rssi >= MIN_GOOD_RSSI_DBM) return "good";
  return rssi >= MIN_FAIR_RSSI_DBM ? "fair" : "weak";
}

/** Selects an icon from what the owner entered: the hardware is the same on doors and windows. */
export function getOpeningKind({ entryDoor, name }: Sensor): "door" | "window" | "unknown" {
  if (entryDoor) return "door";
  const namesDoor = DOOR_NAME.test(name);
  if (namesDoor === WINDOW_NAME.test(name)) return "unknown";
  return namesDoor ? "door" : "window";
}

export function isSensorReachable({ status }: Sensor): boolean {
  return status !== "lost" && status !== "pairing";
}

export function isActivityUnknown(sensor: Sensor, gateway: Gateway | null): boolean {
  return gateway?.status !== "online" || !isSensorReachable(sensor);
}

/** Returns the security sensors that would leave a gap if the home were armed now. */
export function findArmProblems(sensors: Sensor[]): ArmProblem[] {
  return sensors.flatMap((sensor): ArmProblem[] => {
    const { status, watchOver, isOpen } = sensor;
    if (watchOver) return [];
    if (status === "lost" || status === "pairing") return [{ sensor, kind: status }];
    return isOpen ? [{ sensor, kind: "open" }] : [];
  });
}

/** A reading below the threshold moves `lastLevelAt` but not `lastActivityAt`. */
export function getWalkTestResult(sensor: Sensor, startedAt: IsoDateTime): WalkTestResult {
  if (sensor.lastActivityAt !== null && sensor.lastActivityAt >= startedAt) return "passed";
  return getWalkTestLevel(sensor, startedAt) === null ? "waiting" : "tooWeak";
}

/** Returns the last strength that `sensor` felt since `startedAt`. */
export function getWalkTestLevel(sensor: Sensor, startedAt: IsoDateTime): number | null {
  return sensor.lastLevelAt !== null && sensor.lastLevelAt >= startedAt ? sensor.lastLevel : null;
}
