import { type Delivery, toAddressedNotices } from "../../domain/notifications/delivery";
import { isUrgent } from "../../domain/notifications/notice";
import { getRetryDelayMs, isRetryable } from "../../domain/notifications/retry-policy";
import { queueJob, removeJob } from "../../infrastructure/jobs/job-queue";
import { buildRetryJob, getRetryJobKey, type JobAttempt } from "../../infrastructure/jobs/job-spec";
import type { NoticeJobPayload } from "../../infrastructure/jobs/notice-jobs";
import { recordResults, resolveDeliveries } from "./deliveries";
import type { DeliveryContext } from "./delivery-context";
import { PUSH_TIMEOUT_MS } from "./PushDispatcher";

/**
 * Pushes each notice to each of its recipients. If a send is slow, the job queues its retry in
 * advance and frees the worker; the retry is narrowed or removed once the outcome is known.
 */
export async function pushNotices(
  context: DeliveryContext,
  { notices }: NoticeJobPayload,
  attempt: JobAttempt,
): Promise<void> {
  const { pushDispatcher, priorityGate, database, log } = context;
  const deliveries = await priorityGate.runUrgentWork(() =>
    resolveDeliveries(context, notices, "push"),
  );
  const sending = pushDispatcher.sendPushes(deliveries, attempt.queuedAt);
  const isFinished = await pushDispatcher.waitForSends(sending);
  await recordResults(context, deliveries);
  await queueRetry(context, deliveries, attempt, isFinished ? 0 : PUSH_TIMEOUT_MS);
  if (isFinished) return;

  sending
    .then(async () => {
      await recordResults(context, deliveries);
      const isQueued = await queueRetry(context, deliveries, attempt, 0);
      if (!isQueued) await removeJob(database, getRetryJobKey(attempt));
    })
    .catch((error: unknown) =>
      log.warn({ err: error }, "The results of slow pushes were not stored"),
    );
}

/** Queues one job for the sends that have not succeeded. Returns false if there are none. */
async function queueRetry(
  { database, clock }: DeliveryContext,
  deliveries: Delivery[],
  attempt: JobAttempt,
  extraDelayMs: number,
): Promise<boolean> {
  const unsent = deliveries.filter(({ status }) => status === "pending" || status === "failed");
  const notices = toAddressedNotices(unsent).filter(({ event }) => isRetryable(event, clock.now()));
  if (notices.length === 0) return false;

  const hasUrgentNotice = notices.some(({ event }) => isUrgent(event));
  const retryClass = hasUrgentNotice ? "urgentPush" : "routinePush";
  const delayMs = getRetryDelayMs(retryClass, attempt.retryCount) + extraDelayMs;
  await queueJob(
    database,
    buildRetryJob(attempt, { notices }, { isUrgent: hasUrgentNotice, delayMs }),
  );
  return true;
}
