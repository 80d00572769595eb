import { sql } from "kysely";
import type { Broadcast } from "../../domain/broadcast";
import type { Database } from "./database";

/** Each NOTIFY payload is one Broadcast as JSON, which PostgreSQL limits to 7,999 bytes. */
export const BROADCAST_CHANNEL = "sillwatch";

/** Sends `broadcasts` to every process when `transaction` commits. */
export async function publishBroadcasts(
  transaction: Database,
  broadcasts: Broadcast[],
): Promise<void> {
  await sql`select count(pg_notify(${BROADCAST_CHANNEL}, broadcast::text))
    from json_array_elements(${JSON.stringify(broadcasts)}) as broadcast`.execute(transaction);
}
