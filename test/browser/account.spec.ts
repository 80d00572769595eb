import {
  createHome,
  expect,
  expectAccessible,
  getPushBanner,
  signIn,
  signUp,
  TEST_PASSWORD,
  test,
} from "../harness/browser";
import {
  confirmSheet,
  getButton,
  getField,
  getScreenTitle,
  submitSignIn,
  waitForCachedText,
} from "./helpers";

test("Account shows the app's version and credits the place names", async ({
  page,
  server,
  openApp,
}) => {
  await openApp(await signUp(server), { path: "account" });

  await expect(page.getByText(/^Sillwatch \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(page.getByText(/GeoNames, licensed under CC BY 4\.0/)).toBeVisible();
  await expectAccessible(page);
});

test("the display name can be changed", async ({ page, server, openApp }) => {
  await openApp(await signUp(server), { path: "account" });
  await getButton(page, "Change display name").click();
  await getField(page, "Display name").fill(" 店長 ");
  await expectAccessible(page);

  await confirmSheet(page, "Save");

  await expect(page.getByRole("heading", { name: "店長" })).toBeVisible();
});

test("changing the password needs the current one", async ({ page, server, openApp }) => {
  const user = await signUp(server);
  await openApp(user, { path: "account" });
  await getButton(page, "Change password").click();
  await getField(page, "Current password").fill("wrong-password");
  await getField(page, "New password").fill("another-password");
  await getButton(page, "Save password").click();
  await expect(page.getByRole("alert")).toHaveText("That isn't your current password.");
  await expectAccessible(page);

  await getField(page, "Current password").fill(TEST_PASSWORD);
  await getButton(page, "Save password").click();

  await expect(getScreenTitle(page, "Account")).toBeVisible();
  expect((await signIn(server, user.email, "another-password")).id).toBe(user.id);
});

test("the dark theme survives a restart", async ({ page, server, openApp }) => {
  await openApp(await signUp(server), { path: "account" });

  await page.getByRole("radio", { name: "Dark" }).click();
  await waitForCachedText(page, "dark");
  await page.reload();

  await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(16, 19, 22)");
});

test("the language applies to the app and to the user's alerts", async ({
  page,
  server,
  openApp,
}) => {
  const user = await signUp(server);
  await openApp(user, { path: "account" });

  await page.getByRole("radio", { name: "日本語" }).click();

  await expect(getScreenTitle(page, "アカウント")).toBeVisible();
  await expect.poll(() => user.call("GET /me")).toMatchObject({ language: "ja" });
});

test("Alerts after sign-out: the next user gets no push or home of the first", async ({
  page,
  server,
  openApp,
}) => {
  const firstUser = await signUp(server, { hasPushToken: false });
  const apartment = await createHome(server, { owner: firstUser });
  const shop = await createHome(server, { name: "Shop" });
  await apartment.home.arm();
  await shop.home.arm();
  await openApp(await signIn(server, firstUser.email), { showPushes: true });
  await waitForCachedText(page, "Apartment");

  await getButton(page, "Account").click();
  await getButton(page, "Sign out").click();
  await expectAccessible(page);
  await confirmSheet(page, "Sign out");
  const tokenRegistration = page.waitForResponse("**/push-tokens");
  await submitSignIn(page, shop.owner.email);
  await tokenRegistration;
  await shop.sensor.strike();
  await apartment.sensor.strike();
  await server.waitForJobs();

  await expect(getPushBanner(page)).toContainText("Shop");
  const firstUserPushes = server.push.sent.filter(({ userIds }) => userIds.includes(firstUser.id));
  expect(firstUserPushes.flatMap(({ tokens }) => tokens)).toEqual([]);
  await expect(page.getByText("Apartment")).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Apartment");
});

test("Sign out everywhere ends the other sessions too", async ({ page, server, openApp }) => {
  const otherSession = await signUp(server);
  await openApp(await signIn(server, otherSession.email), { path: "account" });
  await getButton(page, "Sign out everywhere").click();
  await expectAccessible(page);

  await confirmSheet(page, "Sign out everywhere");

  await expect(getButton(page, "Sign in")).toBeVisible();
  expect((await otherSession.request("GET /me")).status).toBe(401);
});

test("a user who owns no home deletes the account", async ({ page, server, openApp }) => {
  const user = await signUp(server);
  await openApp(user, { path: "account" });
  await getButton(page, "Delete account").click();
  await expectAccessible(page);

  await confirmSheet(page, "Delete account");

  await submitSignIn(page, user.email);
  await expect(page.getByRole("alert")).toHaveText(/^Wrong e-mail or password/);
});

test("an owner is led to the home that blocks deleting the account", async ({
  page,
  server,
  openApp,
}) => {
  const { owner } = await createHome(server);
  await openApp(owner, { path: "account" });
  await getButton(page, "Delete account").click();
  await expect(page.getByRole("dialog", { name: "Delete your homes first" })).toBeVisible();
  await expectAccessible(page);

  await confirmSheet(page, "Apartment");

  await expect(getButton(page, "Delete home")).toBeVisible();
});

test("with reduced motion, Escape still closes a sheet", async ({ page, server, openApp }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openApp(await signUp(server), { path: "account" });
  await getButton(page, "Sign out").click();
  await expect(page.getByRole("dialog", { name: "Sign out?" })).toBeVisible();

  await page.keyboard.press("Escape");

  await expect(page.getByText("Sign out?")).toBeHidden();
});
