import { spawn } from "node:child_process";
import { once } from "node:events";
import getPort from "get-port";
import { expect, onTestFinished, test } from "vitest";
import { getDatabaseUrl } from "../../dev/database";
import { waitUntil } from "../harness";
import { createDatabaseName } from "../harness/databases";

const START_TIMEOUT_MS = 90_000;

/** Runs `npm run dev` in a process group of its own, as a terminal does. */
function spawnDevCommand(databaseUrl: string) {
  const child = spawn("npm", ["run", "--silent", "dev"], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    stdio: ["ignore", "pipe", "pipe"],
    detached: true,
  });
  const output = { stdout: "", stderr: "" };
  child.stdout.on("data", (chunk) => {
    output.stdout += chunk;
  });
  child.stderr.on("data", (chunk) => {
    output.stderr += chunk;
  });

  /** Returns whether any process of the group received `signal`. */
  function signalGroup(signal: NodeJS.Signals | 0) {
    try {
      return process.kill(-Number(child.pid), signal);
    } catch {
      return false;
    }
  }
  onTestFinished(() => void signalGroup("SIGKILL"));
  return { output, signalGroup, closed: once(child, "close") };
}

test("npm run dev serves what it prints, and Ctrl-C stops all of it", {
  timeout: 2 * START_TIMEOUT_MS,
}, async () => {
  const { output, signalGroup, closed } = spawnDevCommand(getDatabaseUrl(createDatabaseName()));
  await waitUntil(
    () => output.stdout.includes("owner@example.com"),
    "the test logins",
    START_TIMEOUT_MS,
  );
  const readUrl = (label: string) => String(output.stdout.match(`${label} +(http\\S+)`)?.[1]);

  expect(await (await fetch(readUrl("App"))).text()).toContain("<title>Sillwatch</title>");
  expect(await (await fetch(readUrl("Workbench"))).text()).toContain("Sillwatch workbench");
  expect((await fetch(`${readUrl("Server")}/homes`)).status).toBe(401);

  signalGroup("SIGINT");
  await closed;
  await expect.poll(() => signalGroup(0), { timeout: 10_000 }).toBe(false);
});

test("npm run dev says what to set when PostgreSQL is unreachable", async () => {
  const { output, closed } = spawnDevCommand(`postgres://127.0.0.1:${await getPort()}/absent`);

  expect(await closed).toEqual([1, null]);
  expect(output.stderr.trim().split("\n")).toEqual([
    expect.stringContaining("ECONNREFUSED"),
    expect.stringContaining("set DATABASE_URL"),
  ]);
});
