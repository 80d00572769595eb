import type { EpochMs } from "../../../domain/time";
import type { Database } from "../database";
import { lockKey } from "./advisory-lock";

/** Returns the highest count of unexpired hits among `keys`. */
export async function readHitCount(
  database: Database,
  keys: string[],
  now: EpochMs,
): Promise<number> {
  const rows = await database
    .selectFrom("rateLimitHits")
    .select(({ fn }) => fn.countAll<number>().as("hitCount"))
    .where("key", "in", keys)
    .where("expiresAt", ">", now)
    .groupBy("key")
    .execute();
  return Math.max(0, ...rows.map(({ hitCount }) => hitCount));
}

/** Locks `keys` in sorted order first, so that concurrent requests cannot both pass a limit. */
export async function lockHitCount(
  transaction: Database,
  keys: string[],
  now: EpochMs,
): Promise<number> {
  for (const key of keys.toSorted()) await lockKey(transaction, key);
  return readHitCount(transaction, keys, now);
}

export async function insertHits(
  transaction: Database,
  keys: string[],
  expiresAt: EpochMs,
): Promise<void> {
  await transaction
    .insertInto("rateLimitHits")
    .values(keys.map((key) => ({ key, expiresAt })))
    .execute();
}

export async function deleteHits(transaction: Database, key: string): Promise<void> {
  await transaction.deleteFrom("rateLimitHits").where("key", "=", key).execute();
}
