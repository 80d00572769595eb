import { setTimeout as sleep } from "node:timers/promises";
import { createPool } from "../../server/infrastructure/postgres/pool";

const POLL_INTERVAL_MS = 15;
const DEFAULT_TIMEOUT_MS = 15_000;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  description: string = getValue.toString(),
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<NonNullable<Value>> {
  const deadline = performance.now() + timeoutMs;
  do {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  } while (performance.now() < deadline);
  throw new Error(`Timed out after ${timeoutMs} ms waiting for: ${description}`);
}

/** Resolves once the outbox is empty and no job is running or due. A failed job that waits for its retry does not count. */
export async function waitForJobs(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl, { max: 1 });
  try {
    await waitUntil(async () => {
      const { rowCount } = await pool.query(
        `select from notice_outbox union all select from graphile_worker.jobs
         where locked_at is not null or (run_at <= now() and attempts < max_attempts) limit 1`,
      );
      return rowCount === 0;
    }, "the job queue to drain");
  } finally {
    await pool.end();
  }
}
