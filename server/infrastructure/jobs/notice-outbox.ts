import { sql } from "kysely";
import type pg from "pg";
import type { Notice } from "../../domain/notifications/notice";
import type { Database } from "../postgres/database";
import { ADD_JOBS_SQL } from "./job-queue";
import type { JobSpec } from "./job-spec";

/** The notices of one transaction, which also stores them in `notice_outbox`. */
export type OutboxEntry = { id: string; notices: Notice[] };

/** In PostgreSQL's time, like the job queue's locks. A live process needs about a second at most. */
const ABANDONED_AFTER = "3 seconds";

/** Deletes the entries, and queues `jobs` for the rest of their work, in one statement. */
export async function replaceEntries(
  pool: pg.Pool,
  entryIds: string[],
  jobs: JobSpec[],
): Promise<void> {
  await pool.query({
    name: "replace-outbox-entries",
    text: `with deleted as (delete from notice_outbox where id = any($2)) ${ADD_JOBS_SQL}`,
    values: [JSON.stringify(jobs), entryIds],
  });
}

/** Deletes up to `limit` entries that their process did not finish, and returns their notices. */
export async function takeAbandonedEntries(
  transaction: Database,
  limit: number,
): Promise<Notice[][]> {
  const { rows } = await sql<{ homeIds: string[]; notices: Notice[] }>`
    delete from notice_outbox where id = any(array(
      select id from notice_outbox where created_at < now() - ${ABANDONED_AFTER}::interval
      order by created_at limit ${limit} for update skip locked
    ))
    returning home_ids, notices::json`.execute(transaction);
  // `notices` also holds those of the homes that the commit left out after a conflict.
  return rows.map(({ homeIds, notices }) =>
    notices.filter(({ event }) => homeIds.includes(event.homeId)),
  );
}
