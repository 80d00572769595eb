import { MINUTE_MS } from "@sillwatch/contract";
import { sql } from "kysely";
import type { SweepState } from "../../../domain/downtime";
import type { EpochMs } from "../../../domain/time";
import type { Database } from "../database";

/**
 * The divisor of the generated column `last_seen_period`. Two heartbeats in three leave that indexed
 * column unchanged, and a gateway seen in the last two minutes is outside the scanned range.
 */
const LAST_SEEN_PERIOD_MS = 3 * MINUTE_MS;

type Deadlines = { now: EpochMs; heartbeatCutoff: EpochMs; includesSensors: boolean };

/** Locks the sweep state. Returns null before the first sweep. */
export async function lockSweepState(transaction: Database): Promise<SweepState | null> {
  const { lastSweepAt, downtimes } = await transaction
    .selectFrom("sweepState")
    .selectAll()
    .forUpdate()
    .executeTakeFirstOrThrow();
  return lastSweepAt === null ? null : { lastSweepAt, downtimes };
}

export async function saveSweepState(transaction: Database, state: SweepState): Promise<void> {
  await transaction
    .updateTable("sweepState")
    .set({ lastSweepAt: state.lastSweepAt, downtimes: JSON.stringify(state.downtimes) })
    .execute();
}

/** Takes up to `limit` homes from each deadline index, so no kind of deadline starves another. */
export async function findDueHomeIds(
  database: Database,
  { now, heartbeatCutoff, includesSensors }: Deadlines,
  limit: number,
): Promise<string[]> {
  const homes = database
    .selectFrom("homes")
    .select("id as homeId")
    .where("dueAt", "<=", now)
    .orderBy("dueAt")
    .limit(limit);
  const sensors = database
    .selectFrom("sensors")
    .select("homeId")
    .where("dueAt", "<=", now)
    .orderBy("dueAt")
    .limit(includesSensors ? limit : 0);
  const gateways = database
    .selectFrom("gateways")
    .select("homeId")
    .where("status", "=", "online")
    .where("lastSeenPeriod", "<=", Math.floor(heartbeatCutoff / LAST_SEEN_PERIOD_MS))
    .where("lastSeenAt", "<=", heartbeatCutoff)
    .orderBy("lastSeenPeriod")
    .limit(limit);
  const query = sql<{ homeId: string }>`${homes} union ${sensors} union ${gateways}`;
  const { rows } = await query.execute(database);
  return rows.map(({ homeId }) => homeId);
}
