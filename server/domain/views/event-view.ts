import { type EventType, type HomeEvent, MINUTE_MS } from "@sillwatch/contract";
import type { EventRecord } from "../home/state";
import { type EpochMs, toIsoDateTime } from "../time";

const DELAYED_AFTER_MS = MINUTE_MS;

const DEFAULT_SEVERITIES: Record<EventType, number> = {
  vibration: 3,
  impact: 4,
  open: 3,
  close: 1,
  armed: 1,
  disarmed: 1,
  sirenSilenced: 1,
  inactivity: 4,
  activityResumed: 1,
  watchOverPaused: 1,
  watchOverResumed: 1,
  gatewayOffline: 3,
  gatewayOnline: 1,
  lowBattery: 2,
  sensorLost: 3,
  weatherWarning: 3,
};

export type EventReview = {
  reviewedBy: string | null;
  reviewedByName: string | null;
  reviewedAt: EpochMs | null;
  reviewNote: string | null;
};

export function isEventDelayed(event: Pick<EventRecord, "occurredAt" | "receivedAt">): boolean {
  return event.receivedAt - event.occurredAt > DELAYED_AFTER_MS;
}

export function toHomeEvent(
  event: Omit<EventRecord, "deduplicationKey"> & Partial<EventReview>,
): HomeEvent {
  return {
    id: event.id,
    homeId: event.homeId,
    type: event.type,
    severity: event.level ?? DEFAULT_SEVERITIES[event.type],
    level: event.level,
    occurredAt: toIsoDateTime(event.occurredAt),
    receivedAt: toIsoDateTime(event.receivedAt),
    alarm: event.incidentId !== null,
    delayed: isEventDelayed(event),
    incidentId: event.incidentId,
    sensorId: event.sensorId,
    sensorName: event.sensorName,
    userId: event.userId,
    userName: event.userName,
    reviewedBy: event.reviewedBy ?? null,
    reviewedByName: event.reviewedByName ?? null,
    reviewedAt: toIsoDateTime(event.reviewedAt ?? null),
    reviewNote: event.reviewNote ?? null,
    details: event.details,
  };
}
