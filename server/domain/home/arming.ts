import { SECOND_MS } from "@sillwatch/contract";
import { RefusalError } from "../RefusalError";
import { toIsoDateTime } from "../time";
import { ARM_STATE_COMMAND_KEY, findCommand, queueArmStateCommand } from "./commands";
import { type Decision, queueNotice, recordEvent } from "./decision";
import { queueSilenceCommand, stopSiren } from "./siren";
import type { Actor, HomeState } from "./state";

export function armHome(decision: Decision, actor: Actor): void {
  const { home, gateway, sensors } = decision.state;
  assertGatewayOnline(decision.state);
  if (home.armState === "armed") {
    retryFailedArmStateCommand(decision);
    return;
  }

  // The arm command supersedes an unacknowledged disarm, which would have stopped the siren.
  if (findCommand(gateway, ARM_STATE_COMMAND_KEY)) queueSilenceCommand(decision);

  const hasEntryDoor = sensors.some((sensor) => sensor.entryDoor && sensor.watchOverSince === null);
  home.armState = "armed";
  home.armChangedAt = decision.now;
  home.exitDelayUntil = hasEntryDoor ? decision.now + home.exitDelaySeconds * SECOND_MS : null;
  queueArmStateCommand(decision);

  const details = { exitDelayUntil: toIsoDateTime(home.exitDelayUntil) ?? undefined };
  queueNotice(decision, recordEvent(decision, "armed", { actor, details }));
}

export function disarmHome(decision: Decision, actor: Actor): void {
  assertGatewayOnline(decision.state);
  if (decision.state.home.armState === "armed") setDisarmed(decision, actor);
  else retryFailedArmStateCommand(decision);
}

/** Disarms an armed home whatever its gateway's status. `actor` is null for the operator. */
export function setDisarmed(decision: Decision, actor: Actor | null): void {
  const { home } = decision.state;
  home.armState = "disarmed";
  home.armChangedAt = decision.now;
  home.exitDelayUntil = null;
  home.entryDelay = null;
  stopSiren(decision);
  queueArmStateCommand(decision);
  queueNotice(decision, recordEvent(decision, "disarmed", { actor }));
}

export function assertGatewayOnline({ gateway }: HomeState): void {
  if (!gateway) throw new RefusalError("gatewayMissing");
  if (gateway.status !== "online") throw new RefusalError("gatewayOffline");
}

function retryFailedArmStateCommand(decision: Decision): void {
  if (findCommand(decision.state.gateway, ARM_STATE_COMMAND_KEY)?.error) {
    queueArmStateCommand(decision);
  }
}
