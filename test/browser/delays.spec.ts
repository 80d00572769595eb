import { SECOND_MS } from "@sillwatch/contract";
import { createHome, expect, expectAccessible, test } from "../harness/browser";
import { advanceClocks, getArmToggle, getButton, getVisibleText } from "./helpers";

const ENTRY_DOOR = { name: "Front door", entryDoor: true };

async function createArmedHome(server) {
  const fixture = await createHome(server, { sensor: ENTRY_DOOR });
  await fixture.home.updateSettings({ exitDelaySeconds: 0, entryDelaySeconds: 60 });
  await fixture.home.arm();
  return fixture;
}

test("the dashboard counts the exit delay down", async ({ page, server, openApp }) => {
  const { homeId, owner } = await createHome(server, { sensor: ENTRY_DOOR });
  await page.clock.install();
  await openApp(owner, { path: `homes/${homeId}` });

  await getArmToggle(page).click();
  await expect(page.getByRole("timer")).toHaveText(/Leave within0:5\d/);
  await expectAccessible(page);

  await advanceClocks(page, server, 60 * SECOND_MS);
  await expect(page.getByRole("timer")).toBeHidden();
  await expect(getVisibleText(page, "Armed")).toBeVisible();
});

test("a disarm during the entry delay prevents the alarm", async ({ page, server, openApp }) => {
  const { home, owner, sensor } = await createArmedHome(server);
  await openApp(owner, { path: `homes/${home.id}` });

  await sensor.open();
  await expect(page.getByRole("timer").filter({ hasText: "Alarm sounds in" })).toHaveText(
    /0:[45]\d/,
  );
  await getButton(page, "Disarm").click();
  await expect(getVisibleText(page, "Disarmed")).toBeVisible();
  await server.advanceTime(60 * SECOND_MS);

  expect(await home.getEvents("open")).toMatchObject([{ alarm: false }]);
});

test("an entry delay that runs out becomes an alarm", async ({ page, server, openApp }) => {
  const { homeId, owner, sensor } = await createArmedHome(server);
  await openApp(owner, { path: `homes/${homeId}` });
  await sensor.open();
  await expect(page.getByText("Someone is at an entry door")).toBeVisible();

  await server.advanceTime(60 * SECOND_MS);

  await expect(getButton(page, "Silence alarm")).toBeVisible();
});

test("another screen offers Disarm during the entry delay", async ({ page, server, openApp }) => {
  const { owner, gateway, sensor } = await createArmedHome(server);
  await openApp(owner);

  await sensor.open();
  await expect(page.getByRole("alert")).toHaveText(/Entry delay.*Apartment/);
  await expectAccessible(page);
  await getButton(page, "Disarm").click();

  await expect.poll(() => gateway.isArmed).toBe(false);
});
