import type { Home } from "@sillwatch/contract";
import {
  type Broadcast,
  createHomeBroadcast,
  createInvalidateBroadcast,
  type HomeMessage,
} from "../broadcast";
import { findCommand, getSensorCommandKey } from "../home/commands";
import type { Decision } from "../home/decision";
import type { StateChanges } from "../home/state-changes";
import { isShallowEqual } from "../shallow-equal";
import { toHomeEvent } from "./event-view";
import { toGateway, toHome, toSensor } from "./home-view";

const ARM_FIELDS: (keyof Home)[] = ["armState", "armPendingSince", "armError", "entryDelayUntil"];

/** Derives from a decision all that held polls must be told. */
export function listPollBroadcasts(decision: Decision, changes: StateChanges): Broadcast[] {
  const serials = listChangedGatewaySerials(decision, changes);
  return serials.map((serial) => ({ kind: "gatewayChanged", serial }));
}

/** Derives from a decision all that the home's sockets must be told. */
export function listSocketBroadcasts(decision: Decision, changes: StateChanges): Broadcast[] {
  const homeId = decision.state.home.id;
  const homeMessages = [
    ...listEventMessages(decision),
    ...listHomeMessages(decision, changes),
    ...listGatewayMessages(decision, changes),
    ...listSensorMessages(decision, changes),
  ];
  const hasRemovedDevice = changes.removedGateway !== null || changes.removedSensors.length > 0;
  return [
    ...homeMessages.map((message) => createHomeBroadcast(homeId, message)),
    ...(hasRemovedDevice ? [createInvalidateBroadcast(homeId)] : []),
  ];
}

function listEventMessages({ newEvents, escalatedEvents }: Decision): HomeMessage[] {
  return [
    ...escalatedEvents.map(
      (event): HomeMessage => ({ name: "event:update", payload: toHomeEvent(event) }),
    ),
    ...newEvents.map((event): HomeMessage => ({ name: "event:new", payload: toHomeEvent(event) })),
  ];
}

function listHomeMessages(
  { previousState, state }: Decision,
  changes: StateChanges,
): HomeMessage[] {
  if (!changes.home && previousState.gateway?.commands === state.gateway?.commands) return [];
  const previousHome = toHome(previousState);
  const home = toHome(state);
  if (isShallowEqual(previousHome, home)) return [];

  const isArmChange = ARM_FIELDS.some((field) => home[field] !== previousHome[field]);
  return [{ name: isArmChange ? "arm:changed" : "home:update", payload: home }];
}

function listGatewayMessages(decision: Decision, changes: StateChanges): HomeMessage[] {
  const { home, gateway } = decision.state;
  const hasSirenChanged = home.sirenAlertId !== decision.previousState.home.sirenAlertId;
  if (!gateway || !(changes.gateway || hasSirenChanged)) return [];
  return [{ name: "gateway:status", payload: toGateway(home, gateway, decision.now) }];
}

function listSensorMessages(
  { previousState, state }: Decision,
  changes: StateChanges,
): HomeMessage[] {
  const hasPauseChanged =
    state.home.watchOverPausedUntil !== previousState.home.watchOverPausedUntil;
  return state.sensors
    .filter((sensor) => {
      if (hasPauseChanged || changes.sensors.includes(sensor)) return true;
      const key = getSensorCommandKey(sensor.serial);
      return findCommand(previousState.gateway, key) !== findCommand(state.gateway, key);
    })
    .map((sensor) => ({ name: "sensor:update", payload: toSensor(state, sensor) }));
}

/** Returns the gateways that were removed, newly paired or given a command. */
function listChangedGatewaySerials(decision: Decision, changes: StateChanges): string[] {
  const previous = decision.previousState.gateway;
  const { gateway, removedGateway } = changes;
  const serials = removedGateway ? [removedGateway.serial] : [];
  if (!gateway) return serials;

  const hasNewCommand = gateway.commands.some((command) => !previous?.commands.includes(command));
  return hasNewCommand || gateway.id !== previous?.id ? [...serials, gateway.serial] : serials;
}
