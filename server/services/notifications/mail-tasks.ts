import {
  type Delivery,
  isRecorded,
  toAddressedNotices,
  toDeliveryRecord,
} from "../../domain/notifications/delivery";
import type { MailContent } from "../../domain/notifications/mail-content";
import { isUrgent } from "../../domain/notifications/notice";
import { getRetryDelayMs, isRetryable } from "../../domain/notifications/retry-policy";
import { buildAccountMailContent } from "../../i18n/code-mail";
import { queueJob } from "../../infrastructure/jobs/job-queue";
import {
  buildRetryJob,
  JOB_PRIORITIES,
  type JobAttempt,
  type JobSpec,
} from "../../infrastructure/jobs/job-spec";
import { MAIL_TASKS, type NoticeJobPayload } from "../../infrastructure/jobs/notice-jobs";
import type { AccountMailJobPayload } from "../../infrastructure/jobs/queue-mail";
import { describeSmtpError, isPermanentRejection } from "../../infrastructure/mail/Mailer";
import { saveDeliveries } from "../../infrastructure/postgres/queries/deliveries";
import { recordResults, resolveDeliveries } from "./deliveries";
import type { MailContext } from "./delivery-context";
import { buildNoticeMailContent } from "./notice-content";

/** Even a saturated process sends one mail a second on each connection. */
const MAX_MAIL_WAIT_MS = 1_000;

/** `failed` may succeed on a retry; `rejected` is permanent. */
type MailOutcome = "sent" | "failed" | "rejected";

/** Queues one job for each mail. A member already mailed for an incident is not mailed again. */
export async function queueNoticeMails(
  context: MailContext,
  { notices }: NoticeJobPayload,
): Promise<void> {
  await yieldToPushes(context);
  const deliveries = await resolveDeliveries(context, notices, "mail");
  const writes = deliveries.filter(isRecorded).map((delivery) => ({
    ...toDeliveryRecord(delivery),
    job: delivery.status === "pending" ? buildMailJob(delivery) : undefined,
  }));
  await saveDeliveries(context.pool, writes, { isResult: false });
}

/** Sends one notice to one member, unless that member has left or switched it off meanwhile. */
export async function sendNoticeMail(
  context: MailContext,
  payload: NoticeJobPayload,
  attempt: JobAttempt,
): Promise<void> {
  await yieldToPushes(context);
  const [delivery] = await resolveDeliveries(context, payload.notices, "mail");
  if (!delivery) return;
  const { notice, recipient, status } = delivery;
  if (status !== "pending" || !recipient.verifiedEmail) return recordResults(context, [delivery]);

  const { clock, publicUrl } = context;
  const content = buildNoticeMailContent(notice, recipient.language, clock.now(), publicUrl);
  const outcome = await sendMail(context, recipient.verifiedEmail, content);
  await recordResults(context, [{ ...delivery, status: outcome === "sent" ? "sent" : "failed" }]);
  if (outcome === "failed" && isRetryable(notice.event, clock.now())) {
    await queueRetry(context, payload, attempt, { isUrgent: isUrgent(notice.event) });
  }
}

export async function sendAccountMail(
  context: MailContext,
  { mail }: AccountMailJobPayload,
  attempt: JobAttempt,
): Promise<void> {
  if (context.clock.now() >= mail.expiresAt) return;

  const content = buildAccountMailContent(mail, context.publicUrl);
  const outcome = await sendMail(context, mail.to, content);
  if (outcome === "failed") await queueRetry(context, { mail }, attempt, { isUrgent: true });
}

/** A mail takes the CPU time of about ten alarms. Without a push sender, it is the alarm. */
async function yieldToPushes({ adapters, priorityGate }: MailContext): Promise<void> {
  if (adapters.push) await priorityGate.yieldToUrgentWork(MAX_MAIL_WAIT_MS);
}

async function sendMail(
  { mailer, deliveryMetrics, log, abortSignal }: MailContext,
  address: string,
  content: MailContent,
): Promise<MailOutcome> {
  let outcome: MailOutcome = "sent";
  try {
    await mailer.sendMail(address, content, abortSignal);
  } catch (error) {
    outcome = isPermanentRejection(error) ? "rejected" : "failed";
    log.warn({ ...describeSmtpError(error), outcome }, "A mail was not sent");
  }
  deliveryMetrics.sendCount.inc({ channel: "mail", outcome });
  return outcome;
}

function queueRetry(
  { database }: MailContext,
  payload: object,
  attempt: JobAttempt,
  options: { isUrgent: boolean },
): Promise<void> {
  const delayMs = getRetryDelayMs("mail", attempt.retryCount);
  return queueJob(database, buildRetryJob(attempt, payload, { ...options, delayMs }));
}

function buildMailJob(delivery: Delivery): JobSpec {
  const payload: NoticeJobPayload = { notices: toAddressedNotices([delivery]) };
  const priority = isUrgent(delivery.notice.event) ? JOB_PRIORITIES.urgent : JOB_PRIORITIES.routine;
  // Ahead of the jobs that would queue more, so that a backlog stays a few large rows.
  return { task: MAIL_TASKS.notice, payload, priority: priority - 1 };
}
