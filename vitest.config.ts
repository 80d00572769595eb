import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

/** Each worker runs up to two servers, and PostgreSQL allows 100 connections by default. */
const MAX_WORKERS = 3;

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("mobile", import.meta.url)) } },
  test: {
    maxWorkers: Math.min(MAX_WORKERS, availableParallelism()),
    projects: [
      {
        extends: true,
        test: { name: "unit", include: ["**/__tests__/**/*.test.{ts,tsx}"], testTimeout: 30_000 },
      },
      {
        extends: true,
        test: {
          name: "integration",
          include: ["test/**/*.test.ts"],
          // A worker loads the server's modules once, and reuses its database.
          isolate: false,
          globalSetup: ["test/harness/global-setup.ts", "test/harness/process/build-setup.ts"],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
