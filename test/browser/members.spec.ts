import { createHome, expect, expectAccessible, getPushBanner, test } from "../harness/browser";
import { confirmSheet, getButton } from "./helpers";

test("Members shows roles, and who cannot be reached at all", async ({ page, server, openApp }) => {
  const { home, homeId, owner } = await createHome(server, { isEmailVerified: true });
  await home.addMember({ hasPushToken: false });
  await owner.call("POST /invites", { homeId, email: "invited@example.com" });

  await openApp(owner, { path: `homes/${homeId}/members` });

  await expect(page.getByText("1 of 2")).toBeVisible();
  await expect(page.getByText("Owner · you · Push and e-mail")).toBeVisible();
  await expect(page.getByText("Member · Can't be reached")).toBeVisible();
  await expectAccessible(page);
});

test("the owner removes a member", async ({ page, server, openApp }) => {
  const { homeId, owner, members } = await createHome(server, { memberCount: 1 });
  await openApp(owner, { path: `homes/${homeId}/members` });
  await getButton(page, "Remove Member").click();
  await expectAccessible(page);

  await confirmSheet(page, "Remove member");

  await expect(page.getByText(members[0].email)).toBeHidden();
  expect((await members[0].call("GET /homes")).homes).toEqual([]);
});

test("Removed member still listens: no event, push or mail arrives", async ({
  page,
  server,
  openApp,
}) => {
  const { home, homeId, owner, members, sensor } = await createHome(server, {
    memberCount: 1,
    isEmailVerified: true,
  });
  const [member] = members;
  const frames = [];
  page.on("websocket", (socket) =>
    socket.on("framereceived", ({ payload }) => frames.push(payload)),
  );
  await openApp(member, { path: `homes/${homeId}/members`, showPushes: true });
  await expect.poll(() => frames.join()).toContain('{"ok":true}');
  await home.arm();
  await expect.poll(() => frames.join()).toContain("event:new");
  const mailCount = server.mailbox.getMessagesTo(member.email).length;

  await owner.call("DELETE /homes/:homeId/members/:userId", { homeId, userId: member.id });
  await sensor.strike();
  await server.waitForJobs();

  await expect(page.getByText("Add a home or accept an invitation")).toBeVisible();
  await expect(getPushBanner(page)).toBeHidden();
  expect(frames.join()).not.toContain("impact");
  expect(server.push.getPayloadsFor(owner.id)).toHaveLength(1);
  expect(server.push.getPayloadsFor(member.id)).toEqual([]);
  expect(server.mailbox.getMessagesTo(member.email)).toHaveLength(mailCount);
});

test("a member can neither invite nor remove", async ({ page, server, openApp }) => {
  const { homeId, members } = await createHome(server, { memberCount: 2 });

  await openApp(members[0], { path: `homes/${homeId}/members` });

  await expect(getButton(page, "Leave home")).toBeVisible();
  await expect(page.getByRole("button", { name: /^(Invite|Remove)/ })).toHaveCount(0);
});

test("a member leaves the home", async ({ page, server, openApp }) => {
  const { homeId, members } = await createHome(server, { memberCount: 1 });
  await openApp(members[0], { path: `homes/${homeId}/members` });
  await getButton(page, "Leave home").click();
  await expectAccessible(page);

  await confirmSheet(page, "Leave home");

  await expect(page.getByText("Add a home or accept an invitation")).toBeVisible();
  expect((await members[0].call("GET /homes")).homes).toEqual([]);
});
