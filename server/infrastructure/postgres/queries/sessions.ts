import { sql } from "kysely";
import type pg from "pg";
import type { SessionRecord } from "../../../domain/accounts/records";
import type { EpochMs } from "../../../domain/time";
import type { Database } from "../database";

export async function insertSession(transaction: Database, session: SessionRecord): Promise<void> {
  await transaction.insertInto("sessions").values(session).execute();
}

export function findSession(
  database: Database,
  sessionId: string,
): Promise<SessionRecord | undefined> {
  return database.selectFrom("sessions").selectAll().where("id", "=", sessionId).executeTakeFirst();
}

/** Runs for every app call, so it is a prepared statement instead of a Kysely query. */
export async function findSessionUser(
  pool: pg.Pool,
  tokenHash: string,
): Promise<
  { sessionId: string; userId: string; displayName: string; lastUsedAt: EpochMs } | undefined
> {
  const { rows } = await pool.query({
    name: "find-session-user",
    text: `select id as "sessionId", user_id as "userId", last_used_at as "lastUsedAt",
        (select display_name from users where id = user_id) as "displayName"
      from sessions where token_hash = $1`,
    values: [tokenHash],
  });
  return rows[0];
}

export async function updateLastUsedAt(
  database: Database,
  sessionId: string,
  lastUsedAt: EpochMs,
): Promise<void> {
  await database.updateTable("sessions").set({ lastUsedAt }).where("id", "=", sessionId).execute();
}

export async function listSessionIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectFrom("sessions")
    .select("id")
    .where("userId", "=", userId)
    .execute();
  return rows.map(({ id }) => id);
}

/** Locks up to `limit` sessions last used at or before `cutoff`, skipping locked ones. */
export async function lockIdleSessionIds(
  transaction: Database,
  cutoff: EpochMs,
  limit: number,
): Promise<string[]> {
  const rows = await transaction
    .selectFrom("sessions")
    .select("id")
    .where("tokenHash", "is not", null)
    .where("lastUsedAt", "<=", cutoff)
    .orderBy("lastUsedAt")
    .limit(limit)
    .forUpdate()
    .skipLocked()
    .execute();
  return rows.map(({ id }) => id);
}

/** Ends the sessions' bearer tokens, and deletes those sessions that have no push token. */
export async function expireSessions(transaction: Database, sessionIds: string[]): Promise<void> {
  const anySessionId = sql<string>`any(${sessionIds})`;
  await transaction
    .deleteFrom("sessions")
    .where("id", "=", anySessionId)
    .where(sql<boolean>`not exists (select from push_tokens where session_id = sessions.id)`)
    .execute();
  await transaction
    .updateTable("sessions")
    .set({ tokenHash: null })
    .where("id", "=", anySessionId)
    .execute();
}

/** The sessions' push tokens are deleted by cascade. */
export async function deleteSessions(transaction: Database, sessionIds: string[]): Promise<void> {
  await transaction
    .deleteFrom("sessions")
    .where("id", "=", sql<string>`any(${sessionIds})`)
    .execute();
}
