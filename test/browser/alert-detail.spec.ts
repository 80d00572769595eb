import { HOUR_MS, MINUTE_MS } from "@sillwatch/contract";
import { createHome, expect, expectAccessible, getPushBanner, test } from "../harness/browser";
import { getButton, getPushTypes, getVisibleText } from "./helpers";

const WATCH_OVER_SENSOR = { watchOver: true, watchOverHours: 2 };

test("Acceptance check 6: Watch-over alert", async ({ page, server, openApp }) => {
  const { home, owner, sensor } = await createHome(server);
  await openApp(owner, { path: `homes/${home.id}` });
  await getButton(page, /^Kitchen window/).click();
  await page.getByRole("switch", { name: "Watch-over" }).click();
  await getButton(page, /^Alert after/).click();
  await page.getByRole("radio", { name: "2 hours", exact: true }).click();
  await expect.poll(() => home.getSensor(sensor.id)).toMatchObject(WATCH_OVER_SENSOR);
  await getButton(page, "Back").click();

  await server.jumpTime(2 * HOUR_MS + MINUTE_MS);
  await server.jumpTime(5 * HOUR_MS);
  await server.waitForJobs();

  expect(await home.getEvents("inactivity")).toHaveLength(1);
  expect(getPushTypes(server, owner.id)).toEqual(["inactivity"]);
  await getButton(page, /^No activity Kitchen window/).click();
  await expect(page.getByText("Nothing moved here for 2 h")).toBeVisible();
  await expectAccessible(page);
});

test("an inactivity alert says when the equipment was unreachable", async ({
  page,
  server,
  openApp,
}) => {
  const { home, owner, gateway } = await createHome(server, { sensor: WATCH_OVER_SENSOR });
  gateway.isLinkUp = false;
  await server.advanceTime(6 * MINUTE_MS);
  await server.jumpTime(2 * HOUR_MS);
  const [event] = await home.getEvents("inactivity");

  await openApp(owner, { path: `alerts/${event.id}` });

  await expect(
    page.getByText("the equipment was unreachable, so activity is unknown"),
  ).toBeVisible();
});

test("an alarm from a backlog is marked late and offers no silence", async ({
  page,
  server,
  openApp,
}) => {
  const { home, owner, gateway, sensor } = await createHome(server);
  await home.arm();
  gateway.isLinkUp = false;
  await sensor.strike();
  await server.advanceTime(4 * MINUTE_MS);
  gateway.isLinkUp = true;
  await gateway.flush();
  const [alarm] = await home.getEvents("impact");

  await openApp(owner, { path: `alerts/${alarm.id}` });

  await expect(page.getByText(/happened at 10:00, .* report it at 10:04/)).toBeVisible();
  await expect(getButton(page, "Silence alarm")).toBeHidden();
});

test("a low battery push leads to its sensor", async ({ page, server, openApp }) => {
  const { owner, sensor } = await createHome(server);
  await openApp(owner, { showPushes: true });

  await sensor.reportBattery(14);
  await getPushBanner(page).click();
  await expect(page.getByText("The battery was at 14%")).toBeVisible();
  await getButton(page, "See sensor").click();

  await expect(getVisibleText(page, "Replace the battery soon.")).toBeVisible();
});
