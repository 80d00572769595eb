import type { EpochMs } from "../../domain/time";
import type { Database } from "../../infrastructure/postgres/database";
import { insertHits, lockHitCount } from "../../infrastructure/postgres/queries/rate-limit-hits";

/** At most `limit` actions for `key` in any `windowMs`. */
type Quota = { key: string; limit: number; windowMs: number };

/** Counts one action when `transaction` commits. Returns false if the quota is exhausted. */
export async function consumeQuota(
  transaction: Database,
  { key, limit, windowMs }: Quota,
  now: EpochMs,
): Promise<boolean> {
  if ((await lockHitCount(transaction, [key], now)) >= limit) return false;
  await insertHits(transaction, [key], now + windowMs);
  return true;
}
