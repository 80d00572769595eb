import type { Page } from "@playwright/test";
import { expect, TEST_PASSWORD } from "../../harness/browser";
import { getButton, getField, getScreenTitle } from "./locators";

export async function submitSignIn(page: Page, email: string, password = TEST_PASSWORD) {
  await getField(page, "E-mail").fill(email);
  await getField(page, "Password").fill(password);
  await getButton(page, "Sign in").click();
}

/** Opens Sign up from the current screen, and submits it. */
export async function submitSignUp(page: Page, email: string, password = TEST_PASSWORD) {
  await getButton(page, "Sign up").click();
  await expect(getScreenTitle(page, "Sign up")).toBeVisible();
  await getField(page, "E-mail").fill(email);
  await getField(page, "Password").fill(password);
  await getButton(page, "Sign up").click();
}
