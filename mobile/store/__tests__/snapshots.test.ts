import { HOUR_MS, MINUTE_MS } from "@sillwatch/contract";
import { expect, test, vi } from "vitest";
import { SNAPSHOT_KEY_PREFIX } from "@/store/persistence/storage-keys";
import { createSensor } from "../../../test/app/fixtures";
import { advanceTime, startSignedInDevice } from "../../../test/app/TestDevice";

const SENSOR_UPDATE = { name: "sensor:update", payload: createSensor({ batteryPct: 40 }) };

/** Returns a function that lists the snapshots written from now on. */
function recordWrites(device) {
  const { mock } = vi.spyOn(device.storage, "set");
  return () => mock.calls.flatMap(([key]) => key.split(SNAPSHOT_KEY_PREFIX).slice(1));
}

test("a sensor's update writes only its home's dashboard", async () => {
  const device = await startSignedInDevice();
  const getWrittenKeys = recordWrites(device);

  device.socket.onMessage(SENSOR_UPDATE);
  await advanceTime();

  expect(getWrittenKeys()).toEqual(["dashboard/home-1"]);
});

test("a cold start does not write back what it restores", async () => {
  const device = await startSignedInDevice();
  const getWrittenKeys = recordWrites(device);

  device.isOnline = false;
  await device.launch();
  await advanceTime();

  expect(getWrittenKeys()).toEqual([]);
});

test("the last-updated time of unchanged live data advances by the minute", async () => {
  const device = await startSignedInDevice();
  await advanceTime(MINUTE_MS);
  const expectedMs = Date.now();

  device.socket.onMessage(SENSOR_UPDATE);
  await advanceTime();

  expect(device.store.getState().offlineCache.homes.updatedAtMs).toBe(expectedMs);
});

test("a snapshot that a suspension delays keeps the time of its data", async () => {
  const device = await startSignedInDevice();
  const expectedMs = Date.now();

  device.socket.onMessage(SENSOR_UPDATE);
  vi.setSystemTime(expectedMs + HOUR_MS);
  await advanceTime();

  expect(device.store.getState().offlineCache["dashboard/home-1"].updatedAtMs).toBe(expectedMs);
});
