import type { Page } from "@playwright/test";

export const OFFLINE_BAR = /^Offline — last updated \d\d:\d\d$/;

export async function waitForCachedText(page: Page, text: string) {
  await page.waitForFunction((text) => JSON.stringify(localStorage).includes(text), text);
}
