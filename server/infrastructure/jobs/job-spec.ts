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

/**
 * A retry is a new job, because graphile-worker's own backoff cannot be capped. Its key starts
 * with `queuedAt`, because the public `jobs` view shows keys but not payloads.
 */
export function buildRetryJob(
  { jobId, task, retryCount, queuedAt }: JobAttempt,
  { payload, priority, delayMs }: Required<Pick<JobSpec, "payload" | "priority" | "delayMs">>,
): Required<JobSpec> {
  return {
    task,
    payload: { ...payload, retryCount: retryCount + 1, queuedAt },
    priority,
    delayMs,
    key: `${queuedAt}:${jobId}:${priority}`,
  };
}

/** The SQL call that queues the JobSpec in a JSON column named `job`. */
export const ADD_JOB_SQL = `graphile_worker.add_job(
  job->>'task',
  job->'payload',
  run_at => now() + (job->>'delayMs')::int * interval '1 millisecond',
  job_key => job->>'key',
  priority => (job->>'priority')::int
)`;
