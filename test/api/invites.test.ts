import { DAY_MS } from "@sillwatch/contract";
import { describe, expect, it } from "vitest";
import { connectSocket, HOME_INPUT, readLatestMail, signUp, startTestServer } from "../harness";
import { countStatuses } from "./account-helpers";

const EMAIL = "member@example.com";
const REVOKE = "DELETE /homes/:homeId/invites/:inviteId";

async function setUpInvite({ homeName = "Apartment", displayName = "Owner" } = {}) {
  const server = await startTestServer();
  const owner = await signUp(server, { displayName });
  const { id: homeId } = await owner.call("POST /homes", { ...HOME_INPUT, name: homeName });
  const invite = await owner.call("POST /invites", { homeId, email: EMAIL });
  return { server, owner, homeId, invite, user: await signUp(server) };
}

function acceptInvite(user, { code }) {
  return user.request("POST /invites/accept", { code });
}

async function listInvites(owner, homeId) {
  return (await owner.call("GET /homes/:homeId/invites", { homeId })).invites;
}

describe("creating an invite", () => {
  it("lists a pending code without look-alike characters that lasts seven days", async () => {
    const { owner, homeId, invite } = await setUpInvite();

    expect(await listInvites(owner, homeId)).toEqual([
      {
        id: invite.id,
        homeId,
        email: EMAIL,
        code: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
        status: "pending",
        expiresAt: "2026-03-09T01:00:00.000Z",
        link: `https://sillwatch.example/app/invite?code=${invite.code}`,
      },
    ]);
  });

  it("mails its link to the invited address", async () => {
    const { server, invite } = await setUpInvite();

    expect((await readLatestMail(server, EMAIL)).links).toContain(invite.link);
  });

  it("mails a registered user in their own language", async () => {
    const { server, owner, homeId } = await setUpInvite();
    const { email } = await signUp(server, { language: "ja" });
    await server.waitForJobs();

    await owner.call("POST /invites", { homeId, email });

    expect((await readLatestMail(server, email)).subject).toContain("招待");
  });

  it("keeps users' names as text in the mail", async () => {
    const homeName = '<img src="x"> & 玄関';
    const { server } = await setUpInvite({
      homeName,
      displayName: "Owner\r\nBcc: other@example.com",
    });

    const mail = await readLatestMail(server, EMAIL);

    expect(mail.to).toEqual([EMAIL]);
    expect(mail.text).toContain(homeName);
    expect(mail.html).not.toContain('<img src="x">');
  });

  it("is limited to 50 a day for a user, also after deleting the home", async () => {
    const { server, owner, homeId } = await setUpInvite();
    await owner.call("DELETE /homes/:homeId", { homeId });
    const { id } = await owner.call("POST /homes", HOME_INPUT);
    const createInvite = () => owner.request("POST /invites", { homeId: id, email: EMAIL });

    expect(await countStatuses(51, createInvite)).toEqual({ 200: 49, 429: 2 });

    server.clock.advance(DAY_MS);
    expect(await createInvite()).toMatchObject({ status: 200 });
  });
});

