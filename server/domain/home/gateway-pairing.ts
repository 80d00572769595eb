import type { GatewayType } from "@sillwatch/contract";
import { RefusalError } from "../RefusalError";
import { setDisarmed } from "./arming";
import { queueSensorCommand } from "./commands";
import type { Decision } from "./decision";
import type { Actor, GatewayRecord } from "./state";

/**
 * Gives the device to the home of `decision`. `currentHolder` is the other home that has claimed
 * it, if any. A claim that never came online yields to this one, in either home.
 */
export function pairGateway(
  decision: Decision,
  device: { serial: string; type: GatewayType },
  currentHolder?: Decision,
): GatewayRecord {
  const { state } = decision;
  if (state.gateway?.serial === device.serial) return state.gateway;
  if (state.gateway && state.gateway.status !== "pairing") throw new RefusalError("homeHasGateway");
  if (currentHolder) {
    if (currentHolder.state.gateway?.status !== "pairing") {
      throw new RefusalError("gatewayInUse", "serial");
    }
    unpairGateway(currentHolder, null);
  }
  unpairGateway(decision, null);

  const gateway: GatewayRecord = {
    id: decision.createId(),
    homeId: state.home.id,
    serial: device.serial,
    type: device.type,
    status: "pairing",
    pairedAt: decision.now,
    lastSeenAt: null,
    firmware: null,
    bootId: null,
    clockOffsetMs: 0,
    offlineMailedAt: null,
    commands: [],
  };
  state.gateway = gateway;
  for (const sensor of state.sensors) queueSensorCommand(decision, sensor);
  return gateway;
}

/** Disarms the home and keeps its sensors, which pair again with the next gateway. */
export function unpairGateway(decision: Decision, actor: Actor | null): void {
  const { state } = decision;
  if (state.home.armState === "armed") setDisarmed(decision, actor);
  state.gateway = null;
  state.home.deferredOfflineMail = null;
  for (const sensor of state.sensors) {
    sensor.status = "pairing";
    sensor.appliedSensitivity = null;
  }
}
