import type { Language, RouteInput, Session } from "@sillwatch/contract";
import { v7 as createId } from "uuid";
import type { UserRecord } from "../../domain/accounts/records";
import { getDefaultDisplayName } from "../../domain/accounts/user";
import type { EpochMs } from "../../domain/time";
import type { Database } from "../../infrastructure/postgres/database";
import { listSessionIds } from "../../infrastructure/postgres/queries/sessions";
import { insertOrLockUser, updateUser } from "../../infrastructure/postgres/queries/users";
import type { ServiceContext } from "../context";
import { redeemMailedCode, sendMailedCode } from "./mailed-codes";
import { endSessions, openSession } from "./sessions";

/** Never reads `users`, so that known and unknown addresses get the same answer in the same time. */
export function requestMagicCode(
  context: ServiceContext,
  language: Language,
  email: string,
): Promise<void> {
  return sendMailedCode(context, { email, purpose: "magic" }, language);
}

/** Signs in, after creating the account if the address has none. */
export function signInWithMagicCode(
  context: ServiceContext,
  language: Language,
  { email, code }: Required<RouteInput<"POST /auth/magic">>,
): Promise<Session> {
  return redeemMailedCode(context, { email, purpose: "magic" }, code, async (transaction) => {
    const now = context.clock.now();
    const user = await insertOrLockUser(transaction, {
      id: createId(),
      email,
      displayName: getDefaultDisplayName(email),
      passwordHash: null,
      emailVerifiedAt: now,
      language,
      createdAt: now,
    });
    return user.emailVerifiedAt === null
      ? claimUnverifiedAccount(transaction, user, now)
      : openSession(transaction, user, "magic", now);
  });
}

/** Someone else may have registered the address, so the earlier password and sessions end. */
async function claimUnverifiedAccount(
  transaction: Database,
  { id }: UserRecord,
  now: EpochMs,
): Promise<Session> {
  await endSessions(transaction, await listSessionIds(transaction, id));
  const user = await updateUser(transaction, id, { passwordHash: null, emailVerifiedAt: now });
  return { ...(await openSession(transaction, user, "magic", now)), passwordCleared: true };
}
