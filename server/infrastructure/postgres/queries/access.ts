import type { Role } from "@sillwatch/contract";
import { sql } from "kysely";
import type pg from "pg";
import type { Database } from "../database";

/** A table whose rows each belong to one home. */
export type HomeResourceTable = "homes" | "sensors" | "events";

const HOME_ID_SQL: Record<HomeResourceTable, string> = {
  homes: "$2",
  sensors: "(select home_id from sensors where id = $2)",
  events: "(select home_id from events where id = $2)",
};

/**
 * Returns the user's membership of the home that the row `resourceId` belongs to. It runs for most
 * app calls, so it is a prepared statement instead of a Kysely query.
 */
export async function findMembership(
  pool: pg.Pool,
  userId: string,
  table: HomeResourceTable,
  resourceId: string,
): Promise<{ homeId: string; role: Role } | undefined> {
  const { rows } = await pool.query({
    name: `find-membership-by-${table}`,
    text: `select home_id as "homeId", role from memberships
      where user_id = $1 and home_id = ${HOME_ID_SQL[table]}`,
    values: [userId, resourceId],
  });
  return rows[0];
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
