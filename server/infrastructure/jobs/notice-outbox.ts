import { sql } from "kysely";
import type pg from "pg";
import { type Notice, toNoticeEvent } from "../../domain/notifications/notice";
import type { Database } from "../postgres/database";
import { selectEvents } from "../postgres/queries/events";
import { ADD_JOBS_SQL } from "./job-queue";
import type { JobSpec } from "./job-spec";

/** The notices of one transaction, which also stores them in `notice_outbox`. */
export type OutboxEntry = { id: string; notices: Notice[] };

/** `id` is that of the notice's event. */
export type StoredNotice = Pick<Notice, "channels"> & { id: string };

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

/** Deletes and returns the oldest entry that its process did not finish. */
export async function takeAbandonedEntry(
  transaction: Database,
): Promise<{ notices: Notice[]; createdAt: Date } | null> {
  const { rows } = await sql<{ homeIds: string[]; notices: StoredNotice[]; createdAt: Date }>`
    delete from notice_outbox where id = (
      select id from notice_outbox where created_at < now() - ${ABANDONED_AFTER}::interval
      order by created_at limit 1 for update skip locked
    )
    returning home_ids, notices, created_at`.execute(transaction);
  const [entry] = rows;
  if (!entry) return null;

  const eventRows = await selectEvents(transaction)
    .select([
      sql<string | null>`(select name from homes where id = home_id)`.as("homeName"),
      sql<string>`(select timezone from homes where id = home_id)`.as("timezone"),
    ])
    .where("id", "=", sql<string>`any(${entry.notices.map(({ id }) => id)})`)
    .execute();
  const notices = entry.notices.flatMap(({ id, channels }) => {
    const event = eventRows.find((row) => row.id === id);
    // `notices` also holds those of homes that were skipped after a conflict, or deleted since.
    if (!event?.homeName || !entry.homeIds.includes(event.homeId)) return [];
    const { homeName, timezone } = event;
    return { event: toNoticeEvent(event), homeName, timezone, channels };
  });
  return { notices, createdAt: entry.createdAt };
}
