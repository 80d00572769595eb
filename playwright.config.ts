import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./test/harness/browser/chromium";

export default defineConfig({
  testDir: "test",
  testMatch: "**/*.spec.ts",
  globalSetup: ["./test/harness/global-setup.ts", "./test/harness/browser/global-setup.ts"],
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "Asia/Tokyo",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});
