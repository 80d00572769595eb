import { HOUR_MS } from "@sillwatch/contract";
import { createHome, expect, expectAccessible, test } from "../harness/browser";
import { getArmToggle, getButton, getVisibleText } from "./helpers";

test("a sensor's row follows its readings live", async ({ page, server, openApp }) => {
  const { homeId, owner, sensor } = await createHome(server);
  await openApp(owner, { path: `homes/${homeId}` });
  await expect(getButton(page, "Kitchen window · Closed · Battery 82%")).toBeVisible();

  await sensor.open();
  await sensor.reportBattery(14);

  await expect(getButton(page, "Kitchen window · Open · Low battery · Battery 14%")).toBeVisible();
  await expectAccessible(page);
});

test("a declined permission shows a banner until it is allowed in settings", async ({
  page,
  server,
  openApp,
}) => {
  const { homeId, owner } = await createHome(server);
  await openApp(owner, { path: `homes/${homeId}`, pushPermission: "denied" });
  await expect(page.getByText("Alerts will not arrive")).toBeVisible();

  await getButton(page, "Open settings").click();
  await getButton(page, "Allow").click();

  await expect(page.getByText("Alerts will not arrive")).toBeHidden();
});

test("a browser without push points to e-mail", async ({ page, server, openApp }) => {
  const { homeId, owner } = await createHome(server);

  await openApp(owner, { path: `homes/${homeId}`, pushPermission: "unsupported" });

  await expect(page.getByText("This browser gets no push notifications")).toBeVisible();
  await expect(page.getByText("rely on e-mail or the phone app")).toBeVisible();
});

test("an unconfirmed address has a banner that opens its confirmation", async ({
  page,
  server,
  openApp,
}) => {
  const { homeId, owner } = await createHome(server);
  await openApp(owner, { path: `homes/${homeId}` });

  await getButton(page, /^Confirm your e-mail address/).click();

  await expect(page).toHaveURL(/\/app\/verify/);
});

test("the arm toggle needs no scrolling with every banner on a small phone", async ({
  page,
  server,
  openApp,
}) => {
  server.weather.issueWarning({ headline: "Heavy rain and flood warning ".repeat(6) });
  server.weather.issueWarning({ headline: "Gale warning", event: "Gale", severity: "minor" });
  const { home, owner, sensor } = await createHome(server, { name: "Long name ".repeat(4) });
  await home.arm();
  await sensor.strike();
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(owner, { path: `homes/${home.id}`, pushPermission: "denied" });
  await expect(page.getByText("and 1 more warning")).toBeVisible();

  await page.context().setOffline(true);

  await expect(page.getByText(/^Offline/)).toBeVisible();
  await expect(getArmToggle(page)).toBeInViewport({ ratio: 1 });
});

test("a member sees the watch-over pause, which opens Watch-over", async ({
  page,
  server,
  openApp,
}) => {
  const options = { memberCount: 1, sensor: { watchOver: true } };
  const { homeId, owner, members } = await createHome(server, options);
  await openApp(members[0], { path: `homes/${homeId}` });

  await owner.call("POST /homes/:homeId/watch-over-pause", { homeId, until: "2026-03-05" });
  await getButton(page, /^Watch-over paused .*through Mar 5/).click();

  await expect(page.getByRole("heading", { name: "Watch-over", level: 1 })).toBeVisible();
});

test("the weather card says when its data is out of date", async ({ page, server, openApp }) => {
  const { homeId, owner } = await createHome(server);
  await openApp(owner, { path: `homes/${homeId}` });
  await expect(getButton(page, /^Rain today .*21° \/ 14° · 70%/)).toBeVisible();

  server.weather.fault = "throw";
  await server.jumpTime(3 * HOUR_MS);
  await page.reload();

  await expect(page.getByText("Last updated 3 h ago")).toBeVisible();
});

test("a home without a position says that weather is off", async ({ page, server, openApp }) => {
  const { homeId, owner } = await createHome(server, { lat: null, lon: null });

  await openApp(owner, { path: `homes/${homeId}` });

  await expect(getButton(page, /^Weather is off .*position/)).toBeVisible();
});

test.describe("a server without adapters", () => {
  test.use({ serverOptions: { adapters: () => ({}) } });

  test("says that it has no push and no weather", async ({ page, server, openApp }) => {
    const { homeId, owner } = await createHome(server);

    await openApp(owner, { path: `homes/${homeId}` });

    await expect(page.getByText("This server sends no push notifications")).toBeVisible();
    await expect(page.getByText("This server has no weather source")).toBeVisible();
  });
});

test.describe("in Japanese and dark", () => {
  test.use({ locale: "ja-JP", colorScheme: "dark" });

  test("a user arms the home and silences its alarm", async ({ page, server, openApp }) => {
    const { homeId, owner, sensor } = await createHome(server, { name: "実家" });
    await openApp(owner, { path: `homes/${homeId}` });

    await page.getByRole("switch", { name: "警戒" }).click();
    await expect(page.getByText("1台中1台が警戒中")).toBeVisible();
    await sensor.strike();
    await expectAccessible(page);
    await getButton(page, "警報が鳴っています 実家").click();
    await expect(getVisibleText(page, "衝撃")).toBeVisible();
    await getButton(page, "警報を止める").click();

    await expect(page.getByRole("heading", { name: "警報は止まっています" })).toBeVisible();
  });
});
