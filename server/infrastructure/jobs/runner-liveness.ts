import type pg from "pg";

/** Liveness uses PostgreSQL's time, as the queue's locks do, and not the injected clock. */
const LIVENESS_CUTOFF = "now() - interval '5 seconds'";

const HEARTBEAT_SQL = `
  insert into job_runners values ($1, $2, now())
  on conflict (id) do update set worker_pool_ids = $2, last_seen_at = now()`;

/** A pool can lock a job just before its first heartbeat, so recent locks are left alone. */
const UNLOCK_ABANDONED_SQL = `
  with deleted as (delete from job_runners where last_seen_at < ${LIVENESS_CUTOFF})
  select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
  from graphile_worker.jobs
  where locked_at < now() - interval '2 seconds' and locked_by not in (
    select unnest(worker_pool_ids) from job_runners where last_seen_at >= ${LIVENESS_CUTOFF}
  )
  having count(*) > 0`;

/** Cancels the backoff and the attempt limit of jobs that a database error or a kill interrupted. */
const RESCHEDULE_INTERRUPTED_SQL = `
  select from graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where attempts > 0 and locked_at is null),
    run_at => now(),
    attempts => 0
  )`;

export async function recordRunnerHeartbeat(
  pool: pg.Pool,
  runnerId: string,
  workerPoolIds: string[],
): Promise<void> {
  await pool.query({
    name: "recordRunnerHeartbeat",
    text: HEARTBEAT_SQL,
    values: [runnerId, workerPoolIds],
  });
}

/** Frees the jobs of dead workers, which graphile-worker would keep locked for four hours. */
export async function recoverJobs(pool: pg.Pool): Promise<void> {
  await pool.query({ name: "unlockAbandonedJobs", text: UNLOCK_ABANDONED_SQL });
  await pool.query({ name: "rescheduleInterruptedJobs", text: RESCHEDULE_INTERRUPTED_SQL });
}
