import { EventEmitter, once } from "node:events";
import {
  LocalQueueModes,
  runTaskList,
  type TaskList,
  type WorkerEvents,
  Logger as WorkerLogger,
} from "graphile-worker";
import type pg from "pg";
import type { Logger } from "pino";

/** Tasks that share `concurrency` workers, and cannot occupy the workers of other tasks. */
export type WorkerPoolSpec = { tasks: TaskList; concurrency: number };

export type RunningWorkerPool = { id: string; close(): Promise<void> };

type WorkerPoolOptions = { pool: pg.Pool; log: Logger; onFault(error: unknown): void };

/** New jobs are announced by NOTIFY; only retries and recovered jobs wait for a poll. */
const POLL_INTERVAL_MS = 500;

export function startWorkerPool(
  { tasks, concurrency }: WorkerPoolSpec,
  { pool, log, onFault }: WorkerPoolOptions,
): RunningWorkerPool {
  // `meta` holds the job's payload, and so is never logged whole.
  const logger = new WorkerLogger(() => (level, message, meta) => {
    if (meta?.failure) log.warn({ err: meta.error }, "A job failed and will run again");
    // A fetch whose response was lost leaves its jobs locked by a pool that looks alive.
    else if (level === "error") onFault(message);
  });

  const events: WorkerEvents = new EventEmitter();
  let hasPrefetchedJobs = false;
  events.on("localQueue:setMode", ({ newMode }) => {
    hasPrefetchedJobs = newMode === LocalQueueModes.WAITING;
  });

  // Sets every option in use that the library would otherwise take from a config file.
  const worker: GraphileConfig.WorkerOptions = {
    schema: "graphile_worker",
    concurrentJobs: concurrency,
    pollInterval: POLL_INTERVAL_MS,
    localQueue: { size: concurrency },
    completeJobBatchDelay: 25,
    // Without batching, a database error while failing a job is an unhandled rejection.
    failJobBatchDelay: 0,
    logger,
    events,
  };
  const workerPool = runTaskList({ noHandleSignals: true, preset: { worker } }, tasks, pool);
  workerPool.promise.then(() => onFault("A worker pool stopped"), onFault);

  return {
    id: workerPool.id,
    async close() {
      // graphile-worker 0.17 fails a shutdown with prefetched jobs, and can leak a rejection.
      if (hasPrefetchedJobs) await once(events, "localQueue:setMode");
      await workerPool.gracefulShutdown();
    },
  };
}
