import type { Page } from "@playwright/test";
import type { TestServer } from "../../harness/browser";

/** Advances the server's clock and the page's, which `page.clock.install()` must have replaced. */
export async function advanceClocks(page: Page, server: TestServer, durationMs: number) {
  await page.clock.fastForward(durationMs);
  await server.advanceTime(durationMs);
}
