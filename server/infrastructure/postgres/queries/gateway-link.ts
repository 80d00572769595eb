import type pg from "pg";
import type { ArmEvent } from "../../../domain/home/arm-history";
import type { QueuedCommand } from "../../../domain/home/state";
import type { EpochMs } from "../../../domain/time";
import { buildKeyMatch } from "../key-match";

// These run for every gateway call, so they are prepared statements instead of Kysely queries.

export type CommandQueue = {
  serial: string;
  secretHash: string;
  pairingId: string | null;
  commands: QueuedCommand[] | null;
};

export async function readArmHistory(
  pool: pg.Pool,
  homeId: string,
  since: EpochMs,
): Promise<ArmEvent[]> {
  const { rows } = await pool.query<ArmEvent>({
    name: "read-arm-history",
    text: `select type, occurred_at as "occurredAt", details from events
      where home_id = $1 and type in ('armed', 'disarmed') and occurred_at >= $2
      order by occurred_at, id`,
    values: [homeId, since],
  });
  return rows;
}

export async function readCommandQueues(pool: pg.Pool, serials: string[]): Promise<CommandQueue[]> {
  const { rows } = await pool.query<CommandQueue>({
    name: "read-command-queues",
    text: `select device.serial, secret_hash as "secretHash", id as "pairingId", commands
      from gateway_devices as device
      left join gateways on ${buildKeyMatch("gateways.serial", "device.serial")}
      where device.serial = any($1)`,
    values: [serials],
  });
  return rows;
}
