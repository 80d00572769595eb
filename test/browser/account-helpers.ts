import type { Locator, Page } from "@playwright/test";
import { expect, readLatestMail, TEST_PASSWORD, type TestServer } from "../harness/browser";
import { getButton } from "./home-helpers";

export { getButton };

export function getField(page: Page, name: string): Locator {
  return page.getByRole("textbox", { name, exact: true });
}

export function getScreenTitle(page: Page, name: string): Locator {
  return page.getByRole("heading", { name, exact: true, level: 1 });
}

export async function confirmSheet(page: Page, buttonName: string): Promise<void> {
  await page.getByRole("dialog").getByRole("button", { name: buttonName, exact: true }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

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

export async function readMailedLink(server: TestServer, email: string): Promise<string> {
  return (await readLatestMail(server, email)).links[0];
}
