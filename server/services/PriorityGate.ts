import { setTimeout as delay } from "node:timers/promises";

/** How long each step of a kind of work waits at most, so that it slows down but never stops. */
export const MAX_WAIT_MS = { appRead: 25, weather: 50, mail: 1_000 };

const CHECK_INTERVAL_MS = 5;

/**
 * Gives alarms the main thread. An alarm takes several turns of the event loop, and without this,
 * each turn could also run a mail or a chunk of an export.
 */
export class PriorityGate {
  #urgentWorkCount = 0;

  /** `work` may wait for the database, but not for an adapter, which can hang. */
  async runUrgentWork<Result>(work: () => Promise<Result>): Promise<Result> {
    this.#urgentWorkCount += 1;
    try {
      return await work();
    } finally {
      this.#urgentWorkCount -= 1;
    }
  }

  async yieldToUrgentWork(kind: keyof typeof MAX_WAIT_MS): Promise<void> {
    const deadline = performance.now() + MAX_WAIT_MS[kind];
    while (this.#urgentWorkCount > 0 && performance.now() < deadline)
      await delay(CHECK_INTERVAL_MS);
  }
}
