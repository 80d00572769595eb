import { randomUUID } from "node:crypto";
import { queueJobs } from "../../infrastructure/jobs/job-queue";
import { getRetryJobKey } from "../../infrastructure/jobs/job-spec";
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
        key: getRetryJobKey({ queuedAt, jobId: randomUUID() }),
        payload: { ...job.payload, queuedAt },
      }));
      await queueJobs(transaction, jobs);
      return true;
    }),
};
