import { DAY_MS, HOUR_MS, MINUTE_MS } from "@sillwatch/contract";
import { seedEvents } from "../api/seed-events";
import { createHome, expect, expectAccessible, test } from "../harness/browser";
import { confirmSheet, getButton, getScreenTitle } from "./helpers";

const getChart = (page) => page.getByRole("img", { name: "Hours with activity" });

async function createWatchedHome(server, options = {}) {
  const sensor = { name: "Kitchen door", watchOver: true, watchOverHours: 2 };
  const fixture = await createHome(server, { sensor, ...options });
  return { ...fixture, path: `homes/${fixture.homeId}/sensors/${fixture.sensor.id}/watch-over` };
}

/** The door opens at 07:05 and 18:30 for two weeks, and today at 06:52. */
async function createHomeWithRoutine(server) {
  const fixture = await createWatchedHome(server);
  const { sensor } = fixture;
  await seedEvents(fixture, [
    { type: "open", sensor, at: "2026-03-01T07:05+09:00", count: 15, intervalMs: DAY_MS },
    { type: "open", sensor, at: "2026-03-01T18:30+09:00", count: 15, intervalMs: DAY_MS },
    { type: "open", sensor, at: "2026-03-02T06:52+09:00" },
  ]);
  return fixture;
}

test("new activity appears live, with the time of the alert", async ({ page, server, openApp }) => {
  const { owner, sensor, path } = await createWatchedHome(server);
  await openApp(owner, { path });
  await expect(getChart(page)).toHaveAccessibleName(/Today: no activity/);

  await sensor.open();

  await expect(page.getByText(/^Kitchen door opened at 10:0\d$/)).toBeVisible();
  await expect(page.getByText(/^Alert at 12:0\d if nothing moves$/)).toBeVisible();
  await expect(getChart(page)).toHaveAccessibleName(/Today: 10:00–11:00/);
});

test("today's first activity is shown against the usual time", async ({
  page,
  server,
  openApp,
}) => {
  const { owner, path } = await createHomeWithRoutine(server);

  await openApp(owner, { path });

  await expect(page.getByRole("main")).toContainText("Up today06:52Usually07:05");
  await expectAccessible(page);
});

test("the chart can be read as text", async ({ page, server, openApp }) => {
  const { owner, path } = await createHomeWithRoutine(server);
  await openApp(owner, { path });

  await getButton(page, "Show as text").click();

  await expect(page.getByText("18:00–19:00")).toHaveCount(6);
  await expect(page.getByText("6:00–7:00")).toBeVisible();
});

test("the period advice comes from the sensor's history", async ({ page, server, openApp }) => {
  const { owner, path } = await createHomeWithRoutine(server);

  await openApp(owner, { path });

  await expect(
    page.getByText("In the last 14 days, 13 h would have raised no alert"),
  ).toBeVisible();
});

test("a quiet period shows that the alert was raised", async ({ page, server, openApp }) => {
  const { owner, sensor, path } = await createWatchedHome(server);
  await sensor.open();
  await server.jumpTime(3 * HOUR_MS + MINUTE_MS);

  await openApp(owner, { path });

  await expect(page.getByText("3 h ago")).toBeVisible();
  await expect(page.getByText(/^No activity: alert raised at/)).toBeVisible();
  await expectAccessible(page);
});

test("with the gateway offline, activity is unknown", async ({ page, server, openApp }) => {
  const { owner, gateway, path } = await createWatchedHome(server);
  gateway.isLinkUp = false;
  await server.advanceTime(6 * MINUTE_MS);

  await openApp(owner, { path });

  await expect(page.getByText(/^Equipment unreachable.*unknown$/)).toBeVisible();
  await expectAccessible(page);
});

test("the owner pauses through a chosen day", async ({ page, server, openApp }) => {
  const { home, owner, path } = await createWatchedHome(server);
  await openApp(owner, { path });
  await getButton(page, "Pause for a trip").click();
  await page.getByLabel("Last day away").fill("2026-03-09");
  await expectAccessible(page);

  await confirmSheet(page, "Pause");

  await expect(page.getByText("Paused through Mar 9")).toBeVisible();
  expect((await home.getDashboard()).home.watchOverPausedUntil).toBe("2026-03-09T15:00:00.000Z");
});

test("a day in the past is refused at the field", async ({ page, server, openApp }) => {
  const { owner, path } = await createWatchedHome(server);
  await openApp(owner, { path });
  await getButton(page, "Pause for a trip").click();
  await page.getByLabel("Last day away").fill("2026-03-01");

  await getButton(page, "Pause").click();

  await expect(page.getByLabel("Last day away")).toHaveAttribute("aria-invalid", "true");
});

test("a member sees the pause, and has no controls", async ({ page, server, openApp }) => {
  const { homeId, owner, members, path } = await createWatchedHome(server, { memberCount: 1 });
  await owner.call("POST /homes/:homeId/watch-over-pause", { homeId, until: "2026-03-09" });

  await openApp(members[0], { path });

  await expect(page.getByText("Paused through Mar 9")).toBeVisible();
  await expect(getChart(page)).toBeVisible();
  await expect(page.getByRole("button", { name: /Resume|Edit date|Alert after/ })).toHaveCount(0);
  await expectAccessible(page);
});

test("the sensor's row leads to Sensor detail", async ({ page, server, openApp }) => {
  const { owner, path } = await createWatchedHome(server);
  await openApp(owner, { path });

  await page.getByRole("button", { name: "Kitchen door" }).click();

  await expect(getScreenTitle(page, "Kitchen door")).toBeVisible();
});

test.describe("in Japanese", () => {
  test.use({ locale: "ja-JP" });

  test("the owner pauses and resumes", async ({ page, server, openApp }) => {
    const { owner, path } = await createWatchedHome(server);
    await openApp(owner, { path });
    await getButton(page, "留守の間は一時停止").click();
    await confirmSheet(page, "一時停止する");
    await expect(page.getByText("3月3日まで一時停止中")).toBeVisible();

    await getButton(page, "今すぐ再開").click();

    await expect(page.getByText(/^動きがなければ12:0\dにアラート$/)).toBeVisible();
  });
});
