import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { spawnExpo } from "../expo-cli";

const STATUS_POLL_INTERVAL_MS = 200;

export type MetroOptions = { port: number; serverUrl: string; lan: boolean };

export type Metro = {
  /** Resolves to true once Metro answers, or to false if it exits first. */
  ready: Promise<boolean>;
  /** Resolves to the exit code, which is null after a signal. */
  exited: Promise<number | null>;
  stop(): Promise<void>;
};

export function startMetro({ port, serverUrl, lan }: MetroOptions): Metro {
  const expo = spawnExpo(["start", "--port", String(port), lan ? "--lan" : "--localhost"], {
    EXPO_PUBLIC_SERVER_URL: serverUrl,
  });
  expo.stdout?.pipe(process.stdout);
  expo.stderr?.pipe(process.stderr);
  const exited = once(expo, "exit").then(() => expo.exitCode);

  async function waitUntilReady(): Promise<boolean> {
    while (expo.exitCode === null && expo.signalCode === null) {
      const response = await fetch(`http://localhost:${port}/status`).catch(() => null);
      if (response?.ok) return true;
      await sleep(STATUS_POLL_INTERVAL_MS);
    }
    return false;
  }

  async function stopMetro(): Promise<void> {
    expo.kill();
    await exited;
  }

  return { ready: waitUntilReady(), exited, stop: stopMetro };
}
