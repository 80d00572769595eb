import { type ChildProcess, spawn } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

/** Keeps the Expo CLI from calling Expo's services, prompting or editing the project. */
const EXPO_ENV = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
};

/** Runs the Expo CLI in `projectDirectory`, by default the dev project, with its output piped. */
export function spawnExpo(
  args: string[],
  env: NodeJS.ProcessEnv = {},
  projectDirectory: string = fileURLToPath(new URL(".", import.meta.url)),
): ChildProcess {
  const cliPath = createRequire(import.meta.url).resolve("expo/bin/cli");
  return spawn(process.execPath, [cliPath, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, NODE_ENV: undefined, ...EXPO_ENV, ...env },
    stdio: ["ignore", "pipe", "pipe"],
  });
}
