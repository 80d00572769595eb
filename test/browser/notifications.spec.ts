import { CHANNELS, EVENT_TYPES } from "@sillwatch/contract";
import {
  createHome,
  expect,
  expectAccessible,
  getPushBanner,
  readLatestMail,
  signUp,
  test,
} from "../harness/browser";
import { getButton, getSwitch } from "./helpers";

test("each event type has a push switch and a mail switch", async ({ page, server, openApp }) => {
  const { homeId, owner } = await createHome(server);

  await openApp(owner, { path: `homes/${homeId}/notifications` });

  await expect(page.getByRole("switch")).toHaveCount(EVENT_TYPES.length * CHANNELS.length);
  await expect(getSwitch(page, "Push: Low battery")).toBeChecked();
  await expect(getSwitch(page, "E-mail: Low battery")).not.toBeChecked();
  await expectAccessible(page);
});

test("a member's switch stops only that member's pushes", async ({ page, server, openApp }) => {
  const { home, homeId, owner, members, sensor } = await createHome(server, { memberCount: 1 });
  await home.arm();
  await openApp(members[0], { path: `homes/${homeId}/notifications` });

  await getSwitch(page, "Push: Impact").click();
  await expect
    .poll(() => members[0].call("GET /homes/:homeId/preferences", { homeId }))
    .toMatchObject({ push: { impact: false } });
  await sensor.strike();
  await server.waitForJobs();

  expect(server.push.getPayloadsFor(members[0].id)).toEqual([]);
  expect(server.push.getPayloadsFor(owner.id)).toHaveLength(1);
});

test("switching off the last alarm shows a warning", async ({ page, server, openApp }) => {
  const { homeId, owner } = await createHome(server);
  await owner.call("PATCH /homes/:homeId/preferences", {
    homeId,
    push: { vibration: false, open: false },
    mail: { vibration: false, open: false, impact: false },
  });
  await openApp(owner, { path: `homes/${homeId}/notifications` });

  await getSwitch(page, "Push: Impact").click();

  await expect(page.getByRole("alert")).toContainText("You have switched off every alarm");
});

test("a test alert arrives by push and by mail", async ({ page, server, openApp }) => {
  const { homeId, owner } = await createHome(server, { isEmailVerified: true });
  await openApp(owner, { path: `homes/${homeId}/notifications`, showPushes: true });

  await getButton(page, "Send me a test alert").click();

  await expect(page.getByText("Push: sent")).toBeVisible();
  await expect(page.getByText("E-mail: sent")).toBeVisible();
  await expect(getPushBanner(page)).toContainText(/test/i);
  expect((await readLatestMail(server, owner.email)).subject).toMatch(/test/i);
});

test("a test alert says why each channel cannot deliver", async ({ page, server, openApp }) => {
  const owner = await signUp(server, { hasPushToken: false });
  const { homeId } = await createHome(server, { owner });
  await openApp(owner, { path: `homes/${homeId}/notifications`, pushPermission: "denied" });
  await expect(page.getByText(/^Notifications are off for this app/)).toBeVisible();
  await expect(page.getByText(/^Your address isn't confirmed/)).toBeVisible();

  await getButton(page, "Send me a test alert").click();

  await expect(page.getByText("Push: no device is registered")).toBeVisible();
  await expect(page.getByText("E-mail: address not confirmed")).toBeVisible();
  await expectAccessible(page);
});

test.describe("on a server without a push sender", () => {
  test.use({ serverOptions: { adapters: () => ({}) } });

  test("Notifications points to mail", async ({ page, server, openApp }) => {
    const { homeId, owner } = await createHome(server);

    await openApp(owner, { path: `homes/${homeId}/notifications` });

    await expect(
      page.getByText("This server can't send pushes. Use e-mail instead."),
    ).toBeVisible();
  });
});
