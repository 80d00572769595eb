import type { Job } from "graphile-worker";

/** Lower values run first, so a backlog of retries or routine mail delays no new alarm. */
export const JOB_PRIORITIES = { urgent: 0, urgentRetry: 1, routine: 2, routineRetry: 3 };

export type JobSpec = {
  task: string;
  payload: object;
  priority: number;
  delayMs?: number;
  /** A job with the same key is replaced. */
  key?: string;
};

/** The part of a retry job's payload that describes the jobs before it. */
export type RetryState = {
  retryCount: number;
  /** When the first job was queued, in epoch milliseconds of PostgreSQL's time. */
  queuedAt: number;
};

export type JobAttempt = RetryState & { jobId: string; task: string };

export function getJobAttempt(job: Job): JobAttempt {
  const { retryCount = 0, queuedAt = job.created_at.getTime() } =
    job.payload as Partial<RetryState>;
  return { jobId: job.id, task: job.task_identifier, retryCount, queuedAt };
}

/** A retry is a new job, because graphile-worker's own backoff cannot be capped. */
export function buildRetryJob(
  attempt: JobAttempt,
  payload: object,
  { isUrgent, delayMs }: { isUrgent: boolean; delayMs: number },
): JobSpec {
  const retryState: RetryState = { retryCount: attempt.retryCount + 1, queuedAt: attempt.queuedAt };
  return {
    task: attempt.task,
    payload: { ...payload, ...retryState },
    priority: isUrgent ? JOB_PRIORITIES.urgentRetry : JOB_PRIORITIES.routineRetry,
    delayMs,
    key: getRetryJobKey(attempt),
  };
}

/** Starts with `queuedAt` for the age metric, because the `jobs` view shows keys but no payloads. */
export function getRetryJobKey({ queuedAt, jobId }: JobAttempt): string {
  return `${queuedAt}:${jobId}`;
}

/** The SQL call that queues the JobSpec in a JSON column named `job`. */
export const ADD_JOB_SQL = `graphile_worker.add_job(
  job->>'task',
  job->'payload',
  run_at => now() + (job->>'delayMs')::int * interval '1 millisecond',
  job_key => job->>'key',
  priority => (job->>'priority')::int
)`;
