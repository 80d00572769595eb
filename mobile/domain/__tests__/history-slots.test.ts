import { expect, test } from "vitest";
import { extendSlots, getMissingSide } from "@/domain/history-slots";
import { createEventAt } from "../../../test/app/fixtures";

/** One event an hour, from 03:00 UTC backwards. */
const EVENTS = Array.from({ length: 300 }, (_, index) => createEventAt(-index * 3600));

const toUtcDate = (time) => time.slice(0, 10);
const createSlots = (count) => extendSlots([], EVENTS.slice(0, count), toUtcDate);

test("only the newest event of a day has the heading, also across pages", () => {
  const slots = extendSlots(createSlots(2), EVENTS.slice(2, 6), toUtcDate);

  expect(slots.map((slot) => slot.isFirstOfDay)).toEqual([true, false, false, false, true, false]);
});

test("evicted events keep their slots", () => {
  expect(extendSlots(createSlots(100), EVENTS.slice(50, 150), toUtcDate)).toEqual(createSlots(150));
});

test("a late event is not inserted between existing slots", () => {
  const slots = createSlots(2);

  expect(extendSlots(slots, [EVENTS[0], createEventAt(-60), EVENTS[1]], toUtcDate)).toBe(slots);
});

test.each([
  [0, "newer"],
  [130, "newer"],
  [150, null],
  [160, "older"],
  [299, "older"],
])(
  "with rows 100 to 199 cached, a reader at row %i needs the %s side",
  (visibleIndex, expected) => {
    const window = { events: EVENTS.slice(100, 200), hasNewer: true, hasOlder: true };

    expect(getMissingSide(createSlots(300), visibleIndex, window)).toBe(expected);
  },
);

test("older pages are loaded when new events have displaced every cached row", () => {
  const window = { events: [], hasNewer: false, hasOlder: true };

  expect(getMissingSide(createSlots(300), 20, window)).toBe("older");
});
