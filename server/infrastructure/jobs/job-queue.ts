import { CompiledQuery, sql } from "kysely";
import type { Database } from "../postgres/database";
import { buildAddJobsSql, JOB_SPEC_ALIAS, type JobSpec } from "./job-spec";

/** Queues the JSON array of JobSpecs in `$1`. */
export const ADD_JOBS_SQL = buildAddJobsSql(`json_to_recordset($1) as ${JOB_SPEC_ALIAS}`);

export function queueJob(database: Database, job: JobSpec): Promise<void> {
  return queueJobs(database, [job]);
}

export async function queueJobs(database: Database, jobs: JobSpec[]): Promise<void> {
  await database.executeQuery(CompiledQuery.raw(ADD_JOBS_SQL, [JSON.stringify(jobs)]));
}

export async function removeJob(database: Database, key: string): Promise<void> {
  await sql`select from graphile_worker.remove_job(${key})`.execute(database);
}

/** Returns the time since the oldest outbox entry or job of `tasks` was first queued, or 0 if there is none. */
export async function readOldestJobAgeSeconds(
  database: Database,
  tasks: string[],
): Promise<number> {
  const { rows } = await sql<{ ageSeconds: number | null }>`
    select (extract(epoch from now()) - min(
      coalesce(split_part(key, ':', 1)::numeric / 1000, extract(epoch from created_at))
    ))::float8 as age_seconds
    from (
      select key, created_at from graphile_worker.jobs where task_identifier = any(${tasks})
      union all select null, created_at from notice_outbox
    ) as unsent`.execute(database);
  return rows[0]?.ageSeconds ?? 0;
}
