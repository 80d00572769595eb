import { sql } from "kysely";
import type pg from "pg";
import type { DeliveryRecord } from "../../../domain/notifications/delivery";
import { buildAddJobsSql, JOB_SPEC_ALIAS, type JobSpec } from "../../jobs/job-spec";
import type { Database } from "../database";

/** An incident's alarms share one row a member and channel, whose status only moves rightward. */
const STATUS_ORDER =
  "array['disabled', 'unavailable', 'unregistered', 'pending', 'failed', 'sent']";

/** `job` is queued only if storing `status` changes the row. */
export type DeliveryWrite = DeliveryRecord & { job?: JobSpec };

/** With `$2`, a status may also replace `pending` or `failed`. Key order prevents deadlocks. */
const SAVE_DELIVERIES_SQL = `
  with input as (
    select distinct on ("alertId", "userId", channel) *
    from rows from (
      json_to_recordset($1) as ("alertId" uuid, "userId" uuid, channel text, status text, job json)
    ) with ordinality
    order by "alertId", "userId", channel, ${buildRankSql("status")} desc, ordinality
  ), saved as (
    insert into deliveries (alert_id, user_id, channel, status)
    select "alertId", "userId", channel, status from input
    where coalesce(
      (select stored.status not in ('sent', input.status) from deliveries as stored
        where (alert_id, user_id, stored.channel) = ("alertId", "userId", input.channel)),
      (select true from events where id = "alertId")
    )
    on conflict (alert_id, user_id, channel) do update set status = excluded.status
    where ${buildRankSql("excluded.status")} > ${buildRankSql("deliveries.status")}
      or ($2 and excluded.status <> 'pending' and deliveries.status in ('pending', 'failed'))
    returning alert_id as "alertId", user_id as "userId"
  )
  ${buildAddJobsSql(`input, json_to_record(job) as ${JOB_SPEC_ALIAS}
    where job is not null and (("alertId", "userId") in (select * from saved)) is true`)}`;

/**
 * Stores statuses, and queues the jobs of those that changed, in one statement. `isResult` is
 * true for the outcome of a send, and false for a plan, which must not undo a send in progress.
 */
export async function saveDeliveries(
  pool: pg.Pool,
  writes: DeliveryWrite[],
  { isResult }: { isResult: boolean },
): Promise<void> {
  if (writes.length === 0) return;
  const values = [JSON.stringify(writes), isResult];
  await pool.query({ name: "saveDeliveries", text: SAVE_DELIVERIES_SQL, values });
}

/** Returns the deliveries to users whose accounts still exist, ordered by name. */
export async function readDeliveries(
  database: Database,
  alertIds: string[],
): Promise<(DeliveryRecord & { userName: string })[]> {
  if (alertIds.length === 0) return [];
  return database
    .selectFrom("deliveries")
    .innerJoin("users", "users.id", "deliveries.userId")
    .select(["alertId", "userId", "channel", "status", "displayName as userName"])
    .where("alertId", "=", sql<string>`any(${alertIds})`)
    .orderBy("displayName")
    .orderBy("userId")
    .execute();
}

function buildRankSql(statusColumn: string): string {
  return `array_position(${STATUS_ORDER}, ${statusColumn})`;
}
