import { createHome, expect, expectAccessible, test } from "../harness/browser";
import { confirmSheet, createAlarm, getButton, getField, getScreenTitle } from "./helpers";

const getAlarmBar = (parent) => getButton(parent, /^Alarm sounding/);

test("the alarm bar shows another home's alarm and opens it", async ({ page, server, openApp }) => {
  const { homeId, owner } = await createHome(server);
  await openApp(owner, { path: `homes/${homeId}` });

  await createAlarm(server, { owner, name: "Shop" });
  const bar = page.getByRole("alert").getByRole("button", { name: "Alarm sounding Shop" });
  await expect(bar).toBeVisible();
  await expectAccessible(page);
  await bar.click();

  await expect(getButton(page, "Silence alarm")).toBeVisible();
  await expect(bar).toBeHidden();
});

test("two homes that alarm at once are silenced one after the other", async ({
  page,
  server,
  openApp,
}) => {
  const apartment = await createAlarm(server);
  const shop = await createAlarm(server, { owner: apartment.owner, name: "Shop" });
  const countSirens = () =>
    [apartment, shop].filter(({ gateway }) => gateway.isSirenSounding).length;
  await openApp(apartment.owner, { path: "account" });

  await expect(getAlarmBar(page)).toContainText("and 1 more home");
  await getAlarmBar(page).click();
  await getButton(page, "Silence alarm").click();
  await expect.poll(countSirens).toBe(1);
  await getAlarmBar(page).click();
  await getButton(page, "Silence alarm").click();

  await expect.poll(countSirens).toBe(0);
  await expect(getAlarmBar(page)).toBeHidden();
});

test("an alarm shows above an open sheet, which keeps its text", async ({
  page,
  server,
  openApp,
}) => {
  const { home, owner, sensor } = await createHome(server);
  await home.arm();
  await openApp(owner, { path: `homes/${home.id}/members` });
  await getButton(page, "Invite by e-mail").click();
  await getField(page, "E-mail").fill("member@exam");

  await sensor.strike();
  await getAlarmBar(page.getByRole("dialog")).click();
  await getButton(page, "Silence alarm").click();
  await getButton(page, "Back").click();

  await expect(getField(page, "E-mail")).toHaveValue("member@exam");
});

test("Open home asks before it discards the form beneath an alert", async ({
  page,
  server,
  openApp,
}) => {
  const { owner } = await createAlarm(server);
  await openApp(owner, { path: "create-home" });
  await getField(page, "Name").fill("Shop");
  await getAlarmBar(page).click();

  await getButton(page, "Open home").click();
  await confirmSheet(page, "Discard");

  await expect(getScreenTitle(page, "Apartment")).toBeVisible();
});
