import type { TestAlert } from "@sillwatch/contract";
import type { DeliveryRecord } from "../../../domain/notifications/delivery";
import type { EpochMs } from "../../../domain/time";
import type { Database } from "../database";
import type { DeliveryTables } from "../tables/delivery-tables";

type TestAlertRecord = DeliveryTables["testAlerts"];

export async function insertTestAlert(database: Database, record: TestAlertRecord): Promise<void> {
  await database.insertInto("testAlerts").values(record).execute();
}

export async function deleteTestAlertsBefore(
  database: Database,
  userId: string,
  cutoff: EpochMs,
): Promise<void> {
  await database
    .deleteFrom("testAlerts")
    .where("userId", "=", userId)
    .where("createdAt", "<", cutoff)
    .execute();
}

export function findTestAlert(
  database: Database,
  key: Pick<TestAlertRecord, "id" | "homeId" | "userId">,
): Promise<TestAlert | undefined> {
  return database
    .selectFrom("testAlerts")
    .select(["id", "push", "mail"])
    .where((builder) => builder.and(key))
    .executeTakeFirst();
}

export async function updateTestAlert(
  database: Database,
  { alertId, channel, status }: DeliveryRecord,
): Promise<void> {
  await database.updateTable("testAlerts").set(channel, status).where("id", "=", alertId).execute();
}
