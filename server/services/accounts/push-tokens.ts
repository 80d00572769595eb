import type { RouteInput } from "@sillwatch/contract";
import {
  trimPushTokens,
  upsertPushToken,
} from "../../infrastructure/postgres/queries/session-push-tokens";
import type { Caller } from "../access";
import type { ServiceContext } from "../context";
import { updateAccount } from "./account-state";

const MAX_PUSH_TOKENS_PER_SESSION = 5;

/** A token belongs to its latest registrant, so a phone never receives a previous user's pushes. */
export function registerPushToken(
  context: ServiceContext,
  caller: Caller,
  { token, platform }: RouteInput<"POST /push-tokens">,
): Promise<void> {
  const { userId, sessionId } = caller;
  return updateAccount(context, caller, async (_user, transaction) => {
    await upsertPushToken(transaction, { token, platform, userId, sessionId });
    await trimPushTokens(transaction, sessionId, MAX_PUSH_TOKENS_PER_SESSION);
  });
}

export function unregisterPushTokens(
  { database }: ServiceContext,
  { sessionId }: Caller,
): Promise<void> {
  return trimPushTokens(database, sessionId, 0);
}
