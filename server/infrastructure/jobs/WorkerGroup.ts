import { defaultMaxListeners, setMaxListeners } from "node:events";
import {
  runTaskList,
  type TaskList,
  Logger as WorkerLogger,
  type WorkerPool,
} from "graphile-worker";
import pTimeout from "p-timeout";
import type pg from "pg";
import type { Logger } from "pino";
import { createPool } from "../postgres/pool";

/** Tasks that share `concurrency` workers, and cannot occupy the workers of other tasks. */
export type WorkerPoolSpec = { tasks: TaskList; concurrency: number };

export type WorkerGroupOptions = {
  databaseUrl: string;
  log: Logger;
  createSpecs(pool: pg.Pool): WorkerPoolSpec[];
};

const POOL_CONFIG: pg.PoolConfig = {
  // Each worker pool keeps one connection for LISTEN.
  max: 5,
  query_timeout: 5_000,
  // Losing the last of these commits in a database crash only repeats a send.
  options: "-c synchronous_commit=off",
};

/** New jobs are announced by NOTIFY; only retries and recovered jobs wait for a poll. */
const POLL_INTERVAL_MS = 500;
const ABORT_TASKS_AFTER_MS = 1_000;
const CLOSE_TIMEOUT_MS = 2_000;

/** graphile-worker pools with their own connections. After any fault, the whole group is replaced. */
export class WorkerGroup {
  readonly pool: pg.Pool;
  readonly #workerPools: WorkerPool[];
  #isHealthy = true;

  constructor(private readonly options: WorkerGroupOptions) {
    this.pool = createPool(options.databaseUrl, POOL_CONFIG);
    this.#workerPools = options.createSpecs(this.pool).map((spec) => this.#startWorkerPool(spec));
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

  /** Never rejects, and does not wait long for an unresponsive database. */
  async close(): Promise<void> {
    this.#isHealthy = false;
    await settleWithTimeout(this.#workerPools.map((workerPool) => workerPool.gracefulShutdown()));
    await settleWithTimeout([this.pool.end()]);
  }

  #startWorkerPool({ tasks, concurrency }: WorkerPoolSpec): WorkerPool {
    // `meta` holds the job's payload, and so is never logged.
    const logger = new WorkerLogger(() => (level, message, meta) => {
      if (meta?.failure)
        this.options.log.warn({ err: meta.error }, "A job failed and will run again");
      // A fetch whose response was lost leaves its jobs locked by a pool that looks alive.
      else if (level === "error") this.reportFault(message);
    });
    const worker: GraphileConfig.WorkerOptions = {
      schema: "graphile_worker",
      concurrentJobs: concurrency,
      pollInterval: POLL_INTERVAL_MS,
      localQueue: { size: concurrency },
      completeJobBatchDelay: 5,
      // Without batching, a database error while failing a job is an unhandled rejection.
      failJobBatchDelay: 0,
      gracefulShutdownAbortTimeout: ABORT_TASKS_AFTER_MS,
    };
    const workerPool = runTaskList(
      { noHandleSignals: true, logger, preset: { worker } },
      tasks,
      this.pool,
    );
    // Each running task can add an abort listener.
    setMaxListeners(defaultMaxListeners + concurrency, workerPool.abortSignal);
    workerPool.promise.then(
      () => this.reportFault("A worker pool stopped"),
      (error: unknown) => this.reportFault(error),
    );
    return workerPool;
  }
}

async function settleWithTimeout(promises: unknown[]): Promise<void> {
  await pTimeout(Promise.allSettled(promises), { milliseconds: CLOSE_TIMEOUT_MS, message: false });
}
