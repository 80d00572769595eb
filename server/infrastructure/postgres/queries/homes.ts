import { sql } from "kysely";
import type { HomeRecord } from "../../../domain/home/state";
import type { HomeOverview } from "../../../domain/views/home-view";
import type { Database } from "../database";
import { IS_UNREVIEWED_ALERT } from "./alerts";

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
): Promise<{ homeId: string }[]> {
  return database.selectFrom("memberships").select("homeId").where("userId", "=", userId).execute();
}

/** Returns the user's homes in the order of joining. */
export function listHomeOverviews(database: Database, userId: string): Promise<HomeOverview[]> {
  const sensorGroups = sql<HomeOverview["sensorGroups"]>`(
    select coalesce(json_agg(sensor_group), '[]') from (
      select status collate "C", watch_over_since is not null as "watchOver",
        is_open as "isOpen", count(*)
      from sensors where home_id = memberships.home_id group by 1, 2, 3
    ) as sensor_group)`;
  // The order selects the index `events_unreviewed`; for EXISTS, PostgreSQL may scan the table.
  const hasUnreviewedAlerts = sql<boolean>`(
    select true from events where home_id = memberships.home_id and ${IS_UNREVIEWED_ALERT}
    order by occurred_at desc limit 1) is true`;
  return database
    .selectFrom("memberships")
    .select(["homeId", "role"])
    .select([sensorGroups.as("sensorGroups"), hasUnreviewedAlerts.as("hasUnreviewedAlerts")])
    .where("userId", "=", userId)
    .orderBy("joinedAt")
    .orderBy("homeId")
    .execute();
}
