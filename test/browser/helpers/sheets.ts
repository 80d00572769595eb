import type { Page } from "@playwright/test";
import { expect } from "../../harness/browser";
import { getButton } from "./locators";

export async function confirmSheet(page: Page, buttonName: string): Promise<void> {
  await getButton(page.getByRole("dialog"), buttonName).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

export async function selectFilter(page: Page, filterName: string, optionName: string) {
  await page.getByRole("button", { name: `${filterName}:` }).click();
  await page.getByRole("radio", { name: new RegExp(`^${optionName}`) }).click();
}
