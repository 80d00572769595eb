import type { UserRecord } from "../../domain/accounts/records";
import { RefusalError } from "../../domain/RefusalError";
import type { Database } from "../../infrastructure/postgres/database";
import { findSession } from "../../infrastructure/postgres/queries/sessions";
import { findUser, lockUser } from "../../infrastructure/postgres/queries/users";
import type { Caller } from "../access";
import type { ServiceContext } from "../context";

export async function getAccount(
  { database }: ServiceContext,
  { userId }: Caller,
): Promise<UserRecord> {
  const user = await findUser(database, userId);
  if (!user) throw new RefusalError("notSignedIn");
  return user;
}

/** Locks the caller's user, and refuses a session that has ended since it was authenticated. */
export async function lockAccount(
  transaction: Database,
  { userId, sessionId }: Caller,
): Promise<UserRecord> {
  const user = await lockUser(transaction, userId);
  const session = await findSession(transaction, sessionId);
  if (!user || !session) throw new RefusalError("notSignedIn");
  return user;
}

/** Runs `update` in a transaction that holds the lock on the caller's user. */
export function updateAccount<Result>(
  { database }: ServiceContext,
  caller: Caller,
  update: (user: UserRecord, transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database
    .transaction()
    .execute(async (transaction) => update(await lockAccount(transaction, caller), transaction));
}
