import { sql } from "kysely";
import type { PreferenceOverrides } from "../../../domain/notifications/preferences";
import type { Database } from "../database";

type MemberKey = { homeId: string; userId: string };

export async function readPreferenceOverrides(
  database: Database,
  { homeId, userId }: MemberKey,
): Promise<PreferenceOverrides> {
  const overrides = await database
    .selectFrom("notificationPreferences")
    .select(["push", "mail"])
    .where("homeId", "=", homeId)
    .where("userId", "=", userId)
    .executeTakeFirst();
  return overrides ?? { push: {}, mail: {} };
}

/** Merges in SQL, so that concurrent changes of different switches all persist. */
export function mergePreferenceOverrides(
  database: Database,
  { homeId, userId }: MemberKey,
  overrides: PreferenceOverrides,
): Promise<PreferenceOverrides> {
  return database
    .insertInto("notificationPreferences")
    .values({ homeId, userId, ...overrides })
    .onConflict((conflict) =>
      conflict.columns(["homeId", "userId"]).doUpdateSet({
        push: sql`notification_preferences.push || excluded.push`,
        mail: sql`notification_preferences.mail || excluded.mail`,
      }),
    )
    .returning(["push", "mail"])
    .executeTakeFirstOrThrow();
}
