import { LIMITS, SECOND_MS } from "@sillwatch/contract";
import type { EpochMs } from "../../domain/time";
import {
  deleteEventsBefore,
  lockRetention,
  purgeDeletedHome,
} from "../../infrastructure/postgres/queries/retention";
import { subtractMonths } from "../../infrastructure/time-zones";
import type { ServiceContext } from "../context";
import type { SweepTask } from "../SweepLoop";

const BATCH_EVENT_COUNT = 1_000;

/** Deletes events past the retention period and those of deleted homes. It locks no home. */
export const RETENTION_TASK: SweepTask = {
  name: "retention",
  intervalMs: 5 * SECOND_MS,
  runBatch: deleteExpiredEvents,
};

export function getRetentionCutoff(now: EpochMs): EpochMs {
  return subtractMonths(now, LIMITS.retentionMonths);
}

function deleteExpiredEvents({ database, clock }: ServiceContext): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    await lockRetention(transaction);
    const cutoff = getRetentionCutoff(clock.now());
    const expiredCount = await deleteEventsBefore(transaction, cutoff, BATCH_EVENT_COUNT);
    const hasPurged = await purgeDeletedHome(transaction, BATCH_EVENT_COUNT);
    return hasPurged || expiredCount === BATCH_EVENT_COUNT;
  });
}
