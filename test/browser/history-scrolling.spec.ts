import { HOUR_MS } from "@sillwatch/contract";
import { installProbes } from "../../bench/app/setup/install-probes";
import { seedEvents } from "../api/seed-events";
import { createHome, expect, START_TIME, test } from "../harness/browser";
import { getButton } from "./helpers";

const LIST_LABEL = "Events, newest first";
const MAX_MOUNTED_ROWS = 100;

const getList = (page) => page.getByLabel(LIST_LABEL);
const getRow = (page, index) => page.getByText(`Row ${index}`, { exact: true });

/** The subline of each row is "Row 0", "Row 1" and so on, newest first. */
async function openNumberedHistory({ page, server, openApp }, rowCount) {
  const fixture = await createHome(server);
  await seedEvents(fixture, [
    { type: "open", at: START_TIME, count: rowCount, intervalMs: HOUR_MS },
  ]);
  await server.database.query("update events set sensor_name = 'Row ' || ($1 - occurred_at) / $2", [
    Date.parse(START_TIME),
    HOUR_MS,
  ]);
  await installProbes(page);
  await openApp(fixture.owner, { path: `homes/${fixture.homeId}/history` });
  // Phones have no scroll anchoring, so Chromium's must not hide a shift.
  await page.addStyleTag({ content: "* { overflow-anchor: none }" });
  await expect(getRow(page, 0)).toBeVisible();
  return fixture;
}

function scrollToRow(page, index) {
  return getList(page).evaluate((list, index) => window.probes.scrollToRow(list, index), index);
}

test("a live event does not move the list under the reader", async ({ page, server, openApp }) => {
  const { sensor } = await openNumberedHistory({ page, server, openApp }, 120);
  await scrollToRow(page, 70);
  const expectedBox = await getRow(page, 72).boundingBox();

  await sensor.strike();

  await expect(getButton(page, "1 new event")).toBeVisible();
  expect(await getRow(page, 72).boundingBox()).toEqual(expectedBox);
  await getButton(page, "1 new event").click();
  await expect(page.getByText("Impact", { exact: true })).toBeInViewport();
});

test("scrolling continues from the same row after a lost connection", async ({
  page,
  server,
  openApp,
}) => {
  const { sensor } = await openNumberedHistory({ page, server, openApp }, 120);
  await page.context().setOffline(true);
  await scrollToRow(page, 49);
  await expect(page.getByText("Couldn't load more events")).toBeVisible();
  await sensor.strike();

  await page.context().setOffline(false);

  await expect(getButton(page, "1 new event")).toBeVisible();
  await expect(getRow(page, 49)).toBeInViewport();
  await expect(getRow(page, 55)).toBeAttached();
});

test("a row keeps its offset when the pages above it leave the cache", async ({
  page,
  server,
  openApp,
}) => {
  await openNumberedHistory({ page, server, openApp }, 700);
  const getOffset = () => getList(page).evaluate((list) => list.scrollTop);
  // FlatList estimates a row that it passed before measuring it, so one descent is not exact.
  for (const index of [300, 10, 300]) await scrollToRow(page, index);
  const expectedOffset = await getOffset();

  await scrollToRow(page, 600);
  await scrollToRow(page, 300);

  expect(await getOffset()).toBe(expectedOffset);
});

test("the way back to the newest event skips the evicted pages", async ({
  page,
  server,
  openApp,
}) => {
  const { sensor } = await openNumberedHistory({ page, server, openApp }, 700);
  await scrollToRow(page, 699);
  await expect(page.getByText("No older events")).toBeVisible();
  const nextRequest = page.waitForRequest(/\/events(\?|$)/);

  await getButton(page, "Back to the newest").click();
  await sensor.strike();

  expect((await nextRequest).url()).not.toContain("cursor");
  await expect(page.getByText("Impact", { exact: true })).toBeInViewport();
  await expect(getRow(page, 0)).toBeInViewport();
});

test("mounted rows and the cache stay bounded 700 rows down and back up", async ({
  page,
  server,
  openApp,
}) => {
  await openNumberedHistory({ page, server, openApp }, 700);

  const descentRowCount = await scrollToRow(page, 699);
  const refetchedUrls = [];
  page.on(
    "request",
    (request) => request.url().includes("/events") && refetchedUrls.push(request.url()),
  );
  const ascentRowCount = await scrollToRow(page, 0);

  expect(Math.max(descentRowCount, ascentRowCount)).toBeLessThan(MAX_MOUNTED_ROWS);
  expect(refetchedUrls.length, "refetched pages: 14 in all, less the 8 cached").toBe(6);
});
