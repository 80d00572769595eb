import { describe, expect, it } from "vitest";
import { connectSocket, createHome, START_TIME, setUpHome, signUp } from "../harness";

const LIST = "GET /homes/:homeId/members";
const REMOVE = "DELETE /homes/:homeId/members/:userId";

describe("the member list", () => {
  it("shows a member everyone's role, with the owner first", async () => {
    const { homeId, owner, members } = await setUpHome({ memberCount: 1 });

    const response = await members[0].call(LIST, { homeId });

    expect(response.members).toMatchObject([
      { homeId, userId: owner.id, role: "owner", displayName: "Owner", joinedAt: START_TIME },
      { homeId, userId: members[0].id, role: "member", email: members[0].email },
    ]);
  });

  it("shows the channels that reach each member", async () => {
    const { home, homeId, owner } = await setUpHome({ isEmailVerified: true });
    await home.addMember({ hasPushToken: false, isEmailVerified: true });
    await home.addMember({ hasPushToken: false });

    const { members } = await owner.call(LIST, { homeId });

    expect(members.map(({ reachableBy }) => reachableBy)).toEqual([["push", "mail"], ["mail"], []]);
  });
});

describe("removing a member", () => {
  it("ends their access to the home", async () => {
    const { homeId, owner, members } = await setUpHome({ memberCount: 1 });

    await owner.call(REMOVE, { homeId, userId: members[0].id });

    expect((await members[0].call("GET /homes")).homes).toEqual([]);
    expect(await members[0].request("POST /homes/:homeId/arm", { homeId })).toMatchObject({
      status: 404,
    });
  });

  it("sends them no later event, push or mail", async () => {
    const { server, home, homeId, owner, sensor } = await setUpHome({ isEmailVerified: true });
    const member = await home.addMember({ isEmailVerified: true });
    const memberSocket = await connectSocket(server, member, homeId);
    const ownerSocket = await connectSocket(server, owner, homeId);
    await server.waitForJobs();
    const mailCount = server.mailbox.getMessagesTo(member.email).length;

    await owner.call(REMOVE, { homeId, userId: member.id });
    await home.arm();
    await sensor.strike();
    await ownerSocket.waitForMessage("event:new", ({ type }) => type === "impact");
    await server.waitForJobs();

    expect(memberSocket.getPayloads("home:removed")).toEqual([{ homeId }]);
    expect(memberSocket.getPayloads("event:new")).toEqual([]);
    expect(server.push.getPayloadsFor(owner.id)).toHaveLength(1);
    expect(server.push.getPayloadsFor(member.id)).toEqual([]);
    expect(server.mailbox.getMessagesTo(member.email)).toHaveLength(mailCount);
  });

  it("is refused to another member", async () => {
    const { homeId, members } = await setUpHome({ memberCount: 2 });

    const response = await members[0].request(REMOVE, { homeId, userId: members[1].id });

    expect(response).toMatchObject({ status: 403, body: { code: "ownerOnly" } });
  });

  it("answers 404 for a user who is not a member", async () => {
    const { server, homeId, owner } = await setUpHome();
    const stranger = await signUp(server);

    const response = await owner.request(REMOVE, { homeId, userId: stranger.id });

    expect(response).toMatchObject({ status: 404, body: { code: "memberNotFound" } });
  });
});

describe("leaving a home", () => {
  it("keeps the member's other homes", async () => {
    const { server, homeId, members } = await setUpHome({ memberCount: 1 });
    const otherHome = await createHome(server, { owner: members[0] });

    await members[0].call(REMOVE, { homeId, userId: members[0].id });

    expect((await members[0].call("GET /homes")).homes).toMatchObject([{ id: otherHome.homeId }]);
  });

  it("makes the remaining members refetch", async () => {
    const { server, homeId, owner, members } = await setUpHome({ memberCount: 1 });
    const socket = await connectSocket(server, owner, homeId);

    await members[0].call(REMOVE, { homeId, userId: members[0].id });

    expect(await socket.waitForMessage("home:invalidate")).toEqual({ homeId });
  });

  it("is refused to the owner", async () => {
    const { homeId, owner } = await setUpHome();

    const response = await owner.request(REMOVE, { homeId, userId: owner.id });

    expect(response).toMatchObject({ status: 409, body: { code: "ownerCannotLeave" } });
  });
});
