import { DAY_MS, MINUTE_MS, SESSION_EXPIRED_CODE } from "@sillwatch/contract";
import { describe, expect, it } from "vitest";
import { connectSocket, setUpHome, signIn, signUp, startTestServer, waitUntil } from "../harness";
import { getProfileStatus } from "./account-helpers";

const PUSH_TOKEN = { token: "shared-phone", platform: "android" };

function readPushTokens(server) {
  return server.database.query("select token, user_id from push_tokens order by token");
}

describe("a session", () => {
  it("ends after 90 unused days, even before a sweep", async () => {
    const server = await startTestServer();
    const user = await signUp(server);

    server.clock.advance(90 * DAY_MS);

    expect(await user.request("GET /me")).toMatchObject({
      status: 401,
      body: { code: SESSION_EXPIRED_CODE },
    });
  });

  it("is extended by each use", async () => {
    const server = await startTestServer();
    const user = await signUp(server);
    await server.jumpTime(89 * DAY_MS);
    await user.call("GET /me");

    await server.jumpTime(89 * DAY_MS);

    expect(await getProfileStatus(user)).toBe(200);
  });

  it("is not written on every call", async () => {
    const server = await startTestServer();
    const user = await signUp(server);
    const readRowVersion = () => server.database.query("select xmin from sessions");
    const rowVersion = await readRowVersion();

    server.clock.advance(30 * MINUTE_MS);
    await user.call("GET /me");

    expect(await readRowVersion()).toEqual(rowVersion);
  });

  it("loses its sockets when the sweep ends it", async () => {
    const server = await startTestServer();
    const socket = await connectSocket(server, await signUp(server));

    await server.jumpTime(90 * DAY_MS);

    await expect.poll(() => socket.client.disconnected, { timeout: 15_000 }).toBe(true);
  });

  it("keeps its push token after it has expired", async () => {
    const server = await startTestServer();
    await signUp(server);

    await server.jumpTime(90 * DAY_MS);

    expect(await readPushTokens(server)).toHaveLength(1);
  });

  it("loses the push token of an expired session at a sign-out everywhere", async () => {
    const server = await startTestServer();
    const { email } = await signUp(server);
    await server.jumpTime(90 * DAY_MS);

    await (await signIn(server, email)).call("POST /auth/logout-all");

    expect(await readPushTokens(server)).toEqual([]);
  });
});

describe("signing out", () => {
  it("ends that token and its sockets only", async () => {
    const server = await startTestServer();
    const phone = await signUp(server);
    const tablet = await signIn(server, phone.email);
    const phoneSocket = await connectSocket(server, phone);
    const tabletSocket = await connectSocket(server, tablet);

    await phone.call("POST /auth/logout");

    await waitUntil(() => phoneSocket.client.disconnected);
    expect(await getProfileStatus(phone)).toBe(401);
    expect(await getProfileStatus(tablet)).toBe(200);
    expect(tabletSocket.client.connected).toBe(true);
  });

  it("stops that phone's pushes", async () => {
    const { server, home, owner, sensor } = await setUpHome();
    const tablet = await signIn(server, owner.email);
    await tablet.call("POST /push-tokens", { token: "tablet", platform: "ios" });
    await home.arm();

    await owner.call("POST /auth/logout");
    await sensor.strike();
    await server.waitForJobs();

    expect(server.push.sent.flatMap(({ tokens }) => tokens)).toEqual(["tablet"]);
  });

  it("everywhere ends all sessions of that user", async () => {
    const server = await startTestServer();
    const phone = await signUp(server);
    const tablet = await signIn(server, phone.email);
    const otherUser = await signUp(server);

    await phone.call("POST /auth/logout-all");

    expect(await Promise.all([phone, tablet, otherUser].map(getProfileStatus))).toEqual([
      401, 401, 200,
    ]);
  });
});

describe("a push token", () => {
  it("moves to the user who registered it last", async () => {
    const server = await startTestServer();
    const firstUser = await signUp(server, { hasPushToken: false });
    const secondUser = await signUp(server, { hasPushToken: false });

    await firstUser.call("POST /push-tokens", PUSH_TOKEN);
    await secondUser.call("POST /push-tokens", PUSH_TOKEN);
    await firstUser.call("POST /auth/logout");

    expect(await readPushTokens(server)).toEqual([
      { token: PUSH_TOKEN.token, user_id: secondUser.id },
    ]);
  });

  it("evicts the least recently registered one past five in a session", async () => {
    const server = await startTestServer();
    const user = await signUp(server, { hasPushToken: false });

    for (const token of ["a", "b", "c", "d", "e", "a", "f"]) {
      await user.call("POST /push-tokens", { ...PUSH_TOKEN, token });
    }

    expect((await readPushTokens(server)).map(({ token }) => token)).toEqual([
      "a",
      "c",
      "d",
      "e",
      "f",
    ]);
  });

  it("is unregistered for the calling session only", async () => {
    const server = await startTestServer();
    const phone = await signUp(server);
    const tablet = await signIn(server, phone.email);
    await tablet.call("POST /push-tokens", PUSH_TOKEN);

    await phone.call("DELETE /push-tokens");

    expect(await readPushTokens(server)).toMatchObject([{ token: PUSH_TOKEN.token }]);
  });
});
