import { DETECTION_TYPES, MINUTE_MS } from "@sillwatch/contract";
import { type SelectQueryBuilder, sql } from "kysely";
import type { ActivityBucket, PauseEvent } from "../../../domain/history/quiet-gaps";
import type { SensorRecord } from "../../../domain/home/state";
import type { EpochMs } from "../../../domain/time";
import type { Database } from "../database";
import type { Tables } from "../tables";

/** Every UTC offset is a multiple of this, so no bucket spans two local hours. */
const BUCKET_DURATION_MS = 15 * MINUTE_MS;

/** Returns at most 96 rows a day, oldest first, however busy the sensor is. */
export function readActivityBuckets(
  database: Database,
  sensor: SensorRecord,
  since: EpochMs,
): Promise<ActivityBucket[]> {
  return selectSensorEvents(database, sensor)
    .select(({ fn }) => [
      fn.min("occurredAt").as("firstAt"),
      fn.max("occurredAt").as("lastAt"),
      fn.countAll<number>().as("eventCount"),
    ])
    .where("type", "in", DETECTION_TYPES)
    .where("occurredAt", ">=", since)
    .groupBy(sql`occurred_at / ${BUCKET_DURATION_MS}`)
    .orderBy("firstAt")
    .execute();
}

/** Reads one index entry for each detection type. */
export async function findFirstActivityAt(
  database: Database,
  sensor: SensorRecord,
): Promise<EpochMs | null> {
  const firstOfType = selectSensorEvents(database, sensor)
    .select("occurredAt")
    .where(sql<boolean>`type = event_type`)
    .orderBy("occurredAt")
    .limit(1);
  const { rows } = await sql<{ firstAt: EpochMs | null }>`
    select min(${firstOfType}) as first_at
    from unnest(${DETECTION_TYPES}::text[]) as event_type`.execute(database);
  return rows[0]?.firstAt ?? null;
}

/** Returns them oldest first. A home has few, and a pause can have started a year ago. */
export function listPauseEvents(database: Database, homeId: string): Promise<PauseEvent[]> {
  return database
    .selectFrom("events")
    .select(["type", "occurredAt"])
    .where("homeId", "=", homeId)
    .where("type", "in", ["watchOverPaused", "watchOverResumed"])
    .orderBy("occurredAt")
    .orderBy("id")
    .execute();
}

function selectSensorEvents(
  database: Database,
  { id, homeId }: SensorRecord,
): SelectQueryBuilder<Tables, "events", object> {
  return database.selectFrom("events").where("homeId", "=", homeId).where("sensorId", "=", id);
}
