import { SESSION_EXPIRED_CODE } from "@sillwatch/contract";
import { expect, test } from "vitest";
import { accountApi } from "@/store/api/account-api";
import { alertsApi } from "@/store/api/alerts-api";
import { signOut } from "@/store/listeners/sign-out";
import { selectToken } from "@/store/slices/session-slice";
import { createAlert, createEvent, USER } from "../../../test/app/fixtures";
import {
  advanceTime,
  createAccepted,
  createRefused,
  startSignedInDevice,
} from "../../../test/app/TestDevice";

const NEXT_USER = { ...USER, id: "user-2", email: "member@example.com" };

async function signInNextUser(device) {
  device.routes["POST /auth/login"] = () => createAccepted({ token: "token-2", user: NEXT_USER });
  device.routes["GET /me"] = () => createAccepted(NEXT_USER);
  device.routes["GET /homes"] = () => createAccepted({ homes: [] });
  await device.signIn();
  await advanceTime();
}

test("the response to the previous user's write leaves no data", async () => {
  const device = await startSignedInDevice();
  const respond = device.deferResponse("POST /alerts/:alertId/review");
  device.store.dispatch(alertsApi.endpoints.reviewAlert.initiate({ alertId: "event-1" }));
  await advanceTime();
  device.store.dispatch(signOut());
  await signInNextUser(device);

  respond(createAlert(createEvent()));
  await advanceTime();

  expect(JSON.stringify([device.store.getState(), [...device.storage]])).not.toContain("home-1");
});

test("the previous user's Sign out everywhere does not end the session", async () => {
  const device = await startSignedInDevice();
  const respond = device.deferResponse("POST /auth/logout-all");
  device.store.dispatch(accountApi.endpoints.signOutEverywhere.initiate());
  await advanceTime();
  device.routes["GET /me"] = () => createRefused(401, SESSION_EXPIRED_CODE);
  device.socket.onRejected();
  await advanceTime();
  await signInNextUser(device);

  respond(null);
  await advanceTime();

  expect(selectToken(device.store.getState())).toBe("token-2");
});

test("a slow sign-in does not replace the session of a later one", async () => {
  const device = await startSignedInDevice();
  device.store.dispatch(signOut());
  const respond = device.deferResponse("POST /auth/login");
  device.signIn();
  await advanceTime();
  await signInNextUser(device);

  respond({ token: "token-3", user: USER });
  await advanceTime();

  expect(selectToken(device.store.getState())).toBe("token-2");
});
