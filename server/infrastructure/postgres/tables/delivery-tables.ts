import type { DeliveryReport } from "@sillwatch/contract";
import type { DeliveryRecord } from "../../../domain/notifications/delivery";
import type { PreferenceOverrides } from "../../../domain/notifications/preferences";
import type { EpochMs } from "../../../domain/time";

export type DeliveryTables = {
  notificationPreferences: PreferenceOverrides & { homeId: string; userId: string };
  deliveries: DeliveryRecord;
  testAlerts: DeliveryReport & { id: string; homeId: string; userId: string; createdAt: EpochMs };
};
