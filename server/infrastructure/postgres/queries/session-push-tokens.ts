import type { PushToken } from "@sillwatch/contract";
import type { Database } from "../database";

/** A token that is already registered moves to the given user and session. */
export async function upsertPushToken(
  transaction: Database,
  pushToken: PushToken & { sessionId: string },
): Promise<void> {
  await transaction
    .insertInto("pushTokens")
    .values(pushToken)
    .onConflict((conflict) =>
      conflict.column("token").doUpdateSet(({ ref }) => ({
        ...pushToken,
        registrationNumber: ref("excluded.registrationNumber"),
      })),
    )
    .execute();
}

/** Deletes the session's push tokens, except for the newest `keptCount`. */
export async function trimPushTokens(
  database: Database,
  sessionId: string,
  keptCount: number,
): Promise<void> {
  const newestTokens = database
    .selectFrom("pushTokens")
    .select("token")
    .where("sessionId", "=", sessionId)
    .orderBy("registrationNumber", "desc")
    .limit(keptCount);
  await database
    .deleteFrom("pushTokens")
    .where("sessionId", "=", sessionId)
    .where("token", "not in", newestTokens)
    .execute();
}
