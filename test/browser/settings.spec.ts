import { createHome, expect, expectAccessible, test } from "../harness/browser";
import { confirmSheet, getButton, getField, getScreenTitle } from "./helpers";

async function openOwnerSettings(server, openApp) {
  const fixture = await createHome(server);
  await openApp(fixture.owner, { path: `homes/${fixture.homeId}/settings` });
  return fixture;
}

async function selectDuration(page, settingName, optionName) {
  await page.getByRole("button", { name: settingName }).click();
  await expectAccessible(page);
  await page.getByRole("radio", { name: optionName, exact: true }).click();
}

test("the owner sets the siren duration and both delays", async ({ page, server, openApp }) => {
  const { home } = await openOwnerSettings(server, openApp);

  await selectDuration(page, "Siren duration", "300 s");
  await selectDuration(page, "Exit delay", "0 s");
  await selectDuration(page, "Entry delay", "45 s");

  await expect
    .poll(() => home.getDashboard())
    .toMatchObject({ home: { sirenSeconds: 300, exitDelaySeconds: 0, entryDelaySeconds: 45 } });
  await expect(page.getByText("300 s")).toBeVisible();
  await expectAccessible(page);
});

test("the owner switches voice warnings off", async ({ page, server, openApp }) => {
  const { home } = await openOwnerSettings(server, openApp);
  const voiceSwitch = page.getByRole("switch", { name: "Voice warnings" });
  await expect(voiceSwitch).toBeChecked();

  await voiceSwitch.click();

  await expect(voiceSwitch).not.toBeChecked();
  expect((await home.getDashboard()).home.voiceWarnings).toBe(false);
});

test("a change without a connection says so and is not applied", async ({
  page,
  context,
  server,
  openApp,
}) => {
  await openOwnerSettings(server, openApp);
  await expect(page.getByText("120 s")).toBeVisible();
  await context.setOffline(true);

  await selectDuration(page, "Siren duration", "300 s");

  await expect(page.getByText("No connection")).toBeVisible();
  await expect(page.getByText("120 s")).toBeVisible();
});

test("the owner renames the home", async ({ page, server, openApp }) => {
  await openOwnerSettings(server, openApp);
  await getButton(page, "Rename home Apartment").click();
  await getField(page, "Home name").fill("Shop");
  await expectAccessible(page);

  await confirmSheet(page, "Save");

  await expect(getButton(page, "Rename home Shop")).toBeVisible();
});

test("removing the gateway keeps the sensors", async ({ page, server, openApp }) => {
  const { home } = await openOwnerSettings(server, openApp);
  await getButton(page, "Remove").click();
  await expectAccessible(page);

  await confirmSheet(page, "Remove gateway");

  await expect(getButton(page, "Add gateway")).toBeVisible();
  expect(await home.getDashboard()).toMatchObject({
    gateway: null,
    sensors: [{ name: "Kitchen window" }],
  });
});

test("replacing the gateway continues at Add gateway", async ({ page, server, openApp }) => {
  const { home } = await openOwnerSettings(server, openApp);
  await getButton(page, "Replace").click();
  await expectAccessible(page);

  await confirmSheet(page, "Remove and continue");

  await expect(getScreenTitle(page, "Add gateway")).toBeVisible();
  await expect(getField(page, "Serial")).toBeEmpty();
  expect((await home.getDashboard()).gateway).toBeNull();
});

test("deleting the home states what is lost", async ({ page, server, openApp }) => {
  const { owner } = await openOwnerSettings(server, openApp);
  await getButton(page, "Delete home").click();
  await expect(page.getByRole("dialog", { name: "Delete this home?" })).toContainText("history");
  await expectAccessible(page);

  await confirmSheet(page, "Delete home");

  await expect(page.getByText("Add a home or accept an invitation")).toBeVisible();
  expect((await owner.call("GET /homes")).homes).toEqual([]);
});

test("each link opens its screen", async ({ page, server, openApp }) => {
  await openOwnerSettings(server, openApp);

  for (const name of [
    "Notifications",
    "Account",
    "Place and time zone",
    "Walk test",
    "Entry records",
  ]) {
    await page.getByRole("button", { name }).click();
    await expect(getScreenTitle(page, name)).toBeVisible();
    await getButton(page, "Back").click();
  }
});

test("a member reads the settings but has no control over the home", async ({
  page,
  server,
  openApp,
}) => {
  const { homeId, members } = await createHome(server, { memberCount: 1 });

  await openApp(members[0], { path: `homes/${homeId}/settings` });

  await expect(page.getByText("120 s")).toBeVisible();
  await expect(page.getByRole("main").getByRole("button")).toHaveText([/Notifications/, /Account/]);
  await expect(page.getByRole("slider").or(page.getByRole("switch"))).toHaveCount(0);
  await expectAccessible(page);
});

test("closing a sheet with typed text asks first, in the same sheet", async ({
  page,
  server,
  openApp,
}) => {
  await openOwnerSettings(server, openApp);
  await getButton(page, /^Rename home/).click();
  await getField(page, "Home name").fill("New flat");

  await getButton(page, "Close").click();
  await expect(page.getByRole("dialog")).toHaveAccessibleName("Discard what you typed?");
  await getButton(page, "Keep editing").click();

  await expect(getField(page, "Home name")).toHaveValue("New flat");
});
