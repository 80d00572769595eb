import type { Channel } from "@sillwatch/contract";
import {
  type Delivery,
  isRecorded,
  planDeliveries,
  toDeliveryRecord,
} from "../../domain/notifications/delivery";
import type { QueuedNotice } from "../../domain/notifications/notice";
import { readDeliveries, saveDeliveries } from "../../infrastructure/postgres/queries/deliveries";
import { updateTestAlert } from "../../infrastructure/postgres/queries/test-alerts";
import type { DeliveryContext } from "./delivery-context";

/** Addresses `notices` by the memberships, preferences and addresses that hold now. */
export async function resolveDeliveries(
  { recipientReader, database }: DeliveryContext,
  notices: QueuedNotice[],
  channel: Channel,
): Promise<Delivery[]> {
  const homeIds = notices.map(({ event }) => event.homeId);
  const inactivityEventIds = notices.flatMap(({ event }) => event.details.inactivityEventId ?? []);
  const [recipientsByHomeId, inactivityRecords] = await Promise.all([
    recipientReader.submit(homeIds),
    readDeliveries(database, inactivityEventIds),
  ]);
  return planDeliveries(notices, channel, { recipientsByHomeId, inactivityRecords });
}

export async function recordResults(
  { pool, database, sentDeliveries }: DeliveryContext,
  deliveries: Delivery[],
): Promise<void> {
  const records = deliveries
    .filter(isRecorded)
    .map(toDeliveryRecord)
    .filter((record) => !sentDeliveries.includesRecord(record));
  await saveDeliveries(pool, records, { isResult: true });
  sentDeliveries.addRecords(records);
  for (const delivery of deliveries.filter(({ notice }) => notice.event.type === "test")) {
    await updateTestAlert(database, toDeliveryRecord(delivery));
  }
}
