import type { GatewayCommand, IsoDateTime } from "@sillwatch/contract";
import type { FirmwareState } from "./firmware-state";

export function applyCommand(state: FirmwareState, command: GatewayCommand, now: number): void {
  switch (command.cmd) {
    case "arm":
      if (command.exitDelayUntil !== state.arming?.serverExitDelayUntil)
        state.entryDelayUntil = null;
      state.arming = {
        sirenSeconds: command.sirenSeconds,
        entryDelaySeconds: command.entryDelaySeconds,
        exitDelayUntil: command.exitDelayUntil ? toGatewayTime(state, command.exitDelayUntil) : now,
        serverExitDelayUntil: command.exitDelayUntil,
      };
      return;
    case "disarm":
      state.arming = null;
      state.entryDelayUntil = null;
      state.sirenUntil = null;
      return;
    case "silence":
      state.sirenUntil = null;
      return;
    case "setSensor": {
      const { sensor, sensitivity, watchOver, entryDoor, paired } = command;
      // A removal can be superseded by pairing the sensor again, so each command asks for a check-in.
      const checkInDueAt = now;
      if (paired) state.pairedSensors[sensor] = { sensitivity, watchOver, entryDoor, checkInDueAt };
      else delete state.pairedSensors[sensor];
      return;
    }
    case "announce":
      state.announcements.push({ text: command.text, language: command.language, spokenAt: now });
      return;
    case "walkTest":
      state.walkTestUntil = toGatewayTime(state, command.until);
      return;
  }
}

function toGatewayTime(state: FirmwareState, serverTime: IsoDateTime): number {
  return Date.parse(serverTime) - state.serverOffsetMs;
}
