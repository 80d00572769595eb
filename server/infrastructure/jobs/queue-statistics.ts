import type pg from "pg";

const JOBS_TABLE = "graphile_worker._private_jobs";

/** From this many rows in its statistics, the planner looks jobs up by id. */
const MIN_BACKLOG_JOB_COUNT = 500;

const IS_BACKLOG_UNANALYZED_SQL = `
  select from pg_class
  where oid = '${JOBS_TABLE}'::regclass and reltuples < ${MIN_BACKLOG_JOB_COUNT}
    and exists (select from ${JOBS_TABLE} offset ${MIN_BACKLOG_JOB_COUNT})`;

/**
 * The queue is usually empty when autovacuum analyzes it. The resulting plans scan the whole table
 * for each job fetched or completed, so a sudden backlog of mail would delay every push retry.
 */
export async function analyzeNewBacklog(pool: pg.Pool): Promise<void> {
  const { rowCount } = await pool.query({
    name: "isBacklogUnanalyzed",
    text: IS_BACKLOG_UNANALYZED_SQL,
  });
  if (rowCount) await pool.query(`analyze (skip_locked) ${JOBS_TABLE} (id)`);
}
