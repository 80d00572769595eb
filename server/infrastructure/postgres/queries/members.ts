import type { Database } from "../database";
import type { Tables } from "../tables";

type Membership = Tables["memberships"];

/** Returns the owner first, then the members in order of joining. */
export function readMembers(
  database: Database,
  homeId: string,
): Promise<(Membership & { displayName: string; email: string })[]> {
  return database
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .select(["homeId", "userId", "role", "joinedAt", "displayName", "email"])
    .where("homeId", "=", homeId)
    .orderBy((expression) => expression("role", "=", "owner"), "desc")
    .orderBy("joinedAt")
    .orderBy("userId")
    .execute();
}

export async function countMembers(database: Database, homeId: string): Promise<number> {
  const { memberCount } = await database
    .selectFrom("memberships")
    .select(({ fn }) => fn.countAll<number>().as("memberCount"))
    .where("homeId", "=", homeId)
    .executeTakeFirstOrThrow();
  return memberCount;
}

export async function isMember(
  database: Database,
  homeId: string,
  userId: string,
): Promise<boolean> {
  const membership = await database
    .selectFrom("memberships")
    .select("role")
    .where("homeId", "=", homeId)
    .where("userId", "=", userId)
    .executeTakeFirst();
  return membership !== undefined;
}

export async function insertMembership(
  transaction: Database,
  membership: Membership,
): Promise<void> {
  await transaction.insertInto("memberships").values(membership).execute();
}

/** Returns whether the membership existed. */
export async function deleteMembership(
  transaction: Database,
  homeId: string,
  userId: string,
): Promise<boolean> {
  const { numDeletedRows } = await transaction
    .deleteFrom("memberships")
    .where("homeId", "=", homeId)
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
