import { HOUR_MS, SECOND_MS } from "@sillwatch/contract";
import { expect, test } from "vitest";
import { ARM_COMMAND, createFirmware, PAIRING_ID } from "./firmware-fixture";

test("an armed impact sounds the siren for sirenSeconds", () => {
  const { firmware, device, clock, sendCommand } = createFirmware();
  sendCommand(ARM_COMMAND);
  firmware.detect(device, "impact", 4);
  expect(firmware.getState().sirenUntil).toBe(clock.now() + 120 * SECOND_MS);
  clock.advance(120 * SECOND_MS);
  expect(firmware.getState().sirenUntil).toBeNull();
});

test.each([
  ["while disarmed", {}, false, "impact"],
  ["from a watch-over sensor", { watchOver: true }, true, "impact"],
  ["of type close", {}, true, "close"],
] as const)("a detection %s is reported without the siren", (_, settings, isArmed, type) => {
  const { firmware, device, sendCommand, takeBacklog } = createFirmware(settings);
  if (isArmed) sendCommand(ARM_COMMAND);
  firmware.detect(device, type);
  expect(takeBacklog().at(-1)).toMatchObject({ type, sensor: device.serial });
  expect(firmware.getState().sirenUntil).toBeNull();
});

test("silence stops the siren and leaves the gateway armed", () => {
  const { firmware, device, sendCommand } = createFirmware();
  sendCommand(ARM_COMMAND);
  firmware.detect(device, "open");
  sendCommand({ cmd: "silence" });
  expect(firmware.getState()).toMatchObject({ sirenUntil: null, arming: { sirenSeconds: 120 } });
});

test("the exit delay ends at the server's time, whatever the gateway's clock reads", () => {
  const { firmware, device, clock, sendCommand } = createFirmware({ entryDoor: true });
  const serverNow = clock.now() - HOUR_MS;
  const serverTime = new Date(serverNow).toISOString();
  firmware.receiveEventsResponse({ serverTime, pairingId: PAIRING_ID, rejected: [] });
  sendCommand({ ...ARM_COMMAND, exitDelayUntil: new Date(serverNow + 60_000).toISOString() });

  clock.advance(59 * SECOND_MS);
  firmware.detect(device, "open");
  expect(firmware.getState().entryDelayUntil).toBeNull();
  clock.advance(SECOND_MS);
  firmware.detect(device, "open");
  expect(firmware.getState().entryDelayUntil).toBe(clock.now() + 30 * SECOND_MS);
});

test("an elapsed entry delay sounds the siren from the delay's end", () => {
  const { firmware, device, clock, sendCommand } = createFirmware({ entryDoor: true });
  sendCommand(ARM_COMMAND);
  firmware.detect(device, "open");
  clock.advance(40 * SECOND_MS);
  expect(firmware.getState().sirenUntil).toBe(clock.now() + 110 * SECOND_MS);
});

test("a disarm during the entry delay prevents the siren", () => {
  const { firmware, device, clock, sendCommand } = createFirmware({ entryDoor: true });
  sendCommand(ARM_COMMAND);
  firmware.detect(device, "open");
  sendCommand({ cmd: "disarm" });
  clock.advance(40 * SECOND_MS);
  expect(firmware.getState().sirenUntil).toBeNull();
});

test("an impact on an entry door skips the entry delay", () => {
  const { firmware, device, sendCommand } = createFirmware({ entryDoor: true });
  sendCommand(ARM_COMMAND);
  firmware.detect(device, "impact", 4);
  expect(firmware.getState().sirenUntil).not.toBeNull();
});

test("a new arming that superseded a disarm cancels the entry delay", () => {
  const { firmware, device, clock, sendCommand } = createFirmware({ entryDoor: true });
  sendCommand(ARM_COMMAND);
  firmware.detect(device, "open");
  sendCommand({ ...ARM_COMMAND, exitDelayUntil: new Date(clock.now() + 60_000).toISOString() });
  expect(firmware.getState().entryDelayUntil).toBeNull();
});
