import { EVENT_TYPES, type EventType } from "@sillwatch/contract";
import { type SelectQueryBuilder, sql } from "kysely";
import type { Cursor } from "../../../domain/history/cursor";
import type { EventRecord } from "../../../domain/home/state";
import type { EpochMs } from "../../../domain/time";
import type { EventReview } from "../../../domain/views/event-view";
import type { Database } from "../database";
import type { Tables } from "../tables";

/** `userName` and `reviewedByName` are null for a deleted account. */
export type EventRow = EventRecord & EventReview;

/** `endsAt` and `cursor` are exclusive. */
export type EventFilter = {
  homeId: string;
  type: EventType | undefined;
  sensorId: string | undefined;
  userId: string | undefined;
  startsAt: EpochMs | undefined;
  endsAt: EpochMs | undefined;
  cursor: Cursor | undefined;
};

/** Selects events with their users' current names, newest first. */
export function selectEvents(database: Database): SelectQueryBuilder<Tables, "events", EventRow> {
  return database
    .selectFrom("events")
    .selectAll()
    .select([
      sql<string | null>`(select display_name from users where id = user_id)`.as("userName"),
      sql<string | null>`(select display_name from users where id = reviewed_by)`.as(
        "reviewedByName",
      ),
    ])
    .orderBy("occurredAt", "desc")
    .orderBy("id", "desc");
}

/**
 * Returns the newest `limit` events that match. Each history index has `type` before the time, and
 * the query merges one bounded range for each type, so no combination of filters skips rows.
 */
export async function listEvents(
  database: Database,
  filter: EventFilter,
  limit: number,
): Promise<EventRow[]> {
  // No event has both a sensor and a user, so no index covers both.
  if (filter.sensorId && filter.userId) return [];

  const pageIds = sql<string>`any(array(
    select candidate.id
    from unnest(${filter.type ? [filter.type] : EVENT_TYPES}::text[]) as event_type,
      lateral ${selectKeysOfType(database, filter).limit(limit)} as candidate
    order by candidate.occurred_at desc, candidate.id desc
    limit ${limit}))`;
  return selectEvents(database).where("id", "=", pageIds).execute();
}

/** Selects the sort keys of matching events whose type is the outer query's `event_type`. */
function selectKeysOfType(
  database: Database,
  { homeId, sensorId, userId, startsAt, endsAt, cursor }: EventFilter,
): SelectQueryBuilder<Tables, "events", Cursor> {
  let query = database
    .selectFrom("events")
    .select(["occurredAt", "id"])
    .where("homeId", "=", homeId)
    .where("type", "=", sql<EventType>`event_type`)
    .orderBy("occurredAt", "desc")
    .orderBy("id", "desc");
  if (sensorId) query = query.where("sensorId", "=", sensorId);
  if (userId) query = query.where("userId", "=", userId);
  if (startsAt !== undefined) query = query.where("occurredAt", ">=", startsAt);

  // Given both upper bounds, PostgreSQL may start the index scan at the looser one.
  if (cursor && (endsAt === undefined || cursor.occurredAt < endsAt)) {
    return query.where(sql<boolean>`(occurred_at, id) < (${cursor.occurredAt}, ${cursor.id})`);
  }
  return endsAt === undefined ? query : query.where("occurredAt", "<", endsAt);
}
