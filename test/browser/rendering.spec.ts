import { MINUTE_MS, SECOND_MS } from "@sillwatch/contract";
import { installProbes } from "../../bench/app/setup/install-probes";
import { createHome, expect, test } from "../harness/browser";
import { getButton, waitForCachedText } from "./helpers";

/** Opens the dashboard of an armed home with the sensors "Window 0" to "Window 2". */
async function openDashboard({ page, server, openApp }) {
  const fixture = await createHome(server, { sensor: { name: "Window 0" } });
  for (const name of ["Window 1", "Window 2"]) await fixture.home.addSensor({ name });
  await fixture.home.arm();
  await installProbes(page);
  await openApp(fixture.owner, { path: `homes/${fixture.homeId}` });
  await expect(page.getByText("3 sensors guarding")).toBeVisible();
  await takeRenderedRows(page);
  return fixture;
}

async function takeRenderedRows(page) {
  const { labels } = await page.evaluate(() => window.probes.takeRenders());
  return labels.flatMap((label) => label.match(/^Window \d/) ?? []);
}

test("the cached dashboard paints before any call is answered", async ({
  page,
  server,
  openApp,
}) => {
  await openDashboard({ page, server, openApp });
  await waitForCachedText(page, "Window 2");
  await page.route(
    ({ pathname }) => /^\/(me|homes|push-tokens)/.test(pathname),
    () => {},
  );

  await page.reload();

  await expect(getButton(page, /^Window 2/)).toBeVisible();
  await expect(page.getByText("3 sensors guarding")).toBeHidden();
});

test("a sensor's update renders its own row once, and no other", async ({
  page,
  server,
  openApp,
}) => {
  const { sensor } = await openDashboard({ page, server, openApp });

  await sensor.reportBattery(55);

  await expect(getButton(page, /Battery 55%/)).toBeVisible();
  expect(await takeRenderedRows(page)).toEqual(["Window 0"]);
});

test("a heartbeat and the clock's seconds render no row", async ({ page, server, openApp }) => {
  await page.clock.install();
  const { home, rawGateway } = await openDashboard({ page, server, openApp });

  await rawGateway.postEvents({ type: "heartbeat" });
  await page.clock.runFor(5 * SECOND_MS);

  await waitForCachedText(page, (await home.getDashboard()).gateway.lastSeenAt);
  expect(await takeRenderedRows(page)).toEqual([]);
});

test("the clock's seconds render no control", async ({ page, server, openApp }) => {
  await page.clock.install();
  await openDashboard({ page, server, openApp });

  await page.clock.runFor(5 * SECOND_MS);

  const { componentCount, labels } = await page.evaluate(() => window.probes.takeRenders());
  expect(componentCount).toBeGreaterThan(0);
  expect(labels).toEqual([]);
});

test("a minute that changes no text renders no row", async ({ page, server, openApp }) => {
  await page.clock.install();
  await openDashboard({ page, server, openApp });

  await page.clock.runFor(MINUTE_MS + SECOND_MS);

  expect(await takeRenderedRows(page)).toEqual([]);
});

test("a dashboard of 40 sensors mounts its last rows, and then its footer, on scrolling", async ({
  page,
  server,
  openApp,
}) => {
  const { home, homeId, owner } = await createHome(server, { sensor: { name: "Window 0" } });
  for (let index = 1; index < 40; index++) await home.addSensor({ name: `Window ${index}` });
  await openApp(owner, { path: `homes/${homeId}` });
  const rows = getButton(page, /^Window/);
  await expect(rows.nth(15)).toBeAttached();
  expect(await rows.count()).toBeLessThan(30);
  await expect(getButton(page, "Add sensor")).toHaveCount(0);

  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    expect(await getButton(page, /^Window 39/).count()).toBe(1);
  }).toPass();
  await rows.last().evaluate((row) => row.scrollIntoView());
  await expect(getButton(page, "Add sensor")).toBeAttached();
});

test("a press on Silence alarm survives a burst of 30 detections", async ({
  page,
  server,
  openApp,
}) => {
  const { home, sensor } = await openDashboard({ page, server, openApp });
  await sensor.strike();
  await getButton(page, "Silence alarm").hover();

  await page.mouse.down();
  for (let index = 0; index < 30; index++) await sensor.strike();
  await page.mouse.up();

  await expect.poll(() => home.getEvents("sirenSilenced")).toHaveLength(1);
});
