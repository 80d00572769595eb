import { isShallowEqual } from "../shallow-equal";
import type { Decision } from "./decision";
import type { GatewayRecord, HomeRecord, SensorRecord } from "./state";

/** The records that a decision added, changed or removed. */
export type StateChanges = {
  home: HomeRecord | null;
  gateway: GatewayRecord | null;
  sensors: SensorRecord[];
  removedGateway: GatewayRecord | null;
  removedSensors: SensorRecord[];
};

export function getStateChanges({ previousState, state }: Decision): StateChanges {
  const previousSensors = new Map(previousState.sensors.map((sensor) => [sensor.id, sensor]));
  const sensorIds = new Set(state.sensors.map(({ id }) => id));
  return {
    home: hasChanged(previousState.home, state.home) ? state.home : null,
    gateway:
      state.gateway && hasChanged(previousState.gateway, state.gateway) ? state.gateway : null,
    sensors: state.sensors.filter((sensor) => hasChanged(previousSensors.get(sensor.id), sensor)),
    removedGateway: previousState.gateway?.id === state.gateway?.id ? null : previousState.gateway,
    removedSensors: previousState.sensors.filter(({ id }) => !sensorIds.has(id)),
  };
}

function hasChanged<Value extends object>(
  previous: Value | null | undefined,
  next: Value,
): boolean {
  return !previous || !isShallowEqual(previous, next);
}
