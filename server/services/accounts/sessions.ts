import { DAY_MS, HOUR_MS, LIMITS, type Session } from "@sillwatch/contract";
import { v7 as createId } from "uuid";
import type { UserRecord } from "../../domain/accounts/records";
import { toUser } from "../../domain/accounts/user";
import { RefusalError } from "../../domain/RefusalError";
import type { EpochMs } from "../../domain/time";
import { publishBroadcasts } from "../../infrastructure/postgres/broadcast-channel";
import type { Database } from "../../infrastructure/postgres/database";
import {
  deleteSessions,
  findSessionUser,
  insertSession,
  listSessionIds,
  updateLastUsedAt,
} from "../../infrastructure/postgres/queries/sessions";
import { createRandomToken, hashSecret } from "../../infrastructure/secrets";
import type { Caller, SessionUser } from "../access";
import type { ServiceContext } from "../context";
import { updateAccount } from "./account-state";

export const SESSION_IDLE_TIMEOUT_MS = LIMITS.sessionIdleDays * DAY_MS;

/** `lastUsedAt` is written at most this often, so that most calls only read. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;

export async function authenticateToken(
  { database, pool, clock }: ServiceContext,
  token: string,
): Promise<SessionUser> {
  const now = clock.now();
  const session = token === "" ? undefined : await findSessionUser(pool, hashSecret(token));
  if (!session || now - session.lastUsedAt >= SESSION_IDLE_TIMEOUT_MS) {
    throw new RefusalError("notSignedIn");
  }
  const { lastUsedAt, ...user } = session;
  if (now - lastUsedAt >= LAST_USED_RESOLUTION_MS) {
    await updateLastUsedAt(database, user.sessionId, now);
  }
  return user;
}

export async function openSession(
  transaction: Database,
  user: UserRecord,
  method: "password" | "magic",
  now: EpochMs,
): Promise<Session> {
  const token = createRandomToken();
  await insertSession(transaction, {
    id: createId(),
    tokenHash: hashSecret(token),
    userId: user.id,
    lastUsedAt: now,
    magicSignInAt: method === "magic" ? now : null,
  });
  return { token, user: toUser(user), passwordCleared: false };
}

/** Ends the sessions' tokens, push tokens and sockets when `transaction` commits. */
export async function endSessions(transaction: Database, sessionIds: string[]): Promise<void> {
  if (sessionIds.length === 0) return;
  await deleteSessions(transaction, sessionIds);
  await disconnectSessions(transaction, sessionIds);
}

export function disconnectSessions(transaction: Database, sessionIds: string[]): Promise<void> {
  return publishBroadcasts(
    transaction,
    sessionIds.map((sessionId) => ({ kind: "sessionEnded", sessionId })),
  );
}

export function signOut(context: ServiceContext, caller: Caller): Promise<void> {
  return updateAccount(context, caller, (_user, transaction) =>
    endSessions(transaction, [caller.sessionId]),
  );
}

export function signOutEverywhere(context: ServiceContext, caller: Caller): Promise<void> {
  return updateAccount(context, caller, async (user, transaction) =>
    endSessions(transaction, await listSessionIds(transaction, user.id)),
  );
}
