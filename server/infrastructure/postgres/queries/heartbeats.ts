import type pg from "pg";
import type { EpochMs } from "../../../domain/time";
import type { GatewayCredentials } from "../../secrets";
import { BROADCAST_CHANNEL } from "../broadcast-channel";
import { HAS_SUBSCRIBERS } from "../HomeSubscriptions";
import { GATEWAY_COLUMNS } from "../home-store/columns";
import { buildSelectList } from "../home-store/record-sql";

/** A null field keeps the stored value. */
export type HeartbeatRow = GatewayCredentials & {
  receivedAt: EpochMs;
  clockOffsetMs: number | null;
  firmware: string | null;
  bootId: string | null;
};

/**
 * Locks each home first, as every writer does. It skips locked homes, so it needs no lock order.
 * `is true` makes the conditions one join filter; given them singly, the planner scans `gateways`.
 */
const UPDATE_LAST_SEEN_SQL = `
  with heartbeat as materialized (
    select * from (
      select fields->>0 as serial, fields->>1 as "secretHash", (fields->>2)::bigint as "receivedAt",
        (fields->>3)::bigint as "clockOffsetMs", fields->>4 as firmware, fields->>5 as "bootId",
        ordinality
      from jsonb_array_elements($1) with ordinality as element (fields) offset 0
    ) as input,
    lateral (
      select id as locked_home_id, siren_alert_id, siren_timeout_at, subscriber_pids from homes
      where id = (select home_id from gateways where serial = input.serial)
        and "secretHash" = (select secret_hash from gateway_devices where serial = input.serial)
      for no key update skip locked
    ) as home
  ), updated as (
    update gateways
    set last_seen_at = greatest(last_seen_at, "receivedAt"),
      clock_offset_ms = coalesce("clockOffsetMs", clock_offset_ms)
    from heartbeat
    where home_id = locked_home_id and (
      gateways.serial = heartbeat.serial and status = 'online' and commands::text = '[]'
      and (heartbeat.firmware is null or heartbeat.firmware = gateways.firmware)
      and ("bootId" is null or "bootId" = boot_id)
    ) is true
    returning gateways.*, ordinality, siren_alert_id, siren_timeout_at, subscriber_pids
  )
  select json_object_agg(ordinality - 1, id) as "pairingIds", count(pg_notify('${BROADCAST_CHANNEL}', (
    select to_json(broadcast)::text from (
      select 'heartbeatRecorded' as kind, siren_alert_id as "sirenAlertId",
        siren_timeout_at as "sirenTimeoutAt", ${buildSelectList(GATEWAY_COLUMNS)}
    ) as broadcast
  ))) filter (where ${HAS_SUBSCRIBERS})
  from updated`;

/**
 * Commits the heartbeats that no rule reacts to: those of an online gateway that has no commands
 * and reports nothing new. Returns the pairing id for each of them, and null for the others.
 */
export async function updateLastSeenTimes(
  pool: pg.Pool,
  heartbeats: HeartbeatRow[],
): Promise<(string | null)[]> {
  const { rows } = await pool.query<{ pairingIds: Record<number, string> | null }>({
    name: "update-last-seen-times",
    text: UPDATE_LAST_SEEN_SQL,
    values: [JSON.stringify(heartbeats.map(listFields))],
  });
  return heartbeats.map((_, index) => rows[0]?.pairingIds?.[index] ?? null);
}

/** Field names would double the JSON that both sides process for every heartbeat. */
function listFields(row: HeartbeatRow): unknown[] {
  return [row.serial, row.secretHash, row.receivedAt, row.clockOffsetMs, row.firmware, row.bootId];
}
