import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { pathToFileURL } from "node:url";
import { inject, onTestFinished } from "vitest";
import {
  getInheritedEnvironment,
  getServerPath,
  WORKING_DIRECTORY,
} from "../harness/process/ServerProcess";

const TSX_URL = pathToFileURL(createRequire(import.meta.url).resolve("tsx")).href;

type ScriptOptions = { args?: string[]; env?: Record<string, string>; cwd?: string };

/** Runs the entry at `path`, which is relative to server/, until it exits. */
export function runScript(path: string, options: ScriptOptions = {}) {
  return runNode(["--import", TSX_URL, getServerPath(path)], options);
}

/** Runs the built server until it exits, which it does when it cannot start. */
export function runBuiltServer(options: ScriptOptions = {}) {
  return runNode([inject("serverBundlePath")], options);
}

async function runNode(entryArguments: string[], options: ScriptOptions) {
  const { args = [], env, cwd = WORKING_DIRECTORY } = options;
  const child = spawn(process.execPath, [...entryArguments, ...args], {
    cwd,
    env: { ...getInheritedEnvironment(), ...env },
  });
  onTestFinished(() => {
    child.kill("SIGKILL");
  });
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, "close"),
  ]);
  return { exitCode, stdout, stderr };
}

export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), "sillwatch-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}
