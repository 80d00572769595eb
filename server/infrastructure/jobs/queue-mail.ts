import type { AccountMail } from "../../domain/notifications/account-mail";
import type { Database } from "../postgres/database";
import { queueJob } from "./job-queue";
import { JOB_PRIORITIES } from "./job-spec";
import { MAIL_TASKS } from "./notice-jobs";

export type AccountMailJobPayload = { mail: AccountMail };

/** Queues `mail`, which is sent once `transaction` has committed. */
export function queueMail(transaction: Database, mail: AccountMail): Promise<void> {
  const payload: AccountMailJobPayload = { mail };
  return queueJob(transaction, {
    task: MAIL_TASKS.account,
    payload,
    priority: JOB_PRIORITIES.urgent,
  });
}
