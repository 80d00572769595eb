import type { Language, RouteInput, Session, User } from "@sillwatch/contract";
import { v7 as createId } from "uuid";
import { canResetPassword, getDefaultDisplayName, toUser } from "../../domain/accounts/user";
import { RefusalError } from "../../domain/RefusalError";
import { hashPassword, verifyPassword } from "../../infrastructure/passwords";
import { deleteHits } from "../../infrastructure/postgres/queries/rate-limit-hits";
import { findSession, listSessionIds } from "../../infrastructure/postgres/queries/sessions";
import {
  findUserByEmail,
  insertOrLockUser,
  lockUser,
  updateUser,
} from "../../infrastructure/postgres/queries/users";
import type { Caller } from "../access";
import type { ServiceContext } from "../context";
import { getAccount, updateAccount } from "./account-state";
import { limitFailedAttempts } from "./attempt-limit";
import { queueCodeMail } from "./mailed-codes";
import { endSessions, openSession } from "./sessions";

/** Keyed by address, so that known and unknown addresses reach the limit alike. */
const getSignInCounterKey = (email: string): string => `password:email:${email}`;

export async function signUp(
  context: ServiceContext,
  { language }: { language: Language },
  { email, password, displayName }: RouteInput<"POST /auth/signup">,
): Promise<Session> {
  const newUser = {
    id: createId(),
    email,
    displayName: displayName ?? getDefaultDisplayName(email),
    passwordHash: await hashPassword(password),
    emailVerifiedAt: null,
    language,
    createdAt: context.clock.now(),
  };
  return context.database.transaction().execute(async (transaction) => {
    const user = await insertOrLockUser(transaction, newUser);
    if (user.id !== newUser.id) throw new RefusalError("emailTaken", "email");
    // An address at its mail limit still signs up, and can ask for the code later.
    await queueCodeMail(context, transaction, { email, purpose: "verify" }, language);
    return openSession(transaction, user, "password", user.createdAt);
  });
}

export async function signIn(
  context: ServiceContext,
  _caller: unknown,
  { email, password }: RouteInput<"POST /auth/login">,
): Promise<Session> {
  const { database, clock } = context;
  const verifiedUser = await limitFailedAttempts(
    context,
    [getSignInCounterKey(email)],
    async () => {
      const user = await findUserByEmail(database, email);
      const isCorrect = await verifyPassword(user?.passwordHash ?? null, password);
      return user && isCorrect ? user : null;
    },
  );
  if (!verifiedUser) throw new RefusalError("wrongCredentials", "password");

  return database.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, verifiedUser.id);
    // The password may have been changed or cleared while it was being verified.
    if (!user || user.passwordHash !== verifiedUser.passwordHash) {
      throw new RefusalError("wrongCredentials", "password");
    }
    return openSession(transaction, user, "password", clock.now());
  });
}

/** Ends the user's other sessions, and lets the new password sign in at once. */
export async function changePassword(
  context: ServiceContext,
  caller: Caller,
  { currentPassword, newPassword }: RouteInput<"POST /me/password">,
): Promise<User> {
  await authorizePasswordChange(context, caller, currentPassword);
  const passwordHash = await hashPassword(newPassword);

  return updateAccount(context, caller, async (user, transaction) => {
    const sessionIds = await listSessionIds(transaction, user.id);
    const otherSessionIds = sessionIds.filter((sessionId) => sessionId !== caller.sessionId);
    await endSessions(transaction, otherSessionIds);
    await deleteHits(transaction, getSignInCounterKey(user.email));
    return toUser(await updateUser(transaction, user.id, { passwordHash }));
  });
}

async function authorizePasswordChange(
  context: ServiceContext,
  caller: Caller,
  currentPassword: string | undefined,
): Promise<void> {
  const user = await getAccount(context, caller);
  if (user.passwordHash === null) return;
  const session = await findSession(context.database, caller.sessionId);
  if (session && canResetPassword(session, context.clock.now())) return;
  if (!currentPassword) throw new RefusalError("currentPasswordRequired", "currentPassword");

  // Not the sign-in counter, which anyone who knows the address can exhaust.
  const verifiedUser = await limitFailedAttempts(context, [`password:user:${user.id}`], async () =>
    (await verifyPassword(user.passwordHash, currentPassword)) ? user : null,
  );
  if (!verifiedUser) throw new RefusalError("wrongCurrentPassword", "currentPassword");
}
