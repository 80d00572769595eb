import type { Alert } from "@sillwatch/contract";
import type { EventRecord } from "../../domain/home/state";
import { getAlertId, isAlarmOrInactivity } from "../../domain/notifications/notice";
import { readDeliveries } from "../../infrastructure/postgres/queries/deliveries";
import type { ServiceContext } from "../context";

/** Returns who was notified of `event`, or of its incident if it is an alarm. */
export async function listAlertDeliveries(
  { database }: ServiceContext,
  event: Pick<EventRecord, "id" | "incidentId" | "type">,
): Promise<Alert["deliveries"]> {
  const records = await readDeliveries(database, [getAlertId(event)]);
  const defaultStatus = isAlarmOrInactivity(event) ? "pending" : "disabled";
  const reports = new Map<string, Alert["deliveries"][number]>();
  for (const { userId, userName, channel, status } of records) {
    const report = reports.get(userId) ?? { push: defaultStatus, mail: defaultStatus };
    reports.set(userId, { ...report, userId, userName, [channel]: status });
  }
  return [...reports.values()];
}
