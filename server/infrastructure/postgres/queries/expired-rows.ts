import { sql } from "kysely";
import type { EpochMs } from "../../../domain/time";
import type { Database } from "../database";

/** Deletes up to `limit` rows with `expiresAt` at or before `cutoff`, and returns their count. */
export async function deleteExpiredRows(
  database: Database,
  table: "mailedCodes" | "rateLimitHits" | "invites",
  cutoff: EpochMs,
  limit: number,
): Promise<number> {
  const expiredIds = database
    .selectFrom(table)
    .select("id")
    .where("expiresAt", "<=", cutoff)
    .orderBy("expiresAt")
    .limit(limit)
    .forUpdate()
    .skipLocked();
  // With `id in (subquery)`, the planner scans the whole table.
  const { numDeletedRows } = await database
    .deleteFrom(table)
    .where(sql<boolean>`id = any(array(${expiredIds}))`)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}
