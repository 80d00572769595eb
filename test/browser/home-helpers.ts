import type { Page } from "@playwright/test";
import type { TestServer } from "../harness/browser";

export const OFFLINE_BAR = /^Offline — last updated \d\d:\d\d$/;

export const getArmToggle = (page: Page) => page.getByRole("switch", { name: "Arm", exact: true });

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

/** Ignores the screens that stay mounted beneath the focused one. */
export const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const getPushTypes = (server: TestServer, userId: string) =>
  server.push.getPayloadsFor(userId).map(({ type }) => type);

export async function waitForCachedText(page: Page, text: string) {
  await page.waitForFunction((text) => JSON.stringify(localStorage).includes(text), text);
}

/** Advances the server's clock and the page's, which `page.clock.install()` must have replaced. */
export async function advanceClocks(page: Page, server: TestServer, durationMs: number) {
  await page.clock.fastForward(durationMs);
  await server.advanceTime(durationMs);
}
