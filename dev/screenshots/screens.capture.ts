import type { Locator, Page } from "@playwright/test";
import { MINUTE_MS, SECOND_MS } from "@sillwatch/contract";
import { createHome, expect, test } from "../../test/harness/browser";
import { getImagePath } from "./image-path";
import { savePhoneStrip } from "./phone-strip";
import { jumpToHour, simulateRoutine } from "./sample-days";

const TODAY_INDEX = 14;

/** Keeps the header and the tab bar clear of the frame's corners. */
const SAFE_AREA_INSETS = { top: 21, bottom: 14 };

test.use({ deviceScaleFactor: 1.5 });

test("screens.png", async ({ page, context, server, openApp }) => {
  const {
    home,
    owner,
    sensor: frontDoor,
  } = await createHome(server, {
    name: "Maple Street",
    memberCount: 1,
    isEmailVerified: true,
    sensor: { name: "Front door", entryDoor: true },
  });
  const balconyWindow = await home.addSensor({ name: "Balcony window" });
  const kitchenDoor = await home.addSensor({
    name: "Kitchen door",
    watchOver: true,
    watchOverHours: 12,
  });

  await simulateRoutine(server, kitchenDoor, 0, { fromHour: 11 });
  for (let dayIndex = 1; dayIndex < TODAY_INDEX; dayIndex += 1) {
    await simulateRoutine(server, kitchenDoor, dayIndex);
  }
  await simulateRoutine(server, kitchenDoor, TODAY_INDEX, { toHour: 14 });
  await jumpToHour(server, TODAY_INDEX, 14);
  await frontDoor.reportBattery(97);
  await kitchenDoor.reportBattery(67);
  await frontDoor.open();
  await frontDoor.close();
  await server.advanceTime(2 * MINUTE_MS);
  await home.arm();
  await server.advanceTime(6 * MINUTE_MS);
  await balconyWindow.reportBattery(13);
  await server.advanceTime(4 * MINUTE_MS);
  server.weather.issueWarning({ expires: "2026-03-16T21:00:00+09:00" });
  server.weather.notifyWatchers();
  await server.advanceTime(MINUTE_MS);

  const session = await context.newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });
  await openApp(owner, { path: `homes/${home.id}` });
  const dashboard = await captureScreen(page, page.getByText("Heavy rain warning"));
  await page.getByRole("tab", { name: "History" }).click();
  const history = await captureScreen(page, page.getByRole("heading", { name: "Today" }));
  await page.goto(`/app/homes/${home.id}/sensors/${kitchenDoor.id}/watch-over`);
  const watchOver = await captureScreen(page, page.getByText("Show as text"));

  await balconyWindow.shake();
  await server.advanceTime(4 * SECOND_MS);
  await balconyWindow.strike();
  await server.advanceTime(18 * SECOND_MS);
  await server.waitForJobs();
  const [impact] = await home.getEvents("impact");
  await page.emulateMedia({ colorScheme: "dark" });
  await page.goto(`/app/alerts/${impact?.id}`);
  const alert = await captureScreen(page, page.getByText("In this alarm"));

  await savePhoneStrip(page, [dashboard, alert, history, watchOver], getImagePath("screens.png"));
});

async function captureScreen(page: Page, loadedContent: Locator): Promise<Buffer> {
  await expect(loadedContent.first()).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Loading" }).first()).not.toBeInViewport();
  return page.screenshot();
}
