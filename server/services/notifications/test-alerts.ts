import { HOUR_MS, LIMITS, type TestAlert } from "@sillwatch/contract";
import type { QueuedNotice } from "../../domain/notifications/notice";
import { RefusalError } from "../../domain/RefusalError";
import { queueJob } from "../../infrastructure/jobs/job-queue";
import { JOB_PRIORITIES } from "../../infrastructure/jobs/job-spec";
import {
  MAIL_TASKS,
  NOTICE_TASKS,
  type NoticeJobPayload,
} from "../../infrastructure/jobs/notice-jobs";
import {
  deleteTestAlertsBefore,
  findTestAlert,
  insertTestAlert,
} from "../../infrastructure/postgres/queries/test-alerts";
import type { HomeCaller } from "../access";
import { consumeQuota } from "../accounts/quota";
import type { ServiceContext } from "../context";
import { updateHome } from "../homes/home-state";

const TEST_ALERT_QUOTA = { limit: LIMITS.testAlertsPerHour, windowMs: HOUR_MS };

/** Queues a push and a mail to the caller alone, for the same tasks that send an alarm's. */
export function createTestAlert(
  context: ServiceContext,
  { homeId, userId }: HomeCaller,
): Promise<TestAlert> {
  return updateHome(context, homeId, async ({ now, createId, state: { home } }, transaction) => {
    const quota = { ...TEST_ALERT_QUOTA, key: `testAlert:user:${userId}` };
    if (!(await consumeQuota(transaction, quota, now))) throw new RefusalError("tooManyTestAlerts");

    const testAlert: TestAlert = { id: createId(), push: "pending", mail: "pending" };
    await deleteTestAlertsBefore(transaction, userId, now - HOUR_MS);
    await insertTestAlert(transaction, { ...testAlert, homeId, userId, createdAt: now });

    const notice: QueuedNotice = {
      event: {
        id: testAlert.id,
        homeId,
        type: "test",
        occurredAt: now,
        receivedAt: now,
        incidentId: null,
        details: {},
      },
      homeName: home.name,
      timezone: home.timezone,
      userIds: [userId],
    };
    const payload: NoticeJobPayload = { notices: [notice] };
    for (const task of [NOTICE_TASKS.push, MAIL_TASKS.notice]) {
      await queueJob(transaction, { task, payload, priority: JOB_PRIORITIES.urgent });
    }
    return testAlert;
  });
}

export async function getTestAlert(
  { database }: ServiceContext,
  { homeId, userId }: HomeCaller,
  { testAlertId }: { testAlertId: string },
): Promise<TestAlert> {
  const testAlert = await findTestAlert(database, { id: testAlertId, homeId, userId });
  if (!testAlert) throw new RefusalError("notFound");
  return testAlert;
}
