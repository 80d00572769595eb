import type { HomeEvent, IsoDateTime, LocalDate } from "@sillwatch/contract";
import { compareNewestFirst, type EventOrder } from "@/domain/events";
import type { HistoryWindow } from "@/domain/history";

/**
 * An event's position in the list. It outlives the event's page in the cache, because FlatList
 * cannot keep its scroll position when items above the viewport are removed.
 */
export type HistorySlot = EventOrder & { date: LocalDate; isFirstOfDay: boolean };

/** Less than a page, so that opening History costs one call. */
const PREFETCH_ROW_COUNT = 40;

/** Appends a slot for each event older than the last slot. Returns `slots` if there is none. */
export function extendSlots(
  slots: HistorySlot[],
  events: HomeEvent[],
  toLocalDate: (time: IsoDateTime) => LocalDate,
): HistorySlot[] {
  const lastSlot = slots.at(-1);
  const olderEvents = events.filter((event) => !lastSlot || isOlder(event, lastSlot));
  if (olderEvents.length === 0) return slots;

  const extendedSlots = [...slots];
  for (const { id, occurredAt } of olderEvents) {
    const date = toLocalDate(occurredAt);
    extendedSlots.push({ id, occurredAt, date, isFirstOfDay: date !== extendedSlots.at(-1)?.date });
  }
  return extendedSlots;
}

/** Returns the side of `window` on which the slots around `visibleIndex` lack their events. */
export function getMissingSide(
  slots: HistorySlot[],
  visibleIndex: number,
  { events, hasNewer, hasOlder }: HistoryWindow,
): "newer" | "older" | null {
  const slotAbove = slots[Math.max(0, visibleIndex - PREFETCH_ROW_COUNT)];
  const slotBelow = slots[visibleIndex + PREFETCH_ROW_COUNT];
  const newestEvent = events.at(0);
  const oldestEvent = events.at(-1);
  if (hasNewer && slotAbove && newestEvent && isOlder(newestEvent, slotAbove)) return "newer";
  if (hasOlder && (!slotBelow || !oldestEvent || isOlder(slotBelow, oldestEvent))) return "older";
  return null;
}

function isOlder(left: EventOrder, right: EventOrder): boolean {
  return compareNewestFirst(left, right) > 0;
}
