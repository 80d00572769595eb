import { HOUR_MS } from "@sillwatch/contract";
import { expect, test, vi } from "vitest";
import { createDashboard, createEvent, createHome } from "../../../test/app/fixtures";
import { advanceTime, createAccepted, startSignedInDevice } from "../../../test/app/TestDevice";

/** Moves the device's clock alone, and returns a function that reads the server's. */
function shiftDeviceClock(device, shiftMs) {
  const getServerTime = () => new Date(Date.now() - shiftMs).toISOString();
  vi.setSystemTime(Date.now() + shiftMs);
  device.routes["GET /homes"] = () =>
    createAccepted({ homes: [createHome()], serverTime: getServerTime() });
  device.routes["GET /homes/:homeId"] = () =>
    createAccepted(createDashboard({ serverTime: getServerTime() }));
  return getServerTime;
}

test.each([HOUR_MS, -HOUR_MS])("a read corrects a clock that is %i ms ahead", async (shiftMs) => {
  const device = await startSignedInDevice();
  shiftDeviceClock(device, shiftMs);

  await device.refetchDashboard();

  expect(device.store.getState().clock.offsetMs).toBe(-shiftMs);
});

test("an alarm corrects a clock that has jumped past the end of its siren", async () => {
  const device = await startSignedInDevice();
  const getServerTime = shiftDeviceClock(device, HOUR_MS);

  const payload = createEvent({ alarm: true, receivedAt: getServerTime() });
  device.socket.onMessage({ name: "event:new", payload });
  await advanceTime();

  expect(device.store.getState().clock.offsetMs).toBe(-HOUR_MS);
});

test("a clock that is set back in the background does not make old data live", async () => {
  const device = await startSignedInDevice();
  device.setForeground(false);
  shiftDeviceClock(device, -HOUR_MS);
  device.deferResponse("GET /homes/:homeId");

  device.setForeground(true);
  await advanceTime();

  expect(device.getFreshness()).toBe("updating");
});

test("a clock that was ahead leaves no last-updated time in the future", async () => {
  const device = await startSignedInDevice();
  const getServerTime = shiftDeviceClock(device, HOUR_MS);
  device.socket.onMessage({ name: "arm:changed", payload: createHome({ armState: "disarmed" }) });
  await advanceTime();

  await device.refetchDashboard();
  await advanceTime();

  const { updatedAtMs } = device.store.getState().offlineCache["dashboard/home-1"];
  expect(updatedAtMs).toBeLessThanOrEqual(Date.parse(getServerTime()));
});
