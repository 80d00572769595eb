import type { RouteInput, User } from "@sillwatch/contract";
import { toUser } from "../../domain/accounts/user";
import { createInvalidateBroadcast } from "../../domain/broadcast";
import { RefusalError } from "../../domain/RefusalError";
import { publishBroadcasts } from "../../infrastructure/postgres/broadcast-channel";
import type { Database } from "../../infrastructure/postgres/database";
import {
  listUserMemberships,
  lockOwnedHomeCount,
} from "../../infrastructure/postgres/queries/homes";
import { listSessionIds } from "../../infrastructure/postgres/queries/sessions";
import { deleteUser, updateUser } from "../../infrastructure/postgres/queries/users";
import type { Caller } from "../access";
import type { ServiceContext } from "../context";
import { getAccount, updateAccount } from "./account-state";
import { endSessions } from "./sessions";

export async function getProfile(context: ServiceContext, caller: Caller): Promise<User> {
  return toUser(await getAccount(context, caller));
}

export function updateProfile(
  context: ServiceContext,
  caller: Caller,
  input: RouteInput<"PATCH /me">,
): Promise<User> {
  return updateAccount(context, caller, async (user, transaction) => {
    const { displayName = user.displayName, language = user.language } = input;
    if (displayName !== user.displayName) await invalidateUserHomes(transaction, user.id);
    return toUser(await updateUser(transaction, user.id, { displayName, language }));
  });
}

/** Memberships are deleted by cascade. Events keep the user's id, which then has no name. */
export function deleteAccount(context: ServiceContext, caller: Caller): Promise<void> {
  return updateAccount(context, caller, async ({ id }, transaction) => {
    const ownedHomeCount = await lockOwnedHomeCount(transaction, id);
    if (ownedHomeCount > 0) throw new RefusalError("accountOwnsHomes");

    await endSessions(transaction, await listSessionIds(transaction, id));
    await invalidateUserHomes(transaction, id);
    await deleteUser(transaction, id);
  });
}

async function invalidateUserHomes(transaction: Database, userId: string): Promise<void> {
  const memberships = await listUserMemberships(transaction, userId);
  const broadcasts = memberships.map(({ homeId }) => createInvalidateBroadcast(homeId));
  await publishBroadcasts(transaction, broadcasts);
}
