import type { DetectionType } from "./events";
import type { IsoDateTime } from "./time";

export const GATEWAY_TYPES = ["wifi", "sim"] as const;
export type GatewayType = (typeof GATEWAY_TYPES)[number];

export type GatewayStatus = "pairing" | "online" | "offline";

export type Gateway = {
  /** Unique to one claim of the device; the gateway link calls it `pairingId`. */
  id: string;
  homeId: string;
  serial: string;
  type: GatewayType;
  status: GatewayStatus;
  lastSeenAt: IsoDateTime | null;
  firmware: string | null;
  sirenActive: boolean;
  sirenUntil: IsoDateTime | null;
  /** The latest alarm of the sounding siren. */
  sirenAlertId: string | null;
  /** Set while a silence is unacknowledged, so the siren may still be sounding. */
  silencePendingSince: IsoDateTime | null;
};

export type SensorStatus = "pairing" | "ok" | "lowBattery" | "lost";

export type Sensor = {
  id: string;
  homeId: string;
  /** Null between the removal of a home's gateway and the claim of its replacement. */
  gatewayId: string | null;
  serial: string;
  name: string;
  location: string | null;
  status: SensorStatus;
  /** The requested sensitivity. */
  sensitivity: number;
  /** The sensitivity that the gateway last acknowledged. */
  appliedSensitivity: number | null;
  /** True until the gateway acknowledges the current settings without an error. */
  pending: boolean;
  /** The `error` of the gateway's acknowledgement. Saving a setting sends the command again. */
  commandError: string | null;
  entryDoor: boolean;
  watchOver: boolean;
  watchOverHours: number;
  /** When the inactivity alert is due. Null when watch-over is off, paused or has alerted. */
  inactivityDueAt: IsoDateTime | null;
  /** Set from an inactivity alert until activity resumes. */
  inactivityAlertedAt: IsoDateTime | null;
  batteryPct: number | null;
  rssi: number | null;
  isOpen: boolean | null;
  lastReportAt: IsoDateTime | null;
  lastActivityAt: IsoDateTime | null;
  lastEvent: { type: DetectionType; occurredAt: IsoDateTime } | null;
  /** The last strength felt, including readings below the threshold during a walk test. */
  lastLevel: number | null;
  lastLevelAt: IsoDateTime | null;
  createdAt: IsoDateTime;
};

/** Returns whether `sensor` is paired, reachable and not in watch-over mode. */
export function isSensorGuarding(sensor: Pick<Sensor, "status" | "watchOver">): boolean {
  return !sensor.watchOver && (sensor.status === "ok" || sensor.status === "lowBattery");
}

export function isSensorLeftOpen(sensor: Pick<Sensor, "status" | "watchOver" | "isOpen">): boolean {
  return isSensorGuarding(sensor) && sensor.isOpen === true;
}
