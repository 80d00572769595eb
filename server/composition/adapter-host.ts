import type { PushToken } from "@sillwatch/contract";
import type pg from "pg";
import type { AdapterHost } from "../domain/ports/Adapters";
import {
  deletePushToken,
  readPushTokens,
} from "../infrastructure/postgres/queries/adapter-push-tokens";
import { Batcher } from "../services/gateway-link/Batcher";

export function createAdapterHost(pool: pg.Pool): AdapterHost {
  // A push sender asks once for each send, so concurrent lookups share a query.
  const tokenBatcher = new Batcher<string[], PushToken[]>({
    processBatch: (userIdLists) => readPushTokenLists(pool, userIdLists),
    getItemSize: (userIds) => userIds.length,
    maxBatchSize: 1_000,
    maxQueueLength: 100_000,
  });
  return {
    pushTokensOf: (userIds) => tokenBatcher.submit(userIds),
    forgetPushToken: (token) => deletePushToken(pool, token),
  };
}

async function readPushTokenLists(pool: pg.Pool, userIdLists: string[][]): Promise<PushToken[][]> {
  const tokensByUserId = new Map<string, PushToken[]>(
    userIdLists.flat().map((userId) => [userId, []]),
  );
  for (const token of await readPushTokens(pool, [...tokensByUserId.keys()])) {
    tokensByUserId.get(token.userId)?.push(token);
  }
  return userIdLists.map((userIds) =>
    userIds.flatMap((userId) => tokensByUserId.get(userId) ?? []),
  );
}
