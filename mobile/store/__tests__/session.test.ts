import { HOME_NOT_FOUND_CODE, SESSION_EXPIRED_CODE } from "@sillwatch/contract";
import { expect, test } from "vitest";
import { RETRY_DELAY_MS } from "@/store/listeners/resync";
import { signOut } from "@/store/listeners/sign-out";
import { preferencesChanged } from "@/store/slices/preferences-slice";
import { selectIsSignedIn } from "@/store/slices/session-slice";
import { createDashboard } from "../../../test/app/fixtures";
import {
  advanceTime,
  createAccepted,
  createRefused,
  startSignedInDevice,
} from "../../../test/app/TestDevice";

const serializeDevice = (device) =>
  JSON.stringify([device.store.getState(), [...device.storage], [...device.secureStorage]]);

test("the token is kept only in secure storage", async () => {
  const device = await startSignedInDevice();
  expect(JSON.stringify([...device.secureStorage])).toContain("token-1");
  expect(JSON.stringify([...device.storage])).not.toContain("token-1");
});

test("signing in registers the device's push token", async () => {
  const device = await startSignedInDevice();
  expect(device.getCalls("POST /push-tokens")[0].args).toEqual({
    token: "push-token",
    platform: "ios",
  });
});

test("withdrawing the push permission unregisters the device", async () => {
  const device = await startSignedInDevice();
  device.push.getPermission = async () => "denied";
  device.setForeground(true);
  await advanceTime();
  expect(device.getCalls("DELETE /push-tokens")).toHaveLength(1);
});

test("signing out leaves no data, socket or push of the user", async () => {
  const device = await startSignedInDevice();

  device.store.dispatch(signOut());
  await advanceTime();

  expect(serializeDevice(device)).not.toMatch(/home-1|owner@example.com|token-1/);
  expect(device.connection.close).toHaveBeenCalledOnce();
  expect(device.push.dismissDelivered).toHaveBeenCalledWith();
  expect(device.push.revokeToken).toHaveBeenCalledOnce();
});

test("a response that arrives after the sign-out is discarded", async () => {
  const device = await startSignedInDevice();
  const respond = device.deferResponse("GET /homes/:homeId");
  device.socket.onReady();
  await advanceTime();

  device.store.dispatch(signOut());
  respond(createDashboard());
  await advanceTime();

  expect(serializeDevice(device)).not.toContain("Maple Street");
});

test("a sign-out made offline reaches the server after a restart", async () => {
  const device = await startSignedInDevice();
  device.isOnline = false;
  device.store.dispatch(signOut());
  await advanceTime();

  await device.launch();
  device.isOnline = true;
  await advanceTime(3 * RETRY_DELAY_MS);

  expect(device.getCalls("POST /auth/logout")).toMatchObject([{ token: "token-1" }]);
  expect(serializeDevice(device)).not.toContain("token-1");
});

test.each([
  [SESSION_EXPIRED_CODE, false],
  ["wrongPassword", true],
])("after a 401 with the code %s, being signed in is %s", async (code, expected) => {
  const device = await startSignedInDevice();
  device.routes["GET /me"] = () => createRefused(401, code);

  device.socket.onRejected();
  await advanceTime();

  expect(selectIsSignedIn(device.store.getState())).toBe(expected);
});

test.each([
  [
    "a message",
    (socket) => socket.onMessage({ name: "home:removed", payload: { homeId: "home-1" } }),
  ],
  ["a refetch", (socket) => socket.onReady()],
])("losing a home, learned from %s, clears its cache and pushes", async (_source, notify) => {
  const device = await startSignedInDevice();
  device.routes["GET /homes"] = () => createAccepted({ homes: [] });
  device.routes["GET /homes/:homeId"] = () => createRefused(404, HOME_NOT_FOUND_CODE);

  notify(device.socket);
  await advanceTime();

  expect(JSON.stringify([...device.storage])).not.toContain("home-1");
  expect(device.push.dismissDelivered).toHaveBeenCalledExactlyOnceWith("home-1");
  expect(device.connection.setHomeIds).toHaveBeenLastCalledWith([]);
});

test("a language chosen offline reaches the server later", async () => {
  const device = await startSignedInDevice();
  device.isOnline = false;
  device.store.dispatch(preferencesChanged({ language: "ja" }));
  await advanceTime();

  device.isOnline = true;
  await advanceTime(RETRY_DELAY_MS);

  expect(device.getCalls("PATCH /me")).toMatchObject([{ args: { language: "ja" } }]);
});
