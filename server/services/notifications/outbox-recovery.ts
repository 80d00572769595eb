import { queueJobs } from "../../infrastructure/jobs/job-queue";
import { buildNoticeJobs } from "../../infrastructure/jobs/notice-jobs";
import { takeAbandonedEntries } from "../../infrastructure/jobs/notice-outbox";
import type { SweepTask } from "../SweepLoop";

const BATCH_ENTRY_COUNT = 50;

/** Queues the notices that a process committed but did not relay, after a crash or a database fault. */
export const OUTBOX_RECOVERY_TASK: SweepTask = {
  name: "outbox_recovery",
  intervalMs: 1_000,
  runBatch: ({ database }) =>
    database.transaction().execute(async (transaction) => {
      const noticeLists = await takeAbandonedEntries(transaction, BATCH_ENTRY_COUNT);
      if (noticeLists.length === 0) return false;
      await queueJobs(
        transaction,
        noticeLists.flatMap((notices) => buildNoticeJobs(notices)),
      );
      return true;
    }),
};
