import { LRUCache } from "lru-cache";
import type { DeliveryRecord } from "../../domain/notifications/delivery";

const MAX_ALERT_COUNT = 2_000;

/** Deliveries stored as `sent`, which is final, so an incident's later alarms need no write. */
export class SentDeliveryCache {
  readonly #recordsByAlertId = new LRUCache<string, DeliveryRecord[]>({
    max: MAX_ALERT_COUNT,
    memoMethod: () => [],
  });

  includesRecord({ alertId, userId, channel }: DeliveryRecord): boolean {
    const records = this.#recordsByAlertId.get(alertId) ?? [];
    return records.some((record) => record.userId === userId && record.channel === channel);
  }

  addRecords(storedRecords: DeliveryRecord[]): void {
    for (const record of storedRecords.filter(({ status }) => status === "sent")) {
      this.#recordsByAlertId.memo(record.alertId).push(record);
    }
  }
}
