import type { Role } from "@sillwatch/contract";
import { sql } from "kysely";
import type { Database } from "../database";

/** A table whose rows each belong to one home. */
export type HomeResourceTable = "homes" | "sensors" | "events";

/** Returns the user's membership of the home that the row `resourceId` belongs to. */
export function findMembership(
  database: Database,
  userId: string,
  table: HomeResourceTable,
  resourceId: string,
): Promise<{ homeId: string; role: Role } | undefined> {
  const homeId =
    table === "homes"
      ? resourceId
      : database.selectFrom(table).select("homeId").where("id", "=", resourceId);
  return database
    .selectFrom("memberships")
    .select(["homeId", "role"])
    .where("userId", "=", userId)
    .where("homeId", "=", homeId)
    .executeTakeFirst();
}

/** Maps each of `sessionIds` that still exists to the ids of its user's homes. */
export async function readSessionHomeIds(
  database: Database,
  sessionIds: string[],
): Promise<Map<string, string[]>> {
  const rows = await database
    .selectFrom("sessions")
    .select([
      "id",
      sql<string[]>`array(select home_id from memberships where user_id = sessions.user_id)`.as(
        "homeIds",
      ),
    ])
    .where("id", "=", sql<string>`any(${sessionIds})`)
    .execute();
  return new Map(rows.map(({ id, homeIds }) => [id, homeIds]));
}
