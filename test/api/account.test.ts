import { MINUTE_MS } from "@sillwatch/contract";
import { describe, expect, it } from "vitest";
import {
  connectSocket,
  readMailedCode,
  setUpHome,
  signIn,
  signUp,
  startTestServer,
  TEST_PASSWORD,
  waitUntil,
} from "../harness";
import { countStatuses, getProfileStatus, requestSignIn, signInByMagic } from "./account-helpers";

const NEW_PASSWORD = "another-password";

async function setUpUser(options?) {
  const server = await startTestServer();
  return { server, user: await signUp(server, options) };
}

function changePassword(user, currentPassword?) {
  return user.request("POST /me/password", { currentPassword, newPassword: NEW_PASSWORD });
}

describe("confirming an address", () => {
  it("takes the code that was mailed at sign-up, once", async () => {
    const { server, user } = await setUpUser();
    const code = await readMailedCode(server, user.email);

    expect(await user.call("POST /auth/verify", { code })).toMatchObject({
      emailVerified: true,
      hasPassword: true,
    });
    expect(await user.request("POST /auth/verify", { code })).toMatchObject({
      status: 409,
      body: { code: "emailAlreadyVerified" },
    });
  });

  it("refuses another user's code", async () => {
    const { server, user } = await setUpUser();
    const code = await readMailedCode(server, (await signUp(server)).email);

    expect(await user.request("POST /auth/verify", { code })).toMatchObject({
      status: 400,
      body: { field: "code" },
    });
  });

  it("works with a resent code after the first has expired", async () => {
    const { server, user } = await setUpUser();
    await server.waitForJobs();
    await server.jumpTime(10 * MINUTE_MS);

    await user.call("POST /auth/verify/resend");
    const code = await readMailedCode(server, user.email);

    expect(await user.call("POST /auth/verify", { code })).toMatchObject({ emailVerified: true });
  });

  it("counts the sign-up's code toward five an hour", async () => {
    const { user } = await setUpUser();

    expect(await countStatuses(5, () => user.request("POST /auth/verify/resend"))).toEqual({
      202: 4,
      429: 1,
    });
  });
});

describe("the profile", () => {
  it("changes only the given fields", async () => {
    const { user } = await setUpUser();

    await user.call("PATCH /me", { displayName: " オーナー " });
    await user.call("PATCH /me", { language: "ja" });
    await user.call("PATCH /me", {});

    expect(await user.call("GET /me")).toMatchObject({ displayName: "オーナー", language: "ja" });
  });

  it("makes the other members refetch after a change of name", async () => {
    const { server, homeId, owner, members } = await setUpHome({ memberCount: 1 });
    const socket = await connectSocket(server, owner, homeId);

    await members[0].call("PATCH /me", { displayName: "Relative" });

    expect(await socket.waitForMessage("home:invalidate")).toEqual({ homeId });
  });
});

describe("changing the password", () => {
  it("replaces the old one", async () => {
    const { server, user } = await setUpUser();

    await changePassword(user, TEST_PASSWORD);

    expect(await requestSignIn(server, user.email, TEST_PASSWORD)).toMatchObject({ status: 401 });
    expect(await requestSignIn(server, user.email, NEW_PASSWORD)).toMatchObject({ status: 200 });
  });

  it("ends the other sessions and keeps this one", async () => {
    const { server, user } = await setUpUser();
    const tablet = await signIn(server, user.email);

    await changePassword(user, TEST_PASSWORD);

    expect(await Promise.all([user, tablet].map(getProfileStatus))).toEqual([200, 401]);
  });

  it.each([
    [undefined, "currentPasswordRequired"],
    ["wrong-password", "wrongCurrentPassword"],
  ])("refuses the current password %s with %s", async (currentPassword, code) => {
    const { user } = await setUpUser();

    expect(await changePassword(user, currentPassword)).toMatchObject({
      status: 400,
      body: { code, field: "currentPassword" },
    });
  });

  it.each([
    [14, 200],
    [15, 400],
  ])(
    "without the old one, %i minutes after a magic sign-in, answers %i",
    async (minutes, status) => {
      const { server, user } = await setUpUser({ isEmailVerified: true });
      const magicUser = await signInByMagic(server, user.email);

      server.clock.advance(minutes * MINUTE_MS);

      expect(await changePassword(magicUser)).toMatchObject({ status });
    },
  );

  it("needs no old one while the account has none", async () => {
    const server = await startTestServer();
    const user = await signInByMagic(server, "owner@example.com");

    server.clock.advance(60 * MINUTE_MS);

    expect(await changePassword(user)).toMatchObject({ status: 200, body: { hasPassword: true } });
  });
});

describe("deleting an account", () => {
  it("is refused until the user owns no home", async () => {
    const { homeId, owner } = await setUpHome();
    expect(await owner.request("DELETE /me")).toMatchObject({
      status: 409,
      body: { code: "accountOwnsHomes" },
    });

    await owner.call("DELETE /homes/:homeId", { homeId });

    expect(await owner.request("DELETE /me")).toMatchObject({ status: 204 });
  });

  it("ends its sessions and sockets", async () => {
    const { server, user } = await setUpUser();
    const tablet = await signIn(server, user.email);
    const socket = await connectSocket(server, tablet);

    await user.call("DELETE /me");

    await waitUntil(() => socket.client.disconnected);
    expect(await getProfileStatus(tablet)).toBe(401);
  });

  it("frees its address", async () => {
    const { server, user } = await setUpUser();

    await user.call("DELETE /me");

    expect((await signUp(server, { email: user.email })).id).not.toBe(user.id);
  });

  it("updates the other members' lists", async () => {
    const { server, homeId, owner, members } = await setUpHome({ memberCount: 1 });
    const socket = await connectSocket(server, owner, homeId);

    await members[0].call("DELETE /me");

    await socket.waitForMessage("home:invalidate");
    expect(await owner.call("GET /homes/:homeId/members", { homeId })).toMatchObject({
      members: [{ userId: owner.id }],
    });
  });

  it("shows Former member in history", async () => {
    const { home, homeId, members } = await setUpHome({ memberCount: 1 });
    await members[0].call("POST /homes/:homeId/arm", { homeId });

    await members[0].call("DELETE /me");

    expect(await home.getEvents("armed")).toMatchObject([{ userName: "Former member" }]);
  });
});
