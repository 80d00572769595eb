import type { Role } from "@sillwatch/contract";
import { sql } from "kysely";
import type { HomeRecord } from "../../../domain/home/state";
import type { Database } from "../database";

/** Locks the user first, so that concurrent requests cannot both pass a limit on the count. */
export async function lockOwnedHomeCount(transaction: Database, userId: string): Promise<number> {
  await transaction
    .selectFrom("users")
    .select("id")
    .where("id", "=", userId)
    .forNoKeyUpdate()
    .execute();
  const { homeCount } = await transaction
    .selectFrom("homes")
    .select(({ fn }) => fn.countAll<number>().as("homeCount"))
    .where("ownerId", "=", userId)
    .executeTakeFirstOrThrow();
  return homeCount;
}

export async function insertHome(transaction: Database, home: HomeRecord): Promise<void> {
  // pg would send a JavaScript array as a PostgreSQL array, not as JSON.
  const recentIncidents = sql<
    HomeRecord["recentIncidents"]
  >`${JSON.stringify(home.recentIncidents)}`;
  await transaction
    .insertInto("homes")
    .values({ ...home, recentIncidents })
    .execute();
  await transaction
    .insertInto("memberships")
    .values({ homeId: home.id, userId: home.ownerId, role: "owner", joinedAt: home.createdAt })
    .execute();
}

/** Deletes the home and marks its events for deletion. Returns null if it does not exist. */
export async function deleteHomeRow(
  transaction: Database,
  homeId: string,
): Promise<{ members: { userId: string }[]; gateways: { serial: string }[] } | null> {
  const home = await transaction
    .selectFrom("homes")
    .select("id")
    .where("id", "=", homeId)
    .forUpdate()
    .executeTakeFirst();
  if (!home) return null;

  const members = await transaction
    .deleteFrom("memberships")
    .where("homeId", "=", homeId)
    .returning("userId")
    .execute();
  const gateways = await transaction
    .deleteFrom("gateways")
    .where("homeId", "=", homeId)
    .returning("serial")
    .execute();
  await transaction.deleteFrom("homes").where("id", "=", homeId).execute();
  await transaction.insertInto("deletedHomes").values({ homeId }).execute();
  return { members, gateways };
}

export function listUserMemberships(
  database: Database,
  userId: string,
): Promise<{ homeId: string; role: Role }[]> {
  return database
    .selectFrom("memberships")
    .select(["homeId", "role"])
    .where("userId", "=", userId)
    .orderBy("joinedAt")
    .orderBy("homeId")
    .execute();
}
