import type { GatewayCommandBody } from "@sillwatch/contract";
import { FrozenClock } from "../../clocks";
import { Firmware } from "../Firmware";
import { createFirmwareState } from "../firmware-state";
import { createSensorDevice } from "../sensor-device";

export const PAIRING_ID = "pairing-1";

export const ARM_COMMAND = {
  cmd: "arm",
  sirenSeconds: 120,
  exitDelaySeconds: 60,
  entryDelaySeconds: 30,
  exitDelayUntil: null,
} as const;

/** Returns paired, disarmed firmware with one sensor and an empty backlog. */
export function createFirmware(sensorSettings = {}) {
  const clock = new FrozenClock(Date.parse("2026-03-02T01:00:00Z"));
  const device = createSensorDevice();
  const firmware = new Firmware(createFirmwareState("GW7K2M9Q1A4B"), clock, [device]);
  let commandCount = 0;

  function sendCommand(body: GatewayCommandBody, id = `command-${++commandCount}`) {
    firmware.receiveCommands({ pairingId: PAIRING_ID, commands: [{ id, ...body }] });
  }

  function takeBacklog() {
    const { backlog } = firmware.getState();
    firmware.removeFromBacklog(backlog);
    return backlog;
  }

  const defaults = { sensitivity: 3, watchOver: false, entryDoor: false, paired: true };
  sendCommand({ cmd: "setSensor", sensor: device.serial, ...defaults, ...sensorSettings });
  const pairingMessages = takeBacklog();
  return { clock, device, firmware, sendCommand, takeBacklog, pairingMessages };
}
