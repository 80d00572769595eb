import { MINUTE_MS } from "@sillwatch/contract";
import { expect, expectAccessible, readMailedCode, signIn, signUp, test } from "../harness/browser";
import {
  confirmSheet,
  getButton,
  getField,
  getScreenTitle,
  readMailedLink,
  submitSignIn,
} from "./helpers";

const EMAIL = "owner+home@example.com";

async function requestMagicLink(server) {
  await server.createClient().call("POST /auth/magic", { email: EMAIL });
  return readMailedLink(server, EMAIL);
}

async function signInWithMailedCode(page, server) {
  await getButton(page, "Send me a magic link").click();
  await expect(page.getByRole("heading", { name: "Check your e-mail" })).toBeVisible();
  await getField(page, "Code").fill(await readMailedCode(server, EMAIL));
  await getButton(page, "Sign in").click();
}

test("a mailed code signs a new address in", async ({ page, server, openApp }) => {
  await openApp(null);
  await getField(page, "E-mail").fill(EMAIL);
  await getButton(page, "Send me a magic link").click();
  await expect(getScreenTitle(page, "Magic link")).toBeVisible();
  await expectAccessible(page);

  await signInWithMailedCode(page, server);

  await expect(getScreenTitle(page, "Your homes")).toBeVisible();
});

test("Mail scanner spends the link: opened twice, it still works, once", async ({
  page,
  server,
}) => {
  const link = await requestMagicLink(server);
  await page.goto(link);
  await expect(page.getByRole("heading", { name: "Ready to sign in" })).toBeVisible();
  await expectAccessible(page);
  await page.goto(link);

  await getButton(page, "Sign in").click();

  await expect(getScreenTitle(page, "Your homes")).toBeVisible();
  const code = new URL(link).searchParams.get("code");
  const secondUse = await server.createClient().request("POST /auth/magic", { email: EMAIL, code });
  expect(secondUse.body).toMatchObject({ code: "wrongMailedCode" });
});

test("an expired link is replaced by a new code on the same screen", async ({ page, server }) => {
  await page.goto(await requestMagicLink(server));
  server.clock.advance(11 * MINUTE_MS);
  await getButton(page, "Sign in").click();
  await expect(getField(page, "Code")).toHaveAccessibleDescription(/no longer valid/);

  await getButton(page, "Send a new code").click();
  await expect(page.getByText("A new code is on its way")).toBeVisible();
  await getField(page, "Code").fill(await readMailedCode(server, EMAIL));
  await getButton(page, "Sign in").click();

  await expect(getScreenTitle(page, "Your homes")).toBeVisible();
});

test("a forgotten password is replaced without the old one", async ({ page, server, openApp }) => {
  const user = await signUp(server, { email: EMAIL, isEmailVerified: true });
  await openApp(null);
  await getField(page, "E-mail").fill(EMAIL);
  await getButton(page, "Forgot password?").click();
  await expect(getScreenTitle(page, "Forgot password")).toBeVisible();
  await signInWithMailedCode(page, server);

  await getField(page, "New password").fill("another-password");
  await getButton(page, "Save password").click();

  await expect(getScreenTitle(page, "Your homes")).toBeVisible();
  expect((await signIn(server, EMAIL, "another-password")).id).toBe(user.id);
});

test("the first proof of an address offers a new password, which can be declined", async ({
  page,
  server,
}) => {
  await signUp(server, { email: EMAIL });
  await server.waitForJobs();
  await page.goto(await requestMagicLink(server));

  await getButton(page, "Sign in").click();

  await expect(page.getByText(/we ended its old password/)).toBeVisible();
  await getButton(page, "Not now").click();
  await expect(getScreenTitle(page, "Your homes")).toBeVisible();
});

test("a password reset that waited too long asks for the current password", async ({
  page,
  server,
}) => {
  await signUp(server, { email: EMAIL, isEmailVerified: true });
  await page.goto(await requestMagicLink(server));
  await page.getByRole("switch", { name: "Then set a new password" }).click();
  await getButton(page, "Sign in").click();
  await getField(page, "New password").fill("another-password");
  server.clock.advance(16 * MINUTE_MS);

  await getButton(page, "Save password").click();

  await expect(getField(page, "Current password")).toHaveAccessibleDescription(/sign in again/);
});

test("once the sign-up's code has expired, confirming starts with a new one", async ({
  page,
  server,
  openApp,
}) => {
  const user = await signUp(server);
  server.clock.advance(11 * MINUTE_MS);
  await openApp(user, { path: "account" });
  await page.getByRole("button", { name: "Confirm your e-mail address" }).click();
  await getButton(page, "Send me a code").click();
  await expect(page.getByRole("heading", { name: "Check your e-mail" })).toBeVisible();
  await expectAccessible(page);

  await getField(page, "Code").fill(await readMailedCode(server, user.email));
  await getButton(page, "Confirm address").click();
  await getButton(page, "Done").click();

  await expect(page.getByText("E-mail confirmed")).toBeVisible();
});

test("the confirmation link works after a sign-in", async ({ page, server }) => {
  const user = await signUp(server);
  await page.goto(await readMailedLink(server, user.email));
  await submitSignIn(page, user.email);

  await getButton(page, "Confirm address").click();

  await expect(page.getByRole("heading", { name: "Address confirmed" })).toBeVisible();
  await expectAccessible(page);
});

test("an address that another device confirmed shows as confirmed", async ({
  page,
  server,
  openApp,
}) => {
  const user = await signUp(server);
  const code = await readMailedCode(server, user.email);
  await openApp(user, { path: "verify" });
  await getField(page, "Code").fill(code);
  await user.call("POST /auth/verify", { code });

  await page.keyboard.press("Enter");

  await expect(page.getByRole("heading", { name: "Address confirmed" })).toBeVisible();
});

test("a magic link opened during its own session says so", async ({ page, server, openApp }) => {
  await openApp(await signUp(server, { email: EMAIL }));

  await page.goto(await requestMagicLink(server));

  await expect(page.getByRole("heading", { name: "You're already signed in" })).toBeVisible();
  await getButton(page, "Stay signed in").click();
  await expect(getScreenTitle(page, "Your homes")).toBeVisible();
});

test("another account's magic link works after the sign-out that it offers", async ({
  page,
  server,
  openApp,
}) => {
  await openApp(await signUp(server));
  const link = await requestMagicLink(server);

  await page.goto(link);
  await expect(page.getByText(`This link is for ${EMAIL}.`)).toBeVisible();
  await expectAccessible(page);
  await getButton(page, "Sign out").click();
  await confirmSheet(page, "Sign out");
  await page.goto(link);
  await getButton(page, "Sign in").click();

  await expect(getScreenTitle(page, "Your homes")).toBeVisible();
});