describe("accepting an invite", () => {
  it("adds a user with any address, however the code is typed", async () => {
    const { owner, homeId, invite, user } = await setUpInvite();
    const code = ` ${invite.code.slice(0, 4).toLowerCase()}ー${invite.code.slice(4)}　`;

    expect(await acceptInvite(user, { code })).toMatchObject({
      body: { id: homeId, role: "member" },
    });
    expect((await user.call("GET /homes")).homes).toMatchObject([{ id: homeId, role: "member" }]);
    expect(await listInvites(owner, homeId)).toEqual([]);
  });

  it("tells the new member's and the owner's sockets", async () => {
    const { server, owner, homeId, invite, user } = await setUpInvite();
    const ownerSocket = await connectSocket(server, owner, homeId);
    const userSocket = await connectSocket(server, user);

    await acceptInvite(user, invite);

    expect(await userSocket.waitForMessage("home:added")).toEqual({ homeId });
    expect(await ownerSocket.waitForMessage("home:invalidate")).toEqual({ homeId });
  });

  it("says Already a member on the same user's second use", async () => {
    const { invite, user } = await setUpInvite();
    await acceptInvite(user, invite);

    expect(await acceptInvite(user, invite)).toMatchObject({
      status: 409,
      body: { message: "Already a member", field: "code" },
    });
  });

  it("spends neither the code nor a try of a user who is already a member", async () => {
    const { owner, invite, user } = await setUpInvite();

    expect(await countStatuses(12, () => acceptInvite(owner, invite))).toEqual({ 409: 12 });
    expect(await acceptInvite(user, invite)).toMatchObject({ status: 200 });
  });

  it("has one winner of two concurrent uses", async () => {
    const { server, invite, user } = await setUpInvite();
    const users = [user, await signUp(server)];

    expect(await countStatuses(2, (index) => acceptInvite(users[index], invite))).toEqual({
      200: 1,
      409: 1,
    });
  });

  it("does not let a removed member return with the used code", async () => {
    const { owner, homeId, invite, user } = await setUpInvite();
    await acceptInvite(user, invite);
    await owner.call("DELETE /homes/:homeId/members/:userId", { homeId, userId: user.id });

    expect(await acceptInvite(user, invite)).toMatchObject({
      status: 409,
      body: { code: "inviteUsed" },
    });
  });

  it("refuses the code of a deleted home as unknown", async () => {
    const { owner, homeId, invite, user } = await setUpInvite();
    await owner.call("DELETE /homes/:homeId", { homeId });

    expect(await acceptInvite(user, invite)).toMatchObject({
      status: 404,
      body: { code: "inviteNotFound", field: "code" },
    });
  });

  it("is refused at 200 members, and keeps the code", async () => {
    const { server, owner, homeId, invite, user } = await setUpInvite();
    await server.database.query(`
      with new_users as (
        insert into users (id, email, display_name, language, created_at)
        select gen_random_uuid(), number || '@example.com', 'Member', 'en', 0
        from generate_series(1, 199) number returning id)
      insert into memberships (home_id, user_id, role, joined_at)
      select '${homeId}', id, 'member', 0 from new_users`);

    expect(await acceptInvite(user, invite)).toMatchObject({
      status: 409,
      body: { code: "memberLimit" },
    });
    expect(await listInvites(owner, homeId)).toEqual([invite]);
  });
});

describe("an expired invite", () => {
  it("is refused from the seventh day's end, even before a sweep", async () => {
    const { server, invite, user } = await setUpInvite();

    server.clock.advance(7 * DAY_MS);

    expect(await acceptInvite(user, invite)).toMatchObject({
      status: 409,
      body: { code: "inviteExpired" },
    });
  });

  it("leaves the owner's list at the sweep", async () => {
    const { server, owner, homeId } = await setUpInvite();
    await server.sweep();
    const socket = await connectSocket(server, owner, homeId);

    await server.jumpTime(7 * DAY_MS);

    await socket.waitForMessage("home:invalidate");
    expect(await listInvites(owner, homeId)).toEqual([]);
    expect(await server.database.query("select status from invites")).toEqual([
      { status: "expired" },
    ]);
  });

  it("is deleted 90 days later", async () => {
    const { server } = await setUpInvite();

    await server.jumpTime(97 * DAY_MS);

    expect(await server.database.query("select id from invites")).toEqual([]);
  });
});

describe("revoking an invite", () => {
  it("ends its code", async () => {
    const { owner, homeId, invite, user } = await setUpInvite();

    await owner.call(REVOKE, { homeId, inviteId: invite.id });

    expect(await acceptInvite(user, invite)).toMatchObject({
      status: 409,
      body: { code: "inviteRevoked" },
    });
    expect(await listInvites(owner, homeId)).toEqual([]);
  });

  it("tells the owner when it was already accepted", async () => {
    const { owner, homeId, invite, user } = await setUpInvite();
    await acceptInvite(user, invite);

    expect(await owner.request(REVOKE, { homeId, inviteId: invite.id })).toMatchObject({
      status: 409,
      body: { code: "inviteNotRevocable" },
    });
  });

  it("is refused to the owner of another home", async () => {
    const { invite, user } = await setUpInvite();
    const { id: homeId } = await user.call("POST /homes", HOME_INPUT);

    expect(await user.request(REVOKE, { homeId, inviteId: invite.id })).toMatchObject({
      status: 404,
    });
  });
});
