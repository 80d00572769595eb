import type { Task } from "graphile-worker";
import type pg from "pg";
import { JobRunner } from "../infrastructure/jobs/JobRunner";
import { getJobAttempt, type JobAttempt } from "../infrastructure/jobs/job-spec";
import { MAIL_TASKS, NOTICE_TASKS } from "../infrastructure/jobs/notice-jobs";
import type { WorkerPoolSpec } from "../infrastructure/jobs/worker-pool";
import { Mailer, SMTP_CONNECTION_COUNT } from "../infrastructure/mail/Mailer";
import { createDatabase } from "../infrastructure/postgres/database";
import { createRecipientReader } from "../infrastructure/postgres/queries/recipients";
import type { BaseContext } from "../services/context";
import type { DeliveryContext, MailContext } from "../services/notifications/delivery-context";
import { registerDeliveryMetrics } from "../services/notifications/delivery-metrics";
import {
  queueNoticeMails,
  sendAccountMail,
  sendNoticeMail,
} from "../services/notifications/mail-tasks";
import { OutboxRelay } from "../services/notifications/OutboxRelay";
import { PUSH_WORKER_COUNT, PushDispatcher } from "../services/notifications/PushDispatcher";
import { pushNotices } from "../services/notifications/push-task";
import { SentDeliveryCache } from "../services/notifications/SentDeliveryCache";
import type { CleanupStack } from "./CleanupStack";
import type { Settings } from "./settings";

type TaskHandler<Payload> = (
  context: MailContext,
  payload: Payload,
  attempt: JobAttempt,
) => Promise<void>;

/** Starts the workers that send queued pushes and mail, and the relay that sends new pushes. */
export function startDelivery(
  context: BaseContext,
  { databaseUrl, smtpUrl, mailFrom }: Settings,
  cleanups: CleanupStack,
): OutboxRelay {
  const mailer = new Mailer(smtpUrl, mailFrom);
  cleanups.add(() => mailer.close());
  const deliveryMetrics = registerDeliveryMetrics(context);
  const sharedContext = {
    ...context,
    deliveryMetrics,
    pushDispatcher: new PushDispatcher(context, deliveryMetrics),
    sentDeliveries: new SentDeliveryCache(),
  };
  function createDeliveryContext(pool: pg.Pool): DeliveryContext {
    const recipientReader = createRecipientReader(pool);
    return { ...sharedContext, pool, database: createDatabase(pool), recipientReader };
  }

  const runner = new JobRunner({
    databaseUrl,
    log: context.log,
    createSpecs: (pool, abortSignal) =>
      createSpecs({ ...createDeliveryContext(pool), mailer, abortSignal }),
  });
  cleanups.add(() => runner.close());

  const outboxRelay = new OutboxRelay(createDeliveryContext(context.pushPool));
  cleanups.add(() => outboxRelay.close());
  return outboxRelay;
}

/** The tasks that wait for SMTP have workers of their own, so slow mail never delays a push. */
function createSpecs(context: MailContext): WorkerPoolSpec[] {
  return [
    {
      concurrency: PUSH_WORKER_COUNT,
      tasks: {
        [NOTICE_TASKS.push]: createTask(context, pushNotices),
      },
    },
    {
      concurrency: SMTP_CONNECTION_COUNT,
      tasks: {
        [NOTICE_TASKS.mail]: createTask(context, queueNoticeMails),
        [MAIL_TASKS.notice]: createTask(context, sendNoticeMail),
        [MAIL_TASKS.account]: createTask(context, sendAccountMail),
      },
    },
  ];
}

function createTask<Payload>(context: MailContext, handle: TaskHandler<Payload>): Task {
  return (payload, helpers) => handle(context, payload as Payload, getJobAttempt(helpers.job));
}
