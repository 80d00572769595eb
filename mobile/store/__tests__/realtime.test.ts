import { expect, test } from "vitest";
import { homesApi, selectHomesQuery } from "@/store/api/homes-api";
import {
  createDashboard,
  createGateway,
  createHome,
  createSensor,
  toIsoTime,
} from "../../../test/app/fixtures";
import {
  advanceTime,
  createAccepted,
  HOME_ARGS,
  startSignedInDevice,
} from "../../../test/app/TestDevice";

test("the socket joins every home in the list", async () => {
  const device = await startSignedInDevice();
  expect(device.connection.setHomeIds).toHaveBeenLastCalledWith(["home-1"]);
});

test("a sensor's update replaces only that sensor, without a call", async () => {
  const device = await startSignedInDevice();
  const before = device.getDashboardQuery().data;
  device.calls = [];

  device.socket.onMessage({ name: "sensor:update", payload: createSensor({ batteryPct: 40 }) });
  await advanceTime();

  const after = device.getDashboardQuery().data;
  expect(after.sensors[0].batteryPct).toBe(40);
  expect(after.sensors[1]).toBe(before.sensors[1]);
  expect(after.home).toBe(before.home);
  expect(device.calls).toEqual([]);
});

test("a heartbeat leaves the home list's identity unchanged", async () => {
  const device = await startSignedInDevice();
  const before = selectHomesQuery(device.store.getState()).data;
  device.socket.onMessage({
    name: "gateway:status",
    payload: createGateway({ lastSeenAt: toIsoTime(1) }),
  });
  expect(selectHomesQuery(device.store.getState()).data).toBe(before);
});

test("a burst of 30 messages changes the dashboard twice", async () => {
  const device = await startSignedInDevice();
  const before = device.getDashboardQuery().data;
  const versions = new Set();
  device.store.subscribe(() => versions.add(device.getDashboardQuery().data));

  for (let batteryPct = 1; batteryPct <= 30; batteryPct++) {
    device.socket.onMessage({ name: "sensor:update", payload: createSensor({ batteryPct }) });
  }
  await advanceTime();

  versions.delete(before);
  expect([...versions].map(({ sensors }) => sensors[0].batteryPct)).toEqual([1, 30]);
});

test("a slow read does not overwrite a newer message", async () => {
  const device = await startSignedInDevice();
  const respond = device.deferResponse("GET /homes/:homeId");
  device.refetchDashboard();
  await advanceTime();

  device.socket.onMessage({ name: "arm:changed", payload: createHome({ armState: "disarmed" }) });
  respond(createDashboard({ home: createHome({ armState: "armed" }) }));
  await advanceTime();

  expect(device.getDashboardQuery().data.home.armState).toBe("disarmed");
});

test("a slow write does not overwrite the gateway's acknowledgement", async () => {
  const device = await startSignedInDevice();
  const respond = device.deferResponse("POST /homes/:homeId/arm");
  device.store.dispatch(homesApi.endpoints.arm.initiate(HOME_ARGS));
  await advanceTime();

  device.socket.onMessage({ name: "arm:changed", payload: createHome({ armPending: false }) });
  respond(createHome({ armPending: true }));
  await advanceTime();

  expect(device.getDashboardQuery().data.home.armPending).toBe(false);
});

test("a read that was running when the socket reconnected is repeated", async () => {
  const device = await startSignedInDevice();
  device.routes["GET /homes/:homeId"] = () => createAccepted(createDashboard({ sensors: [] }));
  const respond = device.deferResponse("GET /homes/:homeId");
  device.refetchDashboard();
  await advanceTime();

  device.socket.onReady();
  respond(createDashboard());
  await advanceTime();

  expect(device.getDashboardQuery().data.sensors).toEqual([]);
});

test("losing the last guarding sensor refreshes the home list", async () => {
  const device = await startSignedInDevice();
  device.routes["GET /homes"] = () =>
    createAccepted({ homes: [createHome({ guardingSensorCount: 0 })] });

  for (const id of ["sensor-1", "sensor-2"]) {
    device.socket.onMessage({
      name: "sensor:update",
      payload: createSensor({ id, status: "lost" }),
    });
  }
  await advanceTime();

  expect(selectHomesQuery(device.store.getState()).data[0].guardingSensorCount).toBe(0);
});

test.each([
  { status: "ok", guardingSensorCount: 2, expectedCallCount: 0 },
  { status: "lost", guardingSensorCount: 1, expectedCallCount: 1 },
  { status: "ok", guardingSensorCount: 0, expectedCallCount: 1 },
])(
  "a sensor that is $status in an unopened home with $guardingSensorCount guarding costs $expectedCallCount calls",
  async ({ status, guardingSensorCount, expectedCallCount }) => {
    const device = await startSignedInDevice();
    device.routes["GET /homes"] = () =>
      createAccepted({ homes: [createHome(), createHome({ id: "home-2", guardingSensorCount })] });
    device.socket.onReady();
    await advanceTime();
    device.calls = [];

    const payload = createSensor({ homeId: "home-2", status });
    device.socket.onMessage({ name: "sensor:update", payload });
    await advanceTime();

    expect(device.calls).toHaveLength(expectedCallCount);
  },
);
