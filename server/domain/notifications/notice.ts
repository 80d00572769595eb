import { type Channel, isAlert, type PushPayload } from "@sillwatch/contract";
import type { EventRecord } from "../home/state";

/** A stored event, or a test alert, which has only the required fields. */
export type NoticeEvent = Pick<
  EventRecord,
  "id" | "homeId" | "occurredAt" | "receivedAt" | "incidentId" | "details"
> &
  Partial<Pick<EventRecord, "sensorName" | "userName">> & { type: PushPayload["type"] };

export type QueuedNotice = {
  event: NoticeEvent;
  homeName: string;
  timezone: string;
  /** Restricts the notice to these members. Without it, every member is a recipient. */
  userIds?: string[];
};

/** A request to tell a home's members of an event. Their preferences apply when it is sent. */
export type Notice = QueuedNotice & { channels: readonly Channel[] };

const URGENT_WARNING_PATTERN = /^(severe|extreme)$/i;

/** Keeps only what delivery reads, because the queue's cost grows with the size of its jobs. */
export function toNoticeEvent(event: EventRecord): NoticeEvent {
  const { id, homeId, type, occurredAt, receivedAt, incidentId, details } = event;
  const { sensorName, userName } = event;
  return { id, homeId, type, occurredAt, receivedAt, incidentId, details, sensorName, userName };
}

/** Returns the id under which deliveries are recorded. The alarms of one incident share it. */
export function getAlertId(event: Pick<NoticeEvent, "id" | "incidentId">): string {
  return event.incidentId ?? event.id;
}

export function isAlarmOrInactivity(event: Pick<NoticeEvent, "type" | "incidentId">): boolean {
  const { type, incidentId } = event;
  return type !== "test" && isAlert({ type, alarm: incidentId !== null });
}

/** A test alert is urgent, so that it sounds on the phone as an alarm would. */
export function isUrgent(event: NoticeEvent): boolean {
  return (
    isAlarmOrInactivity(event) ||
    event.type === "test" ||
    URGENT_WARNING_PATTERN.test(event.details.warningSeverity ?? "")
  );
}
