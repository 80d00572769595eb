import { expect, test } from "vitest";
import { homesApi } from "@/store/api/homes-api";
import { RETRY_DELAY_MS } from "@/store/listeners/resync";
import { createDashboard, createEventAt, createHome } from "../../../test/app/fixtures";
import {
  advanceTime,
  createAccepted,
  HOME_ARGS,
  startSignedInDevice,
} from "../../../test/app/TestDevice";

const createDisarmedDashboard = () =>
  createDashboard({ home: createHome({ armState: "disarmed" }) });

test("a cold start without a network restores the homes, the dashboard and the history", async () => {
  const device = await startSignedInDevice();
  device.socket.onMessage({ name: "event:new", payload: createEventAt(1) });
  await advanceTime();

  device.isOnline = false;
  await device.launch();

  const { session, offlineCache } = device.store.getState();
  expect(session.user.email).toBe("owner@example.com");
  expect(offlineCache.homes.data).toEqual([createHome()]);
  expect(offlineCache["dashboard/home-1"].data.sensors).toHaveLength(2);
  expect(offlineCache["history/home-1"].data.map(({ id }) => id)).toEqual(["at-1", "event-1"]);
});

test("the last-updated time does not advance while offline", async () => {
  const device = await startSignedInDevice();
  const disconnectedAtMs = Date.now();

  device.isOnline = false;
  device.socket.onInterrupted();
  await advanceTime(4 * RETRY_DELAY_MS);

  expect(device.getFreshness()).toBe("offline");
  const { updatedAtMs } = device.store.getState().offlineCache["dashboard/home-1"];
  expect(updatedAtMs).toBeLessThanOrEqual(disconnectedAtMs);
});

test("data stops being live as soon as the socket closes", async () => {
  const device = await startSignedInDevice();
  expect(device.getFreshness()).toBe("live");
  device.socket.onInterrupted();
  expect(device.getFreshness()).toBe("updating");
});

test("after a return to the foreground, data is not live until it is refetched", async () => {
  const device = await startSignedInDevice();
  const respond = device.deferResponse("GET /homes/:homeId");

  device.setForeground(false);
  device.setForeground(true);
  await advanceTime();
  expect(device.getFreshness()).toBe("updating");
  expect(device.connection.reconnect).toHaveBeenCalledOnce();

  respond(createDisarmedDashboard());
  await advanceTime();
  expect(device.getFreshness()).toBe("live");
  expect(device.getDashboardQuery().data.home.armState).toBe("disarmed");
});

test("an arm made offline is not sent when the connection returns", async () => {
  const device = await startSignedInDevice();
  device.isOnline = false;
  const { error } = await device.store.dispatch(homesApi.endpoints.arm.initiate(HOME_ARGS));
  await advanceTime(3 * RETRY_DELAY_MS);

  device.isOnline = true;
  await advanceTime(2 * RETRY_DELAY_MS);

  expect(error).toEqual({ kind: "neverSent" });
  expect(device.getFreshness()).toBe("live");
  expect(device.getCalls("POST /homes/:homeId/arm")).toEqual([]);
});

test("an unanswered write reads the state back", async () => {
  const device = await startSignedInDevice();
  device.routes["POST /homes/:homeId/disarm"] = () => ({ kind: "unanswered" });
  device.routes["GET /homes/:homeId"] = () => createAccepted(createDisarmedDashboard());

  await device.store.dispatch(homesApi.endpoints.disarm.initiate(HOME_ARGS));
  await advanceTime();

  expect(device.getDashboardQuery().data.home.armState).toBe("disarmed");
});

test("one failing route is retried at the retry delay, not in a loop", async () => {
  const device = await startSignedInDevice();
  device.routes["GET /homes/:homeId"] = () => ({ kind: "neverSent" });
  device.calls = [];

  device.socket.onReady();
  await advanceTime(2.5 * RETRY_DELAY_MS);

  expect(device.getCalls("GET /homes/:homeId")).toHaveLength(3);
});
