import { SECOND_MS } from "@sillwatch/contract";
import {
  buildTapPath,
  createHome,
  expect,
  expectAccessible,
  getPushBanner,
  test,
} from "../harness/browser";
import { advanceClocks, createAlarm, getButton, getPushTypes, getVisibleText } from "./helpers";

test("Acceptance check 3: Armed impact", async ({ page, server, openApp }) => {
  const { home, owner, members, sensor } = await createHome(server, { memberCount: 2 });
  await home.arm();
  await openApp(owner, { path: `homes/${home.id}/history` });

  await sensor.strike();

  await expect(getVisibleText(page, "Impact · alarm")).toBeVisible();
  await expect(page.getByRole("alert")).toContainText("Alarm sounding");
  expect((await home.getDashboard()).gateway.sirenActive).toBe(true);
  for (const user of [owner, ...members]) {
    await expect.poll(() => getPushTypes(server, user.id)).toEqual(["impact"]);
  }
});

test("Acceptance check 4: Disarmed vibration", async ({ page, server, openApp }) => {
  const { home, owner, gateway, sensor } = await createHome(server);
  await openApp(owner, { path: `homes/${home.id}/history` });

  await sensor.shake();

  await expect(getVisibleText(page, "Vibration")).toBeVisible();
  await server.waitForJobs();
  expect(server.push.sent).toEqual([]);
  expect(gateway.isSirenSounding).toBe(false);
  expect((await home.getDashboard()).gateway.sirenActive).toBe(false);
});

test("a tapped push opens the alert, where one tap silences it", async ({
  page,
  server,
  openApp,
}) => {
  const { home, members, gateway, sensor } = await createHome(server, { memberCount: 1 });
  await home.arm();
  await openApp(members[0], { showPushes: true });

  await sensor.strike();
  await getPushBanner(page).click();
  await expect(page.getByRole("timer")).toHaveText(/Siren stops in1:[45]\d/);
  await expectAccessible(page);
  await getButton(page, "Silence alarm").click();

  await expect(page.getByRole("heading", { name: "Alarm no longer sounding" })).toBeVisible();
  await expect.poll(() => gateway.isSirenSounding).toBe(false);
  expect(gateway.isArmed).toBe(true);
});

test("Tap lost at cold start: the second home's alert opens and leads to that home", async ({
  page,
  server,
  openApp,
}) => {
  const { owner } = await createHome(server);
  await createAlarm(server, { owner, name: "Shop", sensor: { name: "Shop door" } });
  await server.waitForJobs();
  await openApp(owner);

  await page.goto(buildTapPath(server.push.getPayloadsFor(owner.id)[0]));

  await expect(page.getByRole("heading", { name: "Alert", includeHidden: true })).toHaveCount(1);
  await expect(getVisibleText(page, "Shop door")).toBeVisible();
  await getButton(page, "Open home").click();
  await expect(page.getByRole("heading", { name: "Shop" })).toBeVisible();
});

test("an unacknowledged silence is pending, then a warning", async ({ page, server, openApp }) => {
  const { owner, gateway, alertId } = await createAlarm(server);
  await page.clock.install();
  await openApp(owner, { path: `alerts/${alertId}` });
  gateway.isLinkUp = false;

  await getButton(page, "Silence alarm").click();
  await expect(page.getByRole("heading", { name: "Silence pending" })).toBeVisible();
  await advanceClocks(page, server, 15 * SECOND_MS);

  await expect(page.getByRole("heading", { name: "Silence not confirmed" })).toBeVisible();
});

test("a silence without a connection says so and is not queued", async ({
  page,
  server,
  openApp,
}) => {
  const { owner, gateway, alertId } = await createAlarm(server);
  await openApp(owner, { path: `alerts/${alertId}` });
  await expect(getButton(page, "Silence alarm")).toBeVisible();

  await page.context().setOffline(true);
  await getButton(page, "Silence alarm").click();
  await expect(page.getByText("No connection")).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByText(/last updated/)).toBeHidden();
  expect(gateway.isSirenSounding).toBe(true);
});

test("an alert lists who was notified", async ({ page, server, openApp }) => {
  const { home, owner, sensor } = await createHome(server, { isEmailVerified: true });
  await home.addMember({ hasPushToken: false });
  await home.arm();
  await sensor.strike();
  const [alarm] = await home.getEvents("impact");

  await openApp(owner, { path: `alerts/${alarm.id}` });

  await expect(page.getByText("1 of 2")).toBeVisible();
  await expect(page.getByText("Push sent · E-mail sent")).toBeVisible();
  await expect(page.getByText("No phone registered · E-mail unconfirmed")).toBeVisible();
});

test("an incident is one dashboard row until it is reviewed", async ({ page, server, openApp }) => {
  const { homeId, owner, sensor } = await createAlarm(server);
  await sensor.open();
  await openApp(owner, { path: `homes/${homeId}` });

  await getButton(page, /· alarm/).click();
  await expect(page.getByRole("heading", { name: "In this alarm" })).toBeVisible();
  await getButton(page, "Mark reviewed").click();
  await page.getByRole("dialog").getByRole("button", { name: "Mark reviewed" }).click();
  await expect(getVisibleText(page, "Reviewed")).toBeVisible();
  await getButton(page, "Back").click();

  await expect(page.getByRole("heading", { name: "Sensors" })).toBeVisible();
  await expect(page.getByRole("heading", { name: "To review" })).toBeHidden();
});

test("other members see a review's note", async ({ page, server, openApp }) => {
  const { owner, members, alertId } = await createAlarm(server, { memberCount: 1 });
  await openApp(members[0], { path: `alerts/${alertId}` });

  await getButton(page, "Mark reviewed").click();
  await page.getByRole("textbox", { name: "Note (optional)" }).fill("A ball hit the <b>glass</b>");
  await expectAccessible(page);
  await page.getByRole("dialog").getByRole("button", { name: "Mark reviewed" }).click();
  await expect(page.getByText(/^By you/)).toBeVisible();

  await openApp(owner, { path: `alerts/${alertId}` });
  await expect(page.getByText(/^By Member/)).toBeVisible();
  await expect(page.getByText("A ball hit the <b>glass</b>")).toBeVisible();
});

test("a long incident shows three alarms until the user asks for more", async ({
  page,
  server,
  openApp,
}) => {
  const { home, owner, sensor } = await createAlarm(server);
  for (let index = 0; index < 4; index += 1) await sensor.strike();
  const [{ id: alertId }] = await home.getEvents("impact");
  await openApp(owner, { path: `alerts/${alertId}` });
  await expect(page.getByText("Impact · alarm")).toHaveCount(3);

  await getButton(page, "Show 2 more").click();

  await expect(page.getByText("Impact · alarm")).toHaveCount(5);
});
