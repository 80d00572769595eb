import { LIMITS, MINUTE_MS } from "@sillwatch/contract";
import { RefusalError } from "../../domain/RefusalError";
import {
  insertHits,
  lockHitCount,
  readHitCount,
} from "../../infrastructure/postgres/queries/rate-limit-hits";
import type { ServiceContext } from "../context";

const WINDOW_MS = LIMITS.failedAttemptWindowMinutes * MINUTE_MS;

/**
 * Runs `attempt` unless one of `counterKeys` is at its limit. A null result counts as a failure;
 * a thrown error does not. `attempt` must have no side effects: it runs without a lock, and its
 * result, right or wrong, is discarded if concurrent failures reached the limit meanwhile.
 */
export async function limitFailedAttempts<Result>(
  { database, clock }: Pick<ServiceContext, "database" | "clock">,
  counterKeys: string[],
  attempt: () => Promise<Result | null>,
): Promise<Result | null> {
  assertBelowLimit(await readHitCount(database, counterKeys, clock.now()));
  const result = await attempt();

  await database.transaction().execute(async (transaction) => {
    const now = clock.now();
    assertBelowLimit(await lockHitCount(transaction, counterKeys, now));
    if (result === null) await insertHits(transaction, counterKeys, now + WINDOW_MS);
  });
  return result;
}

function assertBelowLimit(failureCount: number): void {
  if (failureCount >= LIMITS.failedAttempts) throw new RefusalError("tooManyAttempts");
}
