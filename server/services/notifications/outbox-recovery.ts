import { queueJobs } from "../../infrastructure/jobs/job-queue";
import { buildNoticeJobs } from "../../infrastructure/jobs/notice-jobs";
import { takeAbandonedEntry } from "../../infrastructure/jobs/notice-outbox";
import type { SweepTask } from "../SweepLoop";

/** Queues the notices that a process committed but did not relay, after a crash or a database fault. */
export const OUTBOX_RECOVERY_TASK: SweepTask = {
  name: "outbox_recovery",
  intervalMs: 1_000,
  runBatch: ({ database }) =>
    database.transaction().execute(async (transaction) => {
      const entry = await takeAbandonedEntry(transaction);
      if (!entry) return false;
      const queuedAt = entry.createdAt.getTime();
      const jobs = buildNoticeJobs(entry.notices).map((job) => ({
        ...job,
        payload: { ...job.payload, queuedAt },
      }));
      await queueJobs(transaction, jobs);
      return true;
    }),
};
