import {
  type Gateway,
  type Home,
  type HomeSummary,
  isSensorGuarding,
  isSensorLeftOpen,
  type Role,
  type Sensor,
} from "@sillwatch/contract";
import {
  ARM_STATE_COMMAND_KEY,
  findCommand,
  getSensorCommandKey,
  isCommandExpired,
  SILENCE_COMMAND_KEY,
} from "../home/commands";
import { getSirenUntil } from "../home/siren";
import type { GatewayRecord, HomeRecord, HomeState, SensorRecord } from "../home/state";
import { getInactivityDueAt } from "../home/watch-over";
import { type EpochMs, toIsoDateTime } from "../time";

/** What the home list needs beside a home's own record and its gateway. */
export type HomeOverview = {
  homeId: string;
  role: Role;
  sensorGroups: (Pick<Sensor, "status" | "watchOver" | "isOpen"> & { count: number })[];
  hasUnreviewedAlerts: boolean;
};

export function toHome({ home, gateway }: HomeState): Home {
  const armCommand = findCommand(gateway, ARM_STATE_COMMAND_KEY);
  return {
    id: home.id,
    name: home.name,
    ownerId: home.ownerId,
    area: home.area,
    lat: home.lat,
    lon: home.lon,
    timezone: home.timezone,
    armState: home.armState,
    armChangedAt: toIsoDateTime(home.armChangedAt),
    armPending: armCommand !== undefined,
    armPendingSince: toIsoDateTime(armCommand?.createdAt ?? null),
    armError: armCommand?.error ?? null,
    sirenSeconds: home.sirenSeconds,
    voiceWarnings: home.voiceWarnings,
    exitDelaySeconds: home.exitDelaySeconds,
    entryDelaySeconds: home.entryDelaySeconds,
    exitDelayUntil: toIsoDateTime(home.exitDelayUntil),
    entryDelayUntil: toIsoDateTime(home.entryDelay?.until ?? null),
    watchOverPausedUntil: toIsoDateTime(home.watchOverPausedUntil),
    createdAt: toIsoDateTime(home.createdAt),
  };
}

export function toHomeSummary(
  state: HomeState,
  { role, sensorGroups, hasUnreviewedAlerts }: HomeOverview,
  now: EpochMs,
): HomeSummary {
  const gateway = state.gateway && toGateway(state.home, state.gateway, now);
  return {
    ...toHome(state),
    role,
    gatewayStatus: gateway?.status ?? null,
    guardingSensorCount: sumCounts(sensorGroups.filter(isSensorGuarding)),
    openSensorCount: sumCounts(sensorGroups.filter(isSensorLeftOpen)),
    hasUnreviewedAlerts,
    sirenUntil: gateway?.sirenUntil ?? null,
    sirenAlertId: gateway?.sirenAlertId ?? null,
  };
}

export function toGateway(home: HomeRecord, gateway: GatewayRecord, now: EpochMs): Gateway {
  const sirenUntil = getSirenUntil(home, now);
  const silenceCommand = findCommand(gateway, SILENCE_COMMAND_KEY);
  const isSilencePending = silenceCommand && !isCommandExpired(silenceCommand, now);
  return {
    id: gateway.id,
    homeId: gateway.homeId,
    serial: gateway.serial,
    type: gateway.type,
    status: gateway.status,
    lastSeenAt: toIsoDateTime(gateway.lastSeenAt),
    firmware: gateway.firmware,
    sirenActive: sirenUntil !== null,
    sirenUntil: toIsoDateTime(sirenUntil),
    sirenAlertId: sirenUntil === null ? null : home.sirenAlertId,
    silencePendingSince: isSilencePending ? toIsoDateTime(silenceCommand.createdAt) : null,
  };
}

export function toSensor({ home, gateway }: HomeState, sensor: SensorRecord): Sensor {
  const command = findCommand(gateway, getSensorCommandKey(sensor.serial));
  const lastActivityAt = toIsoDateTime(sensor.lastActivityAt);
  return {
    id: sensor.id,
    homeId: sensor.homeId,
    gatewayId: gateway?.id ?? null,
    serial: sensor.serial,
    name: sensor.name,
    location: sensor.location,
    status: sensor.status,
    sensitivity: sensor.sensitivity,
    appliedSensitivity: sensor.appliedSensitivity,
    pending: command !== undefined,
    commandError: command?.error ?? null,
    entryDoor: sensor.entryDoor,
    watchOver: sensor.watchOverSince !== null,
    watchOverHours: sensor.watchOverHours,
    inactivityDueAt: toIsoDateTime(getInactivityDueAt(home, sensor)),
    inactivityAlertedAt: toIsoDateTime(sensor.inactivityAlert?.occurredAt ?? null),
    batteryPct: sensor.batteryPct,
    rssi: sensor.rssi,
    isOpen: sensor.isOpen,
    lastReportAt: toIsoDateTime(sensor.lastReportAt),
    lastActivityAt,
    lastEvent:
      sensor.lastActivityType && lastActivityAt
        ? { type: sensor.lastActivityType, occurredAt: lastActivityAt }
        : null,
    lastLevel: sensor.lastLevel,
    lastLevelAt: toIsoDateTime(sensor.lastLevelAt),
    createdAt: toIsoDateTime(sensor.createdAt),
  };
}

function sumCounts(groups: { count: number }[]): number {
  return groups.reduce((sum, { count }) => sum + count, 0);
}
