import type { Page } from "@playwright/test";
import { createHome, expect, expectAccessible, type TestServer, test } from "../harness/browser";
import { findLayoutFaults, setFontScale } from "../harness/browser/layout";
import { createAlarm, getButton, getVisibleText } from "./helpers";

const LONGEST_HOME_NAME = "The summer house at the end of Lake Road";
const LONGEST_SENSOR_NAME = "Wide wooden main entrance door";

const SIGNED_OUT_PATHS = ["sign-in", "sign-up", "magic", "invite?code=ABCD2345"];

const SIGNED_IN_PATHS = {
  account: ["", "account", "account/password", "verify", "invite", "create-home"],
  tab: [":home", ":home/history", ":home/members", ":home/settings"],
  settings: [":home/notifications", ":home/location", ":home/entry-records", ":home/weather"],
  sensor: [":home/add-sensor", ":home/walk-test", ":home/:sensor", ":home/:sensor/watch-over"],
};

test.use({ viewport: { width: 320, height: 640 }, colorScheme: "dark" });
test.beforeEach(({ page }) => setFontScale(page, 2));

function createLongNamedHome(server: TestServer, sensorOptions = {}) {
  server.weather.issueWarning();
  return createHome(server, {
    name: LONGEST_HOME_NAME,
    memberCount: 1,
    sensor: { name: LONGEST_SENSOR_NAME, ...sensorOptions },
  });
}

async function expectReadableScreen(page: Page) {
  await expect(page.getByRole("heading", { level: 1 }).last()).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
  await expect.poll(() => findLayoutFaults(page)).toEqual([]);
  await expectAccessible(page);
}

async function expectReadableScreens(page: Page, paths: string[]) {
  for (const path of paths) {
    await test.step(`/app/${path}`, async () => {
      await page.goto(`/app/${path}`);
      await expectReadableScreen(page);
    });
  }
}

test("text follows the browser's font size", async ({ page, openApp }) => {
  await openApp(null);
  await expect(page.getByText("Forgot password?")).toHaveCSS("font-size", "28px");
});

test("the layout check reports each kind of fault", async ({ page }) => {
  await page.setContent(`
    <p style="width: 40px; overflow: hidden">Clipped</p>
    <p style="width: 40px; overflow-wrap: anywhere">Split</p>
    <p><b style="position: absolute">Front</b>Back</p>
    <p role="button" style="line-height: 40px">Small</p>`);
  expect(await findLayoutFaults(page)).toEqual([
    "clipped: Clipped",
    "split word: Split",
    "overlap: Back and Front",
    "small target: Small",
  ]);
});

test.describe("in dark, at 320 wide with text at 200%", () => {
  test("the signed-out screens are readable", async ({ page, openApp }) => {
    await openApp(null);
    await expectReadableScreens(page, SIGNED_OUT_PATHS);
  });

  for (const [group, patterns] of Object.entries(SIGNED_IN_PATHS)) {
    test(`the ${group} screens are readable`, async ({ page, server, openApp }) => {
      const { owner, homeId, sensor } = await createLongNamedHome(server, { watchOver: true });
      await sensor.open();
      await openApp(owner);
      const paths = patterns.map((pattern) =>
        pattern.replace(":home", `homes/${homeId}`).replace(":sensor", `sensors/${sensor.id}`),
      );
      await expectReadableScreens(page, paths);
    });
  }

  test("a home without a gateway is readable", async ({ page, server, openApp }) => {
    const { owner, homeId } = await createLongNamedHome(server);
    await owner.call("DELETE /homes/:homeId/gateway", { homeId });
    await openApp(owner);
    await expectReadableScreens(page, [`homes/${homeId}`, `homes/${homeId}/add-gateway`]);
  });

  test("the entry delay keeps Disarm in view", async ({ page, server, openApp }) => {
    const { owner, home, sensor } = await createLongNamedHome(server, { entryDoor: true });
    await home.arm();
    await server.advanceTime(61_000);
    await sensor.open();
    await openApp(owner, { path: `homes/${home.id}/sensors/${sensor.id}` });

    await expect(getButton(page, "Disarm")).toBeInViewport({ ratio: 1 });
    await expect(getVisibleText(page, "Battery")).toBeInViewport();
    await expectReadableScreen(page);
  });

  test("an alarm keeps Silence alarm in view", async ({ page, server, openApp }) => {
    const { owner, alertId } = await createAlarm(server, { name: LONGEST_HOME_NAME });
    await openApp(owner, { path: `alerts/${alertId}` });

    await expect(getButton(page, "Silence alarm")).toBeInViewport({ ratio: 1 });
    await expectReadableScreen(page);
  });

  test("a sheet is readable", async ({ page, server, openApp }) => {
    const { owner, homeId } = await createLongNamedHome(server);
    await openApp(owner, { path: `homes/${homeId}/settings` });
    await getButton(page, "Delete home").click();

    await expect(page.getByRole("dialog")).toBeVisible();
    await expectReadableScreen(page);
  });
});
