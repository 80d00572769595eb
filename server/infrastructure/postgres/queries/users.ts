import type { UserRecord } from "../../../domain/accounts/records";
import type { Database } from "../database";

export function findUser(database: Database, userId: string): Promise<UserRecord | undefined> {
  return database.selectFrom("users").selectAll().where("id", "=", userId).executeTakeFirst();
}

export function findUserByEmail(
  database: Database,
  email: string,
): Promise<UserRecord | undefined> {
  return database.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();
}

/** Also blocks new rows that reference the user: sessions, memberships and homes. */
export function lockUser(transaction: Database, userId: string): Promise<UserRecord | undefined> {
  return transaction
    .selectFrom("users")
    .selectAll()
    .where("id", "=", userId)
    .forUpdate()
    .executeTakeFirst();
}

/** Inserts `user` unless its address has an account. Returns that address's row, locked. */
export function insertOrLockUser(transaction: Database, user: UserRecord): Promise<UserRecord> {
  return transaction
    .insertInto("users")
    .values(user)
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email: user.email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateUser(
  transaction: Database,
  userId: string,
  changes: Partial<UserRecord>,
): Promise<UserRecord> {
  return transaction
    .updateTable("users")
    .set(changes)
    .where("id", "=", userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteUser(transaction: Database, userId: string): Promise<void> {
  await transaction.deleteFrom("users").where("id", "=", userId).execute();
}
