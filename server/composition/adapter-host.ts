import type { PushToken } from "@sillwatch/contract";
import type { AdapterHost } from "../domain/ports/Adapters";
import type { Database } from "../infrastructure/postgres/database";
import {
  deletePushToken,
  readPushTokens,
} from "../infrastructure/postgres/queries/adapter-push-tokens";
import { Batcher } from "../services/gateway-link/Batcher";

export function createAdapterHost(database: Database): AdapterHost {
  // A push sender asks once for each send, so concurrent lookups share a query.
  const tokenBatcher = new Batcher<string[], PushToken[]>({
    processBatch: (userIdLists) => readPushTokenLists(database, userIdLists),
    getItemSize: (userIds) => userIds.length,
    maxBatchSize: 1_000,
    maxQueueLength: 100_000,
  });
  return {
    pushTokensOf: (userIds) => tokenBatcher.submit(userIds),
    forgetPushToken: (token) => deletePushToken(database, token),
  };
}

async function readPushTokenLists(
  database: Database,
  userIdLists: string[][],
): Promise<PushToken[][]> {
  const tokensByUserId = new Map<string, PushToken[]>(
    userIdLists.flat().map((userId) => [userId, []]),
  );
  for (const token of await readPushTokens(database, [...tokensByUserId.keys()])) {
    tokensByUserId.get(token.userId)?.push(token);
  }
  return userIdLists.map((userIds) =>
    userIds.flatMap((userId) => tokensByUserId.get(userId) ?? []),
  );
}
