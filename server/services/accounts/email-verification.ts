import type { RouteInput, User } from "@sillwatch/contract";
import type { UserRecord } from "../../domain/accounts/records";
import { toUser } from "../../domain/accounts/user";
import { RefusalError } from "../../domain/RefusalError";
import { updateUser } from "../../infrastructure/postgres/queries/users";
import type { Caller } from "../access";
import type { ServiceContext } from "../context";
import { getAccount, lockAccount } from "./account-state";
import { redeemMailedCode, sendMailedCode } from "./mailed-codes";

export async function verifyEmail(
  context: ServiceContext,
  caller: Caller,
  { code }: RouteInput<"POST /auth/verify">,
): Promise<User> {
  const { email } = await getUnverifiedAccount(context, caller);
  return redeemMailedCode(context, { email, purpose: "verify" }, code, async (transaction) => {
    const { id } = await lockAccount(transaction, caller);
    return toUser(await updateUser(transaction, id, { emailVerifiedAt: context.clock.now() }));
  });
}

export async function resendVerificationCode(
  context: ServiceContext,
  caller: Caller,
): Promise<void> {
  const { email, language } = await getUnverifiedAccount(context, caller);
  await sendMailedCode(context, { email, purpose: "verify" }, language);
}

async function getUnverifiedAccount(context: ServiceContext, caller: Caller): Promise<UserRecord> {
  const user = await getAccount(context, caller);
  if (user.emailVerifiedAt !== null) throw new RefusalError("emailAlreadyVerified");
  return user;
}
