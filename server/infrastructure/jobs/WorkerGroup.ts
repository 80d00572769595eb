import { setMaxListeners } from "node:events";
import pTimeout from "p-timeout";
import type pg from "pg";
import type { Logger } from "pino";
import { createPool, DELIVERY_OPTIONS } from "../postgres/pool";
import { type RunningWorkerPool, startWorkerPool, type WorkerPoolSpec } from "./worker-pool";

export type WorkerGroupOptions = {
  databaseUrl: string;
  log: Logger;
  /** `abortSignal` tells tasks to stop waiting, shortly after the group starts to close. */
  createSpecs(pool: pg.Pool, abortSignal: AbortSignal): WorkerPoolSpec[];
};

const POOL_CONFIG: pg.PoolConfig = {
  // Each worker pool keeps one of these connections for LISTEN.
  max: 4,
  query_timeout: 5_000,
  options: DELIVERY_OPTIONS,
};

const CLOSE_STEP_TIMEOUT_MS = 1_200;

/** graphile-worker pools with their own connections. After any fault, the whole group is replaced. */
export class WorkerGroup {
  readonly pool: pg.Pool;
  readonly #workerPools: RunningWorkerPool[];
  readonly #abortController = new AbortController();
  #isHealthy = true;

  constructor(private readonly options: WorkerGroupOptions) {
    const { signal } = this.#abortController;
    // Each running task can add an abort listener.
    setMaxListeners(Number.POSITIVE_INFINITY, signal);
    this.pool = createPool(options.databaseUrl, POOL_CONFIG);
    this.#workerPools = options.createSpecs(this.pool, signal).map((spec) =>
      startWorkerPool(spec, {
        pool: this.pool,
        log: options.log,
        onFault: (error) => this.reportFault(error),
      }),
    );
  }

  get isHealthy(): boolean {
    return this.#isHealthy;
  }

  get workerPoolIds(): string[] {
    return this.#workerPools.map(({ id }) => id);
  }

  reportFault(error: unknown): void {
    if (this.#isHealthy) this.options.log.warn({ err: error }, "Restarting the job workers");
    this.#isHealthy = false;
  }

  /** Never rejects, and does not wait long for a hanging task or an unresponsive database. */
  async close(): Promise<void> {
    this.#isHealthy = false;
    const closings = this.#workerPools.map((workerPool) => workerPool.close());
    await settleWithTimeout(closings);
    this.#abortController.abort();
    await settleWithTimeout(closings);
    await settleWithTimeout([this.pool.end()]);
  }
}

async function settleWithTimeout(promises: Promise<void>[]): Promise<void> {
  await pTimeout(Promise.allSettled(promises), {
    milliseconds: CLOSE_STEP_TIMEOUT_MS,
    message: false,
  });
}
