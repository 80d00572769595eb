import type { Job } from "graphile-worker";

/** Lower values run first, so a backlog of retries or routine mail delays no new alarm. */
export const JOB_PRIORITIES = { urgent: 0, urgentRetry: 10, routine: 20, routineRetry: 30 };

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
export function getRetryJobKey({
  queuedAt,
  jobId,
}: Pick<JobAttempt, "queuedAt" | "jobId">): string {
  return `${queuedAt}:${jobId}`;
}

/** The alias and columns with which `json_to_record` or `json_to_recordset` reads a JobSpec. */
export const JOB_SPEC_ALIAS =
  'spec (task text, payload json, priority int, "delayMs" int, key text)';

/** Queues each `spec` row of the FROM clause `source`. One call for all costs far less than one each. */
export function buildAddJobsSql(source: string): string {
  return `select count(*) from (
    select array_agg((
      spec.task, spec.payload, null, now() + spec."delayMs" * interval '1 millisecond', null,
      spec.key, spec.priority, null
    )::graphile_worker.job_spec) as specs
    from ${source} having count(*) > 0
  ) as batch, graphile_worker.add_jobs(specs)`;
}
