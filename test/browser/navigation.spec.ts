import { buildTapPath, createHome, expect, TEST_PASSWORD, test } from "../harness/browser";

test("a link that needs a session opens after the sign-in", async ({ page, server, openApp }) => {
  const { owner } = await createHome(server);
  await openApp(null, { path: "verify?code=12345678" });

  await page.getByRole("textbox", { name: "E-mail" }).fill(owner.email);
  await page.getByLabel("Password", { exact: true }).fill(TEST_PASSWORD);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();

  await expect(page).toHaveURL(/\/app\/verify\?code=12345678$/);
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("heading", { name: "Your homes" })).toBeVisible();
});

test("a tap that starts the app opens its alert once", async ({ page, server, openApp }) => {
  const { owner } = await createHome(server);
  const { home, sensor } = await createHome(server, { owner, name: "Shop" });
  await home.arm();
  await sensor.strike();
  await server.waitForJobs();
  const [payload] = server.push.getPayloadsFor(owner.id);
  await openApp(owner);

  await page.goto(buildTapPath(payload));

  await expect(page).toHaveURL(new RegExp(`/app/alerts/${payload.eventId}`));
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("heading", { name: "Your homes" })).toBeVisible();
});

test("a removed member leaves the home's screens and loses its cache", async ({
  page,
  server,
  openApp,
}) => {
  const { homeId, owner, members } = await createHome(server, { memberCount: 1 });
  await openApp(members[0], { path: `homes/${homeId}/history` });
  await expect(page.getByRole("tab", { name: "History", selected: true })).toBeVisible();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("Kitchen window"));

  await owner.call("DELETE /homes/:homeId/members/:userId", { homeId, userId: members[0].id });

  await expect(page.getByText("Add a home or accept an invitation")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(homeId);
});

test("signing out everywhere ends the session in an open app", async ({
  page,
  server,
  openApp,
}) => {
  const { owner } = await createHome(server);
  await openApp(owner);
  await expect(page.getByText("Apartment")).toBeVisible();

  await owner.call("POST /auth/logout-all");

  await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Apartment");
});
