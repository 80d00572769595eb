import { setMaxListeners } from "node:events";
import { setTimeout as delay } from "node:timers/promises";
import { MINUTE_MS, SECOND_MS } from "@sillwatch/contract";
import pTimeout from "p-timeout";
import type { WeatherSource } from "../../domain/ports/WeatherSource";
import type { EpochMs } from "../../domain/time";
import { type ParsedReport, parseReport } from "../../domain/weather/parse-report";
import { Batcher } from "../../infrastructure/Batcher";
import {
  claimDueHomes,
  hasUnexpiredClaims,
  releaseClaim,
  type WeatherClaim,
} from "../../infrastructure/postgres/queries/weather-claims";
import type { ServiceContext } from "../context";
import { commitReports, type FetchedReport } from "./commit-reports";
import { storeRefreshRequest } from "./watch-source";

export const MAX_CONCURRENT_FETCHES = 32;
export const RETRY_DELAY_MS = 10 * MINUTE_MS;
const FETCH_TIMEOUT_MS = 5 * SECOND_MS;
const CLAIM_POLL_INTERVAL_MS = 100;

/** After this long, the claim of a process that died passes to another. */
const CLAIM_DURATION_MS = MINUTE_MS;

/** Refreshes every due home. Each fetch runs on its own, so one that hangs delays no other. */
export class RefreshRound {
  readonly #refreshes = new Set<Promise<void>>();
  readonly #committer = new Batcher<FetchedReport, undefined>({
    processBatch: async (reports) => {
      await this.context.priorityGate.yieldToUrgentWork();
      await commitReports(this.context, reports);
      return reports.map(() => undefined);
    },
    // Each warning can add an event and its broadcasts to the time for which the homes are locked.
    getItemSize: ({ report }) => 1 + report.warnings.length,
    maxBatchSize: MAX_CONCURRENT_FETCHES,
    maxQueueLength: MAX_CONCURRENT_FETCHES,
  });

  constructor(
    private readonly context: ServiceContext,
    private readonly source: WeatherSource,
    private readonly signal: AbortSignal,
  ) {
    // Each fetch in flight listens to `signal`.
    setMaxListeners(MAX_CONCURRENT_FETCHES, signal);
  }

  /** Resolves once nothing is due. It waits for another process's fetch for at most one timeout. */
  async run(): Promise<void> {
    const { database, clock } = this.context;
    let waitDeadline = performance.now() + FETCH_TIMEOUT_MS;
    try {
      while (!this.signal.aborted) {
        await this.#startDueRefreshes();
        if (this.#refreshes.size > 0) {
          waitDeadline = performance.now() + FETCH_TIMEOUT_MS;
        } else if (
          performance.now() > waitDeadline ||
          !(await hasUnexpiredClaims(database, clock.now()))
        ) {
          return;
        }
        await Promise.race([...this.#refreshes, delay(CLAIM_POLL_INTERVAL_MS)]);
      }
    } finally {
      await Promise.all(this.#refreshes);
    }
  }

  async #startDueRefreshes(): Promise<void> {
    const { database, clock, log } = this.context;
    const limit = MAX_CONCURRENT_FETCHES - this.#refreshes.size;
    if (limit === 0) return;

    await storeRefreshRequest(this.context);
    const now = clock.now();
    const claims = await claimDueHomes(database, {
      now,
      expiresAt: now + CLAIM_DURATION_MS,
      limit,
    });
    for (const claim of claims) {
      const refresh = this.#refreshHome(claim, now)
        .catch((error: unknown) =>
          log.warn({ err: error, homeId: claim.homeId }, "Weather commit failed"),
        )
        .finally(() => this.#refreshes.delete(refresh));
      this.#refreshes.add(refresh);
    }
  }

  async #refreshHome(claim: WeatherClaim, claimedAt: EpochMs): Promise<void> {
    const report = await this.#fetchReport(claim);
    if (report) return this.#committer.submit({ claim, claimedAt, report });

    // A fetch that this process abandons at shutdown is due at once for the next one.
    const dueAt = this.signal.aborted ? claimedAt : claimedAt + RETRY_DELAY_MS;
    await releaseClaim(this.context.database, claim, dueAt);
  }

  /** Returns null if the source throws, times out or returns nothing usable. */
  async #fetchReport({ homeId, lat, lon }: WeatherClaim): Promise<ParsedReport | null> {
    const { log } = this.context;
    try {
      const response = Promise.resolve(this.source.fetch({ lat, lon }));
      const report = parseReport(
        await pTimeout(response, { milliseconds: FETCH_TIMEOUT_MS, signal: this.signal }),
      );
      if (!report.isComplete)
        log.warn({ homeId }, "weather.fetch returned a partly invalid report");
      return report;
    } catch (error) {
      log.warn({ err: error, homeId }, "weather.fetch failed");
      return null;
    }
  }
}
