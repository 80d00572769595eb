import { type RawBuilder, sql } from "kysely";
import type { EpochMs } from "../../../domain/time";
import type { Database } from "../database";
import { type EventRow, selectEvents } from "./events";

export type Review = { reviewedBy: string; reviewedAt: EpochMs; reviewNote: string | null };

/** The predicate of the index `events_unreviewed`. */
export const IS_UNREVIEWED_ALERT = sql<boolean>`
  reviewed_at is null and (incident_id is not null or type = 'inactivity')`;

export function findEvent(database: Database, eventId: string): Promise<EventRow | undefined> {
  return selectEvents(database).where("id", "=", eventId).executeTakeFirst();
}

export function listUnreviewedAlerts(
  database: Database,
  homeId: string,
  limit: number,
): Promise<EventRow[]> {
  return listNewestEvents(database, sql`home_id = ${homeId} and ${IS_UNREVIEWED_ALERT}`, limit);
}

export function listIncidentEvents(
  database: Database,
  incidentId: string,
  limit: number,
): Promise<EventRow[]> {
  return listNewestEvents(database, sql`incident_id = ${incidentId}`, limit);
}

/**
 * Saves `review` on up to `limit` unreviewed alarms of the incident of `event`, or on `event` alone
 * if it is not an alarm. Returns the ids of the events that changed.
 */
export async function saveReview(
  transaction: Database,
  { id, incidentId }: EventRow,
  review: Review,
  limit: number,
): Promise<string[]> {
  const unreviewedIds = transaction
    .selectFrom("events")
    .select("id")
    .where(incidentId === null ? "id" : "incidentId", "=", incidentId ?? id)
    .where("reviewedAt", "is", null)
    .limit(limit);
  const rows = await transaction
    .updateTable("events")
    .set(review)
    .where("id", "=", sql<string>`any(array${unreviewedIds})`)
    .returning("id")
    .execute();
  return rows.map((row) => row.id);
}

/** Takes the ids from the index alone. Asked for whole rows, PostgreSQL may sort every match. */
function listNewestEvents(
  database: Database,
  condition: RawBuilder<boolean>,
  limit: number,
): Promise<EventRow[]> {
  const newestIds = sql<string>`any(array(
    select id from events where ${condition} order by occurred_at desc, id desc limit ${limit}))`;
  return selectEvents(database).where("id", "=", newestIds).execute();
}
