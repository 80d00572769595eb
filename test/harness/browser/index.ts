import { test as base, expect, type Locator, type Page } from "@playwright/test";
import { ReverseProxy } from "../../../dev/ReverseProxy";
import { OffsetClock, START_TIME, TestServer, type TestServerOptions } from "../backend";
import { createAppOpener, type OpenApp } from "./open-app";

export { expect } from "@playwright/test";
export { buildTapPath } from "../../../dev/stand-ins/push-protocol";
export * from "../backend";
export * from "./accessibility";

type Fixtures = {
  /** Set with `test.use`. */
  serverOptions: TestServerOptions;
  reverseProxy: ReverseProxy;
  /** Its clock runs from START_TIME, and its gateways acknowledge commands by themselves. */
  server: TestServer;
  openApp: OpenApp;
};

/** Each test has a server and database of its own, on one origin with the web app. */
export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
  reverseProxy: async ({}, use) => {
    const proxy = await ReverseProxy.start(String(process.env.WEB_APP));
    await use(proxy);
    await proxy.close();
  },

  baseURL: ({ reverseProxy }, use) => use(reverseProxy.url),

  server: async ({ reverseProxy, serverOptions }, use) => {
    const server = await TestServer.start({
      clock: new OffsetClock(Date.parse(START_TIME) - Date.now()),
      autoStartGateways: true,
      ...serverOptions,
      env: { PUBLIC_URL: reverseProxy.url, ...serverOptions.env },
    });
    reverseProxy.apiUrl = server.url;
    await use(server);
    await server.close();
  },

  openApp: async ({ page, server, reverseProxy }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await use(createAppOpener(page, server, reverseProxy));
    expect(uncaughtErrors, "uncaught errors in the app").toEqual([]);
  },
});

/** Returns the button of the notification banner. A click on it is a tap on the push. */
export function getPushBanner(page: Page): Locator {
  return page.getByRole("region", { name: "Push notification" }).getByRole("button").first();
}
