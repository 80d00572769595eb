import type { Task } from "graphile-worker";
import { JobRunner } from "../infrastructure/jobs/JobRunner";
import { getJobAttempt, type JobAttempt } from "../infrastructure/jobs/job-spec";
import { MAIL_TASKS, NOTICE_TASKS } from "../infrastructure/jobs/notice-jobs";
import type { WorkerPoolSpec } from "../infrastructure/jobs/worker-pool";
import { Mailer, SMTP_CONNECTION_COUNT } from "../infrastructure/mail/Mailer";
import { createDatabase } from "../infrastructure/postgres/database";
import type { ServiceContext } from "../services/context";
import type { DeliveryContext } from "../services/notifications/delivery-context";
import { registerDeliveryMetrics } from "../services/notifications/delivery-metrics";
import {
  queueNoticeMails,
  sendAccountMail,
  sendNoticeMail,
} from "../services/notifications/mail-tasks";
import { PUSH_WORKER_COUNT, PushDispatcher } from "../services/notifications/PushDispatcher";
import { pushNotices } from "../services/notifications/push-task";
import { SentDeliveryCache } from "../services/notifications/SentDeliveryCache";
import type { Settings } from "./settings";

type TaskHandler<Payload> = (
  context: DeliveryContext,
  payload: Payload,
  attempt: JobAttempt,
) => Promise<void>;

/** Starts the workers that send queued pushes and mail. */
export async function startDelivery(
  context: ServiceContext,
  { databaseUrl, smtpUrl, mailFrom }: Settings,
): Promise<{ close(): Promise<void> }> {
  const mailer = new Mailer(smtpUrl, mailFrom);
  const deliveryMetrics = registerDeliveryMetrics(context);
  const pushDispatcher = new PushDispatcher(context, deliveryMetrics);
  const sentDeliveries = new SentDeliveryCache();
  const sharedContext = { ...context, mailer, deliveryMetrics, pushDispatcher, sentDeliveries };
  const runner = new JobRunner({
    databaseUrl,
    log: context.log,
    createSpecs: (pool, abortSignal) =>
      createSpecs({ ...sharedContext, pool, abortSignal, database: createDatabase(pool) }),
  });
  return {
    async close() {
      await runner.close();
      mailer.close();
    },
  };
}

/** The tasks that wait for SMTP have workers of their own, so slow mail never delays a push. */
function createSpecs(context: DeliveryContext): WorkerPoolSpec[] {
  return [
    {
      concurrency: PUSH_WORKER_COUNT,
      tasks: {
        [NOTICE_TASKS.push]: createTask(context, pushNotices),
        [NOTICE_TASKS.mail]: createTask(context, queueNoticeMails),
      },
    },
    {
      concurrency: SMTP_CONNECTION_COUNT,
      tasks: {
        [MAIL_TASKS.notice]: createTask(context, sendNoticeMail),
        [MAIL_TASKS.account]: createTask(context, sendAccountMail),
      },
    },
  ];
}

function createTask<Payload>(context: DeliveryContext, handle: TaskHandler<Payload>): Task {
  return (payload, helpers) => handle(context, payload as Payload, getJobAttempt(helpers.job));
}
