import { HOUR_MS, MINUTE_MS } from "@sillwatch/contract";
import { expect, test } from "vitest";
import { ARM_COMMAND, createFirmware } from "./firmware-fixture";

test("a sensor checks in at pairing", () => {
  const { pairingMessages, device } = createFirmware();
  expect(pairingMessages).toMatchObject([
    { type: "ack" },
    { type: "status", sensor: device.serial, battery: 82, open: false },
  ]);
});

test("a sensor checks in hourly", () => {
  const { firmware, clock, takeBacklog } = createFirmware();
  clock.advance(HOUR_MS - 1);
  firmware.queueDueCheckIns();
  expect(takeBacklog()).toEqual([]);
  clock.advance(1);
  firmware.queueDueCheckIns();
  expect(takeBacklog()).toMatchObject([{ type: "status" }]);
});

test.each([
  [1, [5]],
  [3, [3, 4, 5]],
  [5, [1, 2, 3, 4, 5]],
])("sensitivity %i reports the vibration levels %j", (sensitivity, expectedLevels) => {
  const { firmware, device, takeBacklog } = createFirmware({ sensitivity });
  for (const level of [1, 2, 3, 4, 5]) firmware.detect(device, "vibration", level);
  expect(takeBacklog()).toMatchObject(expectedLevels.map((level) => ({ level })));
});

test("a vibration below the threshold is a status message until the walk test ends", () => {
  const { firmware, device, clock, sendCommand, takeBacklog } = createFirmware();
  sendCommand({ cmd: "walkTest", until: new Date(clock.now() + MINUTE_MS).toISOString() });
  firmware.detect(device, "vibration", 1);
  clock.advance(MINUTE_MS);
  firmware.detect(device, "vibration", 2);
  expect(takeBacklog()).toMatchObject([{ type: "ack" }, { type: "status", level: 1 }]);
});

test("a repeated command is acknowledged again and applied once", () => {
  const { firmware, sendCommand, takeBacklog } = createFirmware();
  const announce = { cmd: "announce", text: "Heavy rain warning", language: "en" } as const;
  sendCommand(announce, "repeated");
  sendCommand(announce, "repeated");
  expect(takeBacklog()).toMatchObject([{ commandId: "repeated" }, { commandId: "repeated" }]);
  expect(firmware.getState().announcements).toHaveLength(1);
});

test("an undelivered heartbeat is replaced, not buffered", () => {
  const { firmware, clock, takeBacklog } = createFirmware();
  firmware.getDueHeartbeat();
  clock.advance(3 * MINUTE_MS);
  expect(firmware.getDueHeartbeat()?.ts).toBe(new Date(clock.now()).toISOString());
  expect(takeBacklog()).toEqual([]);
});

test("a reboot changes bootId and erases the settings, but keeps the backlog", () => {
  const { firmware, device, sendCommand, takeBacklog } = createFirmware();
  const firstBootId = firmware.getDueHeartbeat()?.bootId;
  sendCommand(ARM_COMMAND);
  firmware.detect(device, "impact", 4);
  firmware.reboot();
  expect(firmware.getDueHeartbeat()?.bootId).not.toBe(firstBootId);
  expect(firmware.getState().arming).toBeNull();
  expect(firmware.getState().pairedSensors).toEqual({});
  expect(takeBacklog().at(-1)).toMatchObject({ type: "impact" });
});

test("a changed pairingId erases the arm state, the sensors and the backlog", () => {
  const { firmware, device, sendCommand } = createFirmware();
  sendCommand(ARM_COMMAND);
  firmware.detect(device, "impact", 4);
  firmware.receiveCommands({ pairingId: null, commands: [] });
  expect(firmware.getState()).toMatchObject({ arming: null, sirenUntil: null, backlog: [] });
  expect(firmware.getState().pairedSensors).toEqual({});
});
