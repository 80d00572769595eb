import type { Locator, Page } from "@playwright/test";
import {
  createHome,
  expect,
  type HomeFixture,
  signUp,
  TEST_PASSWORD,
  test,
} from "../harness/browser";
import { createAlarm, getArmToggle, getButton, getField, getScreenTitle } from "./helpers";

/** More than any of these screens has controls. */
const TAB_PRESS_COUNT = 30;

/** Presses Tab through the page, and describes each distinct element that takes the focus. */
async function listTabStops(page: Page) {
  const stops = new Map();
  for (let count = 0; count < TAB_PRESS_COUNT; count += 1) {
    await page.keyboard.press("Tab");
    const [stop] = await page.locator(":focus").evaluateAll((elements) =>
      elements.map((element) => ({
        role: element.role,
        name: element.ariaLabel ?? element.textContent,
        hasFocusRing: getComputedStyle(element).outlineStyle !== "none",
        isHidden: element.closest("[aria-hidden=true]") !== null,
        isInSheet: element.closest("[role=dialog]") !== null,
      })),
    );
    if (stop) stops.set(JSON.stringify(stop), stop);
  }
  return [...stops.values()];
}

async function tabTo(page: Page, control: Locator) {
  await expect(control).toBeVisible();
  for (let count = 0; count < TAB_PRESS_COUNT; count += 1) {
    await page.keyboard.press("Tab");
    if (await control.evaluate((element) => element.matches(":focus"))) break;
  }
  await expect(control).toBeFocused();
}

test("a user signs in without a pointer", async ({ page, server, openApp }) => {
  const { email } = await signUp(server);
  await openApp(null);

  await tabTo(page, getField(page, "E-mail"));
  await page.keyboard.type(email);
  await page.keyboard.press("Tab");
  await page.keyboard.type(TEST_PASSWORD);
  await page.keyboard.press("Enter");

  await expect(getScreenTitle(page, "Your homes")).toBeVisible();
});

test("Enter silences an alarm", async ({ page, server, openApp }) => {
  const { owner, gateway, alertId } = await createAlarm(server);
  await openApp(owner, { path: `alerts/${alertId}` });

  await tabTo(page, getButton(page, "Silence alarm"));
  await page.keyboard.press("Enter");

  await expect.poll(() => gateway.isSirenSounding).toBe(false);
});

test.describe("from the dashboard", () => {
  let fixture: HomeFixture;

  test.beforeEach(async ({ page, server, openApp }) => {
    fixture = await createHome(server, { isEmailVerified: true });
    await openApp(fixture.owner, { path: `homes/${fixture.homeId}` });
    await expect(getArmToggle(page)).toBeVisible();
  });

  test("Tab follows the reading order", async ({ page }) => {
    const names = (await listTabStops(page)).filter(({ role }) => role).map(({ name }) => name);
    expect(names.join("|")).toMatch(
      /\|Arm\|Kitchen window.*Add sensor.*\|Home\|History\|Members\|Settings$/,
    );
  });

  test("every focused control shows a ring", async ({ page }) => {
    const stops = await listTabStops(page);
    expect(stops.filter(({ hasFocusRing }) => !hasFocusRing)).toEqual([]);
  });

  test("Space arms the home", async ({ page }) => {
    await tabTo(page, getArmToggle(page));
    await page.keyboard.press("Space");
    await expect.poll(() => fixture.gateway.isArmed).toBe(true);
  });

  test("Tab skips the screen of an inactive tab", async ({ page }) => {
    await page.getByRole("tab", { name: "History" }).press("Enter");
    await expect(getScreenTitle(page, "History")).toBeVisible();

    expect((await listTabStops(page)).filter(({ isHidden }) => isHidden)).toEqual([]);
  });

  test("Tab skips the screens beneath a pushed one", async ({ page }) => {
    await getButton(page, /^Kitchen window/).press("Enter");
    await expect(getScreenTitle(page, "Kitchen window")).toBeVisible();

    expect((await listTabStops(page)).filter(({ isHidden }) => isHidden)).toEqual([]);
  });

  test("Enter raises the sensitivity", async ({ page }) => {
    await getButton(page, /^Kitchen window/).press("Enter");
    await tabTo(page, getButton(page, "Raise sensitivity"));
    await page.keyboard.press("Enter");

    await expect
      .poll(() => fixture.home.getSensor(fixture.sensor.id))
      .toMatchObject({ sensitivity: 4 });
  });

  test("an alarm appears in a live region", async ({ page }) => {
    await fixture.home.arm();
    await fixture.sensor.strike();

    await expect(page.getByRole("alert")).toContainText(/Alarm sounding.*Apartment/);
  });

  test.describe("with a sheet open", () => {
    test.beforeEach(async ({ page }) => {
      await getButton(page, /^Kitchen window/).press("Enter");
      await getButton(page, "Remove").press("Enter");
      await expect(page.getByRole("dialog")).toBeVisible();
    });

    test("Tab stays in the sheet", async ({ page }) => {
      expect((await listTabStops(page)).filter(({ isInSheet }) => !isInSheet)).toEqual([]);
    });

    test("Escape closes it and restores the focus", async ({ page }) => {
      await page.keyboard.press("Escape");

      await expect(page.getByRole("dialog")).toBeHidden();
      await expect(getButton(page, "Remove")).toBeFocused();
    });
  });
});
