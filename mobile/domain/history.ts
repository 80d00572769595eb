import type { EventType, HomeEvent, IsoDateTime, LocalDate } from "@sillwatch/contract";
import { applyEventUpdate, compareNewestFirst } from "@/domain/events";

export type HistoryFilter = {
  type?: EventType;
  sensor?: string;
  member?: string;
  from?: LocalDate;
  to?: LocalDate;
};

/** A contiguous range of a home's history, newest first. */
export type HistoryWindow = { events: HomeEvent[]; hasNewer: boolean; hasOlder: boolean };

/** What the list contained when the reader scrolled away from its top. */
export type HistoryHold = { newestEvent: HomeEvent; liveEventIds: ReadonlySet<string> };

export type MergedHistory = { events: HomeEvent[]; heldBackCount: number };

export function matchesFilter(
  event: HomeEvent,
  { type, sensor, member, from, to }: HistoryFilter,
  toLocalDate: (time: IsoDateTime) => LocalDate,
): boolean {
  return (
    (!type || event.type === type) &&
    (!sensor || event.sensorId === sensor) &&
    (!member || event.userId === member) &&
    (!from || toLocalDate(event.occurredAt) >= from) &&
    (!to || toLocalDate(event.occurredAt) <= to)
  );
}

/** Merges `liveEvents` into `window`. Events that arrived after `hold` are only counted. */
export function mergeHistory(
  window: HistoryWindow,
  liveEvents: HomeEvent[],
  hold: HistoryHold | null = null,
): MergedHistory {
  const fetchedIds = new Set(window.events.map(({ id }) => id));
  const updates = liveEvents.filter((event) => event.alarm || event.reviewedAt !== null);
  const allEvents = [...window.events, ...liveEvents.filter(({ id }) => !fetchedIds.has(id))];

  const isHeldBack = (event: HomeEvent): boolean =>
    hold !== null &&
    (compareNewestFirst(event, hold.newestEvent) < 0 ||
      !(fetchedIds.has(event.id) || hold.liveEventIds.has(event.id)));

  return {
    events: allEvents
      .filter((event) => isInWindow(event, window) && !isHeldBack(event))
      .map((event) => updates.reduce(applyEventUpdate, event))
      .sort(compareNewestFirst),
    heldBackCount: allEvents.filter(isHeldBack).length,
  };
}

function isInWindow(event: HomeEvent, { events, hasNewer, hasOlder }: HistoryWindow): boolean {
  const newestEvent = events.at(0);
  const oldestEvent = events.at(-1);
  if (hasNewer && newestEvent && compareNewestFirst(event, newestEvent) < 0) return false;
  return !(hasOlder && oldestEvent && compareNewestFirst(event, oldestEvent) > 0);
}
