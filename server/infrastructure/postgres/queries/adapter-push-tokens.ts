import type { PushToken } from "@sillwatch/contract";
import type pg from "pg";

/** Runs for every push, so it is a prepared statement instead of a Kysely query. */
export async function readPushTokens(pool: pg.Pool, userIds: string[]): Promise<PushToken[]> {
  const { rows } = await pool.query<PushToken>({
    name: "read-push-tokens",
    text: 'select user_id as "userId", token, platform from push_tokens where user_id = any($1)',
    values: [userIds],
  });
  return rows;
}

export async function deletePushToken(pool: pg.Pool, token: string): Promise<void> {
  await pool.query("delete from push_tokens where token = $1", [token]);
}
