import { HOUR_MS } from "@sillwatch/contract";
import { seedEvents } from "../api/seed-events";
import { createHome, expect, expectAccessible, test } from "../harness/browser";
import {
  getButton,
  getScreenTitle,
  getVisibleText,
  OFFLINE_BAR,
  selectFilter,
  waitForCachedText,
} from "./helpers";

const getRowTimes = (page) => getVisibleText(page, /^\d\d:\d\d( \w+)?$/);

async function createHomeWithHistory(server) {
  const fixture = await createHome(server, { memberCount: 1 });
  const door = await fixture.home.addSensor({ name: "Front door" });
  await seedEvents(fixture, [
    { type: "disarmed", at: "2026-03-02T08:00+09:00", userId: fixture.members[0].id },
    { type: "open", at: "2026-03-02T07:00+09:00", sensor: door },
    { type: "armed", at: "2026-03-01T22:00+09:00", userId: fixture.owner.id },
    { type: "open", at: "2026-02-24T00:00+09:00", sensor: fixture.sensor },
    { type: "close", at: "2026-02-23T23:59+09:00", sensor: door },
  ]);
  return { ...fixture, path: `homes/${fixture.homeId}/history` };
}

async function selectDays(page, from, to) {
  await page.getByRole("button", { name: "Date range:" }).click();
  await page.getByLabel("First day").fill(from);
  await page.getByLabel("Last day").fill(to);
  await getButton(page, "Show these days").click();
}

test("a new home has no events yet", async ({ page, server, openApp }) => {
  const { homeId, owner } = await createHome(server);

  await openApp(owner, { path: `homes/${homeId}/history` });

  await expect(page.getByRole("heading", { name: "No events yet" })).toBeVisible();
  await expectAccessible(page);
});

test("events are listed newest first under day headings", async ({ page, server, openApp }) => {
  const { owner, path } = await createHomeWithHistory(server);

  await openApp(owner, { path });

  await expect(getRowTimes(page)).toHaveText(["08:00", "07:00", "22:00", "00:00", "23:59"]);
  await expect(page.getByRole("heading", { level: 2 })).toHaveText([
    "Today",
    "Yesterday",
    "Tue, Feb 24",
    "Mon, Feb 23",
  ]);
  await expectAccessible(page);
});

for (const { filterName, optionName, expectedTimes } of [
  { filterName: "Event type", optionName: "Opened", expectedTimes: ["07:00", "00:00"] },
  { filterName: "Sensor", optionName: "Front door", expectedTimes: ["07:00", "23:59"] },
  { filterName: "Member", optionName: "Member", expectedTimes: ["08:00"] },
  {
    filterName: "Date range",
    optionName: "7 days",
    expectedTimes: ["08:00", "07:00", "22:00", "00:00"],
  },
]) {
  test(`the ${filterName} filter narrows the list`, async ({ page, server, openApp }) => {
    const { owner, path } = await createHomeWithHistory(server);
    await openApp(owner, { path });

    await selectFilter(page, filterName, optionName);

    await expect(getRowTimes(page)).toHaveText(expectedTimes);
    await getButton(page, `${filterName}: ${optionName}`).click();
    await expect(page.getByRole("radio", { checked: true })).toContainText(optionName);
    await expectAccessible(page);
  });
}

test("filters that hide every event say so, and can be cleared", async ({
  page,
  server,
  openApp,
}) => {
  const { owner, path } = await createHomeWithHistory(server);
  await openApp(owner, { path });

  await selectFilter(page, "Event type", "Impact");

  await expect(page.getByRole("heading", { name: "No events match these filters" })).toBeVisible();
  await getButton(page, "Clear filters").click();
  await expect(getRowTimes(page)).toHaveCount(5);
});

test("a first day after the last day is refused at the field", async ({
  page,
  server,
  openApp,
}) => {
  const { homeId, owner } = await createHome(server);
  await openApp(owner, { path: `homes/${homeId}/history` });

  await selectDays(page, "2026-03-01", "2026-02-01");

  await expect(page.getByLabel("First day")).toHaveAccessibleDescription(
    "The first day must not be after the last day.",
  );
});

test("a Tokyo phone shows all 25 hours of the day New York's clocks go back", async ({
  page,
  server,
  openApp,
}) => {
  const fixture = await createHome(server, { timezone: "America/New_York" });
  await seedEvents(fixture, [
    { type: "open", at: "2025-11-03T12:30-05:00", count: 48, intervalMs: HOUR_MS },
  ]);
  await openApp(fixture.owner, { path: `homes/${fixture.homeId}/history` });

  await selectDays(page, "2025-11-02", "2025-11-02");

  await expect(page.getByRole("heading", { level: 2 })).toHaveText(["Sun, Nov 2, 2025"]);
  await expect(getRowTimes(page)).toHaveCount(25);
  await expect(getRowTimes(page)).toContainText([
    "23:30 EST",
    "01:30 EST",
    "01:30 EDT",
    "00:30 EDT",
  ]);
});

test("an alarm's row opens its alert", async ({ page, server, openApp }) => {
  const { home, owner, sensor } = await createHome(server);
  await home.arm();
  await sensor.strike();
  await home.disarm();
  await openApp(owner, { path: `homes/${home.id}/history` });

  await page.getByRole("button", { name: "Impact · alarm" }).click();

  await expect(getScreenTitle(page, "Alert")).toBeVisible();
  await expect(getButton(page, "Mark reviewed")).toBeVisible();
});

test("a cold start without the server shows the cached page and the offline bar", async ({
  page,
  server,
  openApp,
}) => {
  const { home, owner, path } = await createHomeWithHistory(server);
  await openApp(owner, { path });
  await waitForCachedText(page, (await home.getEvents())[0].id);
  await server.stop();

  await page.reload();

  await expect(page.getByText(OFFLINE_BAR)).toBeVisible();
  await expect(getRowTimes(page)).toHaveCount(5);
});
