import type { Channel, DeliveryStatus, EventType } from "@sillwatch/contract";
import { getAlertId, isAlarmOrInactivity, type NoticeEvent, type QueuedNotice } from "./notice";
import { ALARM_TYPES, isTypeEnabled } from "./preferences";
import type { Recipient } from "./recipient";

/** One notice to one member on one channel. The status `pending` means that it is to be sent. */
export type Delivery = {
  notice: QueuedNotice;
  recipient: Recipient;
  channel: Channel;
  status: DeliveryStatus;
};

export type DeliveryRecord = {
  alertId: string;
  userId: string;
  channel: Channel;
  status: DeliveryStatus;
};

export type Audience = {
  recipientsByHomeId: Map<string, Recipient[]>;
  /** The deliveries of the inactivity alerts that the notices end. */
  inactivityRecords: DeliveryRecord[];
};

/** A test alert goes out on each channel that carries at least one of these. */
const TESTED_TYPES: EventType[] = [...ALARM_TYPES, "inactivity"];

export function planDeliveries(
  notices: QueuedNotice[],
  channel: Channel,
  { recipientsByHomeId, inactivityRecords }: Audience,
): Delivery[] {
  const deliveries: Delivery[] = [];
  for (const notice of notices) {
    const { event, userIds } = notice;
    const alertRecords = inactivityRecords.filter(
      (record) => record.alertId === event.details.inactivityEventId && record.channel === channel,
    );
    for (const recipient of recipientsByHomeId.get(event.homeId) ?? []) {
      if (userIds && !userIds.includes(recipient.userId)) continue;
      if (event.type === "activityResumed" && !wasAlerted(recipient, channel, alertRecords))
        continue;
      const status = getInitialStatus(event, recipient, channel);
      deliveries.push({ notice, recipient, channel, status });
    }
  }
  return deliveries;
}

/** A member who switched the type off is listed only for an alarm or inactivity. */
export function isRecorded({ notice: { event }, status }: Delivery): boolean {
  return event.type !== "test" && (status !== "disabled" || isAlarmOrInactivity(event));
}

export function toDeliveryRecord({ notice, recipient, channel, status }: Delivery): DeliveryRecord {
  return { alertId: getAlertId(notice.event), userId: recipient.userId, channel, status };
}

/** Returns the notices of `deliveries`, each restricted to its recipients among them. */
export function toAddressedNotices(deliveries: Delivery[]): QueuedNotice[] {
  const userIdsByNotice = new Map<QueuedNotice, string[]>(
    deliveries.map(({ notice }) => [notice, []]),
  );
  for (const { notice, recipient } of deliveries)
    userIdsByNotice.get(notice)?.push(recipient.userId);
  return [...userIdsByNotice].map(([notice, userIds]) => ({ ...notice, userIds }));
}

function getInitialStatus(
  event: NoticeEvent,
  recipient: Recipient,
  channel: Channel,
): DeliveryStatus {
  const types = event.type === "test" ? TESTED_TYPES : [event.type];
  if (!types.some((type) => isTypeEnabled(recipient, channel, type))) return "disabled";
  // A push needs no token on file: the push sender may address its users in another way.
  return channel === "mail" && recipient.verifiedEmail === null ? "unregistered" : "pending";
}

function wasAlerted(recipient: Recipient, channel: Channel, records: DeliveryRecord[]): boolean {
  // Without records, the inactivity notice is itself still in the queue.
  if (records.length === 0) return isTypeEnabled(recipient, channel, "inactivity");

  const status = records.find(({ userId }) => userId === recipient.userId)?.status ?? "disabled";
  return status !== "disabled" && (channel === "push" || status !== "unregistered");
}
