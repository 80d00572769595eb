import type { HomeEvent } from "@sillwatch/contract";

export type EventOrder = Pick<HomeEvent, "id" | "occurredAt">;

/** Sorts as the server pages: by `occurredAt`, then by `id`, both descending. */
export function compareNewestFirst(left: EventOrder, right: EventOrder): number {
  // The server's UTC timestamps have one length, so they sort as text.
  if (left.occurredAt !== right.occurredAt) return left.occurredAt < right.occurredAt ? 1 : -1;
  if (left.id === right.id) return 0;
  return left.id < right.id ? 1 : -1;
}

/** Applies `update` to `event`. An event only gains an alarm or a review, so order is irrelevant. */
export function applyEventUpdate<Event extends HomeEvent>(event: Event, update: HomeEvent): Event {
  if (event.id === update.id && update.alarm && !event.alarm) return { ...event, ...update };
  if (!isReviewedBy(event, update)) return event;
  const { reviewedAt, reviewedBy, reviewedByName, reviewNote } = update;
  return { ...event, reviewedAt, reviewedBy, reviewedByName, reviewNote };
}

/** Returns `events` with `event` in its sorted position, unless its id is already present. */
export function insertEvent(events: HomeEvent[], event: HomeEvent): HomeEvent[] {
  if (events.some(({ id }) => id === event.id)) return events;
  return [event, ...events].sort(compareNewestFirst);
}

function isReviewedBy(event: HomeEvent, update: HomeEvent): boolean {
  if (update.reviewedAt === null) return false;
  if (event.id === update.id) {
    if (event.reviewedAt === update.reviewedAt) return event.reviewNote !== update.reviewNote;
    return event.reviewedAt === null || event.reviewedAt < update.reviewedAt;
  }
  const isSameIncident = update.incidentId !== null && event.incidentId === update.incidentId;
  return isSameIncident && event.reviewedAt === null && event.receivedAt <= update.reviewedAt;
}
