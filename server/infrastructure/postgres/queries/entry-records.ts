import { DETECTION_TYPES, type EventType, type LocalDate } from "@sillwatch/contract";
import { type RawBuilder, sql } from "kysely";
import type { LocalDay } from "../../../domain/history/local-time";
import type { EventRecord } from "../../../domain/home/state";
import type { Database } from "../database";

export type OperationRow = Pick<EventRecord, "occurredAt" | "userId" | "userName">;

export type EntryRecordRow = {
  date: LocalDate;
  firstDisarm: OperationRow | null;
  lastArm: OperationRow | null;
  openingCount: number;
  alarmCount: number;
};

/** Summarizes each of `days`. The counts read only the index `events_by_type`. */
export async function readEntryRecords(
  database: Database,
  homeId: string,
  days: LocalDay[],
): Promise<EntryRecordRow[]> {
  const isInDay = sql`home_id = ${homeId} and occurred_at >= "startsAt" and occurred_at < "endsAt"`;

  function selectOperation(type: EventType, direction: "asc" | "desc"): RawBuilder<OperationRow> {
    return sql`(
      select json_build_object(
        'occurredAt', occurred_at,
        'userId', user_id,
        'userName', (select display_name from users where id = user_id))
      from events where ${isInDay} and type = ${type}
      order by occurred_at ${sql.raw(direction)}, id ${sql.raw(direction)} limit 1)`;
  }

  const { rows } = await sql<EntryRecordRow>`
    select date, opening_count, alarm_count,
      ${selectOperation("disarmed", "asc")} as first_disarm,
      ${selectOperation("armed", "desc")} as last_arm
    from json_to_recordset(${JSON.stringify(days)})
        as day (date text, "startsAt" bigint, "endsAt" bigint),
      lateral (
        select count(*) filter (where type = 'open') as opening_count,
          count(incident_id) as alarm_count
        from events where ${isInDay} and type = any(${DETECTION_TYPES})
      ) as counts
    order by "startsAt"`.execute(database);
  return rows;
}
