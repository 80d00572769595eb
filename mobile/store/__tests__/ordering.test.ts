import { expect, test } from "vitest";
import { homesApi, selectHomesQuery } from "@/store/api/homes-api";
import {
  createDashboard,
  createEventAt,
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

test("a response to a read from before a reconnection is not live", async () => {
  const device = await startSignedInDevice();
  const respondToEarlierRead = device.deferResponse("GET /homes/:homeId");
  device.refetchDashboard();
  await advanceTime();

  device.deferResponse("GET /homes/:homeId");
  device.socket.onReady();
  respondToEarlierRead(createDashboard());
  await advanceTime();

  expect(device.getFreshness()).toBe("updating");
});

test("live data stays live during a refetch", async () => {
  const device = await startSignedInDevice();
  device.deferResponse("GET /homes/:homeId");

  device.refetchDashboard();
  await advanceTime();

  expect(device.getFreshness()).toBe("live");
});

test("a response to a write from before a reconnection does not hide a missed disarm", async () => {
  const device = await startSignedInDevice();
  const respond = device.deferResponse("POST /homes/:homeId/arm");
  device.store.dispatch(homesApi.endpoints.arm.initiate(HOME_ARGS));
  await advanceTime();
  device.routes["GET /homes/:homeId"] = () =>
    createAccepted(createDashboard({ home: createHome({ armState: "disarmed" }) }));
  device.socket.onReady();
  await advanceTime();

  respond(createHome({ armState: "armed" }));
  await advanceTime();

  expect(device.getDashboardQuery().data.home.armState).toBe("disarmed");
});

test("the home list learns of a lost sensor that the dashboard read first", async () => {
  const device = await startSignedInDevice();
  const sensor = createSensor({ status: "lost" });
  device.routes["GET /homes/:homeId"] = () =>
    createAccepted(createDashboard({ sensors: [sensor] }));
  device.routes["GET /homes"] = () =>
    createAccepted({ homes: [createHome({ guardingSensorCount: 0 })] });
  await device.refetchDashboard();

  device.socket.onMessage({ name: "sensor:update", payload: sensor });
  await advanceTime();

  expect(selectHomesQuery(device.store.getState()).data[0].guardingSensorCount).toBe(0);
});

test("a review reveals the older alerts that the dashboard's response omitted", async () => {
  const device = await startSignedInDevice();
  const olderAlert = createEventAt(-60, { alarm: true });
  device.routes["GET /homes/:homeId"] = () =>
    createAccepted(createDashboard({ alerts: [olderAlert] }));

  const payload = createEventAt(0, { alarm: true, reviewedAt: toIsoTime(1) });
  device.socket.onMessage({ name: "event:update", payload });
  await advanceTime();

  expect(device.getDashboardQuery().data.alerts).toEqual([olderAlert]);
});
