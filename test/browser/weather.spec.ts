import { DAY_MS, HOUR_MS, WEATHER_REFRESH_INTERVAL_MS } from "@sillwatch/contract";
import { createHome, expect, expectAccessible, test } from "../harness/browser";
import { getButton, getPushTypes, getScreenTitle, waitForCachedText } from "./helpers";

const getWarning = (page) => page.getByRole("heading", { name: "Heavy rain warning" });

async function createHomeWithWeather(server, options = {}) {
  const fixture = await createHome(server, options);
  await server.sweep();
  return { ...fixture, path: `homes/${fixture.homeId}/weather` };
}

test("Acceptance check 10: Weather warning", async ({ page, server, openApp }) => {
  const { home, owner, gateway } = await createHomeWithWeather(server);
  await home.updateSettings({ voiceWarnings: true });
  await openApp(owner, { path: `homes/${home.id}` });
  await expect(page.getByRole("button", { name: "Rain today" })).toBeVisible();

  server.weather.issueWarning();
  await server.jumpTime(WEATHER_REFRESH_INTERVAL_MS);
  await expect(page.getByRole("button", { name: "Heavy rain warning until" })).toBeVisible();
  await server.jumpTime(WEATHER_REFRESH_INTERVAL_MS);

  await server.waitForJobs();
  await gateway.sync();
  expect(getPushTypes(server, owner.id)).toEqual(["weatherWarning"]);
  expect(gateway.state.announcements).toMatchObject([
    { text: expect.stringContaining("Heavy rain") },
  ]);
});

test("the screen shows now, today, tomorrow and the data's age", async ({
  page,
  server,
  openApp,
}) => {
  const { owner, path } = await createHomeWithWeather(server);
  await server.jumpTime(WEATHER_REFRESH_INTERVAL_MS / 2);

  await openApp(owner, { path });

  const screen = page.getByRole("main");
  await expect(screen).toContainText(/Now18°.*Cloudy · Setagaya, Tokyo.*Updated 15 min ago/);
  await expect(screen).toContainText(/Today.*Rain.*21°.*14°.*70%Tomorrow.*Clear.*23°.*13°.*10%/);
  await expect(page.getByText("No active warnings")).toBeVisible();
  await expectAccessible(page);
});

test("a warning shows its headline, severity, area and validity", async ({
  page,
  server,
  openApp,
}) => {
  server.weather.issueWarning({
    effective: "2026-03-02T09:00:00+09:00",
    expires: "2026-03-03T06:00:00+09:00",
  });
  const { owner, path } = await createHomeWithWeather(server);

  await openApp(owner, { path });

  await expect(page.getByRole("main")).toContainText(
    /Heavy rain warning.*Severe.*Setagaya, Tokyo.*From 09:00 until Mar 3, 06:00/,
  );
  await expectAccessible(page);
});

test("unknown conditions and severities are shown as they came", async ({
  page,
  server,
  openApp,
}) => {
  server.weather.forecast.today.condition = "Volcanic Ash";
  server.weather.issueWarning({ severity: "Level 4" });
  const { owner, path } = await createHomeWithWeather(server);

  await openApp(owner, { path });

  await expect(page.getByText("Volcanic Ash", { exact: true })).toBeVisible();
  await expect(page.getByText("Severity: Level 4", { exact: true })).toBeVisible();
});

test("a cached warning is hidden when it expires offline", async ({ page, server, openApp }) => {
  server.weather.issueWarning();
  const { owner, path } = await createHomeWithWeather(server);
  await page.clock.install();
  await openApp(owner, { path });
  await waitForCachedText(page, "Heavy rain warning");
  await server.stop();
  await page.reload();
  await expect(getWarning(page)).toBeVisible();

  await page.clock.fastForward(6 * HOUR_MS);

  await expect(getWarning(page)).toBeHidden();
  await expect(page.getByText("No active warnings")).toBeHidden();
});

test("yesterday's forecast is not passed off as today's", async ({ page, server, openApp }) => {
  const { owner, path } = await createHomeWithWeather(server);
  server.weather.fault = "throw";
  await server.jumpTime(DAY_MS);

  await openApp(owner, { path });

  await expect(page.getByText("Weather is out of date")).toBeVisible();
  await expect(page.getByRole("main")).toContainText(/Last known.*TodayMar 3.*Clear/);
  await expect(page.getByRole("heading", { name: "Tomorrow" })).toBeHidden();
});

test("a home without a position offers its owner the location form", async ({
  page,
  server,
  openApp,
}) => {
  const { owner, path } = await createHomeWithWeather(server, { lat: null, lon: null });
  await openApp(owner, { path });
  await expect(page.getByRole("heading", { name: "Weather is off" })).toBeVisible();
  await expectAccessible(page);

  await getButton(page, "Set the location").click();

  await expect(getScreenTitle(page, "Place and time zone")).toBeVisible();
});

test.describe("a server without a weather source", () => {
  test.use({ serverOptions: { adapters: () => ({}) } });

  test("says that no warnings arrive", async ({ page, server, openApp }) => {
    const { homeId, owner } = await createHome(server);

    await openApp(owner, { path: `homes/${homeId}/weather` });

    await expect(page.getByText("This server has no weather source")).toBeVisible();
  });
});
