import { execFile } from "node:child_process";
import { rm } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import type { TestProject } from "vitest/node";
import { getServerPath } from "./ServerProcess";

/** Builds the server for this run, and leaves the output of `npm run build` untouched. */
export default async function buildServer(project: TestProject): Promise<() => Promise<void>> {
  const outputDirectory = getServerPath(`dist/test-${process.pid}`);
  const args = ["--import", "tsx", getServerPath("build/bundle.ts"), outputDirectory];
  await promisify(execFile)(process.execPath, args);
  project.provide("serverBundlePath", join(outputDirectory, "main.js"));
  return () => rm(outputDirectory, { recursive: true, force: true });
}
