import { sql } from "kysely";
import type { Database } from "../database";

/** Serializes the transactions that lock `key`, in all processes, until each one ends. */
export async function lockKey(transaction: Database, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}
