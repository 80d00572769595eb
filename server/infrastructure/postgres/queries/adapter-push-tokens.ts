import type { PushToken } from "@sillwatch/contract";
import { sql } from "kysely";
import type { Database } from "../database";

export function readPushTokens(database: Database, userIds: string[]): Promise<PushToken[]> {
  return database
    .selectFrom("pushTokens")
    .select(["userId", "token", "platform"])
    .where("userId", "=", sql<string>`any(${userIds})`)
    .execute();
}

export async function deletePushToken(database: Database, token: string): Promise<void> {
  await database.deleteFrom("pushTokens").where("token", "=", token).execute();
}
