import { defineConfig } from "@playwright/test";
import testConfig from "../../playwright.config";

export default defineConfig(testConfig, {
  testDir: ".",
  testMatch: "*.capture.ts",
  globalSetup: ["../../test/harness/global-setup.ts", "../../test/harness/browser/global-setup.ts"],
  outputDir: "../../test-results",
  timeout: 120_000,
  use: { contextOptions: { reducedMotion: "reduce" } },
});
