import type pg from "pg";
import type { EpochMs } from "../../../domain/time";
import type { GatewayCredentials } from "../../secrets";
import { HAS_SUBSCRIBERS } from "../HomeSubscriptions";
import { buildKeyMatch } from "../key-match";

/** A null field keeps the stored value. */
export type HeartbeatRow = GatewayCredentials & {
  receivedAt: EpochMs;
  clockOffsetMs: number | null;
  firmware: string | null;
  bootId: string | null;
};

/**
 * Locks each home first, as every writer does. It skips locked homes, so it needs no lock order.
 * `is true` makes the conditions one filter, so that the lock is last and only for a match.
 */
const UPDATE_LAST_SEEN_SQL = `
  with heartbeat as materialized (
    select fields->>0 as serial, fields->>1 as "secretHash", (fields->>2)::bigint as "receivedAt",
      (fields->>3)::bigint as "clockOffsetMs", fields->>4 as firmware, fields->>5 as "bootId",
      ordinality - 1 as index
    from jsonb_array_elements($1) with ordinality as element (fields)
  ), updated as (
    update gateways
    set last_seen_at = greatest(last_seen_at, "receivedAt"),
      clock_offset_ms = coalesce("clockOffsetMs", clock_offset_ms)
    from heartbeat
    where ${buildKeyMatch("gateways.serial", "heartbeat.serial")} and (
      status = 'online' and commands::text = '[]'
      and (heartbeat.firmware is null or heartbeat.firmware = gateways.firmware)
      and ("bootId" is null or "bootId" = boot_id)
      and "secretHash" = (select secret_hash from gateway_devices where serial = heartbeat.serial)
      and (select not ${HAS_SUBSCRIBERS} from homes where id = home_id for no key update skip locked)
    ) is true
    returning index, id
  )
  select json_object_agg(index, id) as "pairingIds" from updated`;

/**
 * Commits the heartbeats that no rule or socket reacts to: those of an online gateway that has no
 * commands and reports nothing new. Returns the pairing id for each of them, and null for the others.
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
