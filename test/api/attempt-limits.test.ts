import { MINUTE_MS } from "@sillwatch/contract";
import { describe, expect, it } from "vitest";
import { createGateway, HOME_INPUT, signUp, startTestServer, TEST_PASSWORD } from "../harness";
import { countStatuses, getProfileStatus, requestSignIn, signInByMagic } from "./account-helpers";

function failSignIns(server, email, attemptCount) {
  return countStatuses(attemptCount, () => requestSignIn(server, email, "wrong-password"));
}

async function setUpLockedAccount() {
  const server = await startTestServer();
  const user = await signUp(server);
  await failSignIns(server, user.email, 10);
  return { server, user, email: user.email };
}

describe("wrong passwords", () => {
  it("are limited to exactly ten across concurrent tries on two servers", async () => {
    const firstServer = await startTestServer();
    const { database, clock } = firstServer;
    const servers = [firstServer, await startTestServer({ database, clock })];
    const { email } = await signUp(firstServer);

    const counts = await countStatuses(24, (index) =>
      requestSignIn(servers[index % 2], email, "wrong-password"),
    );

    expect(counts).toEqual({ 401: 10, 429: 14 });
  });

  it("are limited alike for an unknown address", async () => {
    const server = await startTestServer();

    expect(await failSignIns(server, "unknown@example.com", 11)).toEqual({ 401: 10, 429: 1 });
  });

  it("block the right password for 15 minutes, with a message that names the limit", async () => {
    const { server, email } = await setUpLockedAccount();

    server.clock.advance(15 * MINUTE_MS - 1);
    expect(await requestSignIn(server, email, TEST_PASSWORD)).toMatchObject({
      status: 429,
      body: { message: expect.stringContaining("10 wrong tries in 15 minutes") },
    });

    server.clock.advance(1);
    expect(await requestSignIn(server, email, TEST_PASSWORD)).toMatchObject({ status: 200 });
  });

  it("do not lock out a user who is signed in", async () => {
    const { user } = await setUpLockedAccount();
    const passwords = { currentPassword: TEST_PASSWORD, newPassword: "another-password" };

    expect(await getProfileStatus(user)).toBe(200);
    expect(await user.request("POST /me/password", passwords)).toMatchObject({ status: 200 });
  });

  it("block neither a magic sign-in nor the password that is set after it", async () => {
    const { server, email } = await setUpLockedAccount();

    const user = await signInByMagic(server, email);
    await user.call("POST /me/password", { newPassword: "another-password" });

    expect(await requestSignIn(server, email, "another-password")).toMatchObject({ status: 200 });
  });

  it("are limited when changing the password", async () => {
    const user = await signUp(await startTestServer());
    const passwords = { currentPassword: "wrong-password", newPassword: "another-password" };

    expect(await countStatuses(11, () => user.request("POST /me/password", passwords))).toEqual({
      400: 10,
      429: 1,
    });
  });
});

describe("wrong codes", () => {
  it("of invites are limited for each user", async () => {
    const user = await signUp(await startTestServer());

    const counts = await countStatuses(11, () =>
      user.request("POST /invites/accept", { code: "AAAAAAAA" }),
    );

    expect(counts).toEqual({ 404: 10, 429: 1 });
  });

  it("of a gateway are limited for its serial, whoever tries", async () => {
    const server = await startTestServer();
    const { serial, type, pairingCode } = (await createGateway(server)).credentials;
    const label = { serial, type, pairingCode: pairingCode === "000000" ? "111111" : "000000" };
    const users = [await signUp(server), await signUp(server)];
    const homes = await Promise.all(users.map((user) => user.call("POST /homes", HOME_INPUT)));

    const counts = await countStatuses(12, (index) =>
      users[index % 2].request("POST /homes/:homeId/gateway", {
        ...label,
        homeId: homes[index % 2].id,
      }),
    );

    expect(counts).toEqual({ 400: 10, 429: 2 });
  });
});

describe("the failure counter", () => {
  it("does not count concurrent right tries", async () => {
    const server = await startTestServer();
    const { email } = await signUp(server);

    expect(await countStatuses(15, () => requestSignIn(server, email, TEST_PASSWORD))).toEqual({
      200: 15,
    });
  });

  it("does not count tries that failed through the server's own fault", async () => {
    const server = await startTestServer();
    const { email } = await signUp(server);

    await server.database.query("alter table users rename to unavailable_users");
    const counts = await failSignIns(server, email, 11);
    await server.database.query("alter table unavailable_users rename to users");

    expect(counts).toEqual({ 500: 11 });
    expect(await requestSignIn(server, email, TEST_PASSWORD)).toMatchObject({ status: 200 });
  });

  it("is deleted by the sweep once old, as are mailed codes", async () => {
    const { server } = await setUpLockedAccount();

    await server.jumpTime(60 * MINUTE_MS);

    expect(await server.database.query("select id from rate_limit_hits")).toEqual([]);
    expect(await server.database.query("select id from mailed_codes")).toEqual([]);
  });
});
