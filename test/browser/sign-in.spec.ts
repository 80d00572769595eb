import { expect, expectAccessible, signUp, TEST_PASSWORD, test } from "../harness/browser";
import { getButton, getField, getScreenTitle, submitSignIn, submitSignUp } from "./helpers";

test("Acceptance check 1: Empty start", async ({ page, server, openApp }) => {
  const user = await signUp(server);
  await openApp(null);

  await submitSignIn(page, user.email);

  await expect(page.getByText("Add a home or accept an invitation")).toBeVisible();
  await expect(getButton(page, "Create home")).toBeVisible();
  await expect(getButton(page, "Enter invite code")).toBeVisible();
  await expectAccessible(page);
});

test("the return key moves through Sign up and submits it", async ({ page, openApp }) => {
  await openApp(null, { path: "sign-up" });
  await getField(page, "Your name").focus();
  const values = { "Your name": "Owner", "E-mail": "owner@example.com", Password: TEST_PASSWORD };

  for (const [label, value] of Object.entries(values)) {
    await expect(getField(page, label)).toBeFocused();
    await page.keyboard.insertText(value);
    await page.keyboard.press("Enter");
  }

  await getButton(page, "Account").click();
  await expect(page.getByRole("heading", { name: "Owner", exact: true })).toBeVisible();
});

test("an address typed in full-width capitals signs in", async ({ page, server, openApp }) => {
  await signUp(server, { email: "owner@example.com" });
  await openApp(null);

  await submitSignIn(page, " ＯＷＮＥＲ＠Example.com ");

  await expect(getScreenTitle(page, "Your homes")).toBeVisible();
});

test("a wrong password is named at its field, and the typed text stays", async ({
  page,
  server,
  openApp,
}) => {
  const user = await signUp(server);
  await openApp(null);

  await submitSignIn(page, user.email, "wrong-password");

  await expect(getField(page, "Password")).toHaveAccessibleDescription(/^Wrong e-mail or password/);
  await expect(getField(page, "E-mail")).toHaveValue(user.email);
  await expectAccessible(page);
});

test("Sign up refuses a password of 7 characters", async ({ page, openApp }) => {
  await openApp(null);

  await submitSignUp(page, "owner@example.com", "1234567");

  await expect(page.getByRole("alert")).toHaveText(/at least 8 characters/);
  await expectAccessible(page);
});

test("an address that has an account is carried back to Sign in", async ({
  page,
  server,
  openApp,
}) => {
  const user = await signUp(server);
  await openApp(null);
  await submitSignUp(page, user.email);
  await expect(getField(page, "E-mail")).toHaveAccessibleDescription(/already has an account/);

  await getButton(page, "Sign in").click();

  await expect(getButton(page, "Forgot password?")).toBeVisible();
  await expect(getField(page, "E-mail")).toHaveValue(user.email);
});

test("the address is carried from Sign in to Sign up", async ({ page, openApp }) => {
  await openApp(null);
  await getField(page, "E-mail").fill("owner@example.com");

  await getButton(page, "Sign up").click();

  await expect(getField(page, "Password")).toHaveAttribute("autocomplete", "new-password");
  await expect(getField(page, "E-mail")).toHaveValue("owner@example.com");
});

test("signing in without the server says so", async ({ page, server, openApp }) => {
  await openApp(null);
  await server.stop();

  await submitSignIn(page, "owner@example.com");

  await expect(page.getByRole("alert")).toHaveText("No connection");
});
