import { performance } from "node:perf_hooks";
import { setTimeout as delay } from "node:timers/promises";

/** Long enough for one alarm to be committed and pushed. */
const MAX_WAIT_MS = 25;

/** The event loop utilization from which other work would slow the alarms down. */
const BUSY_UTILIZATION = 0.7;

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

  /** Waits while urgent work runs: up to MAX_WAIT_MS, or `maxBusyWaitMs` while the thread is busy. */
  async yieldToUrgentWork(maxBusyWaitMs: number = MAX_WAIT_MS): Promise<void> {
    const startedAt = performance.now();
    const initialUsage = performance.eventLoopUtilization();
    while (this.#urgentWorkCount > 0) {
      await delay(CHECK_INTERVAL_MS);
      const isBusy = performance.eventLoopUtilization(initialUsage).utilization >= BUSY_UTILIZATION;
      if (performance.now() - startedAt >= (isBusy ? maxBusyWaitMs : MAX_WAIT_MS)) return;
    }
  }
}
