import { expect, test } from "vitest";
import { matchesFilter, mergeHistory } from "@/domain/history";
import { createEvent, createEventAt, toIsoTime } from "../../../test/app/fixtures";

const WINDOW = { events: [createEventAt(30), createEventAt(10)], hasNewer: false, hasOlder: true };

const getIds = ({ events }) => events.map(({ id }) => id);

test("a late event is inserted at its own time, once", () => {
  const merged = mergeHistory(WINDOW, [createEventAt(30), createEventAt(40), createEventAt(20)]);
  expect(getIds(merged)).toEqual(["at-40", "at-30", "at-20", "at-10"]);
});

test("events outside the loaded pages wait for their page", () => {
  const merged = mergeHistory({ ...WINDOW, hasNewer: true }, [createEventAt(40), createEventAt(5)]);
  expect(getIds(merged)).toEqual(["at-30", "at-10"]);
});

test("events that arrive during a hold are counted and not inserted", () => {
  const hold = { newestEvent: createEventAt(35), liveEventIds: new Set(["at-35"]) };
  const merged = mergeHistory(
    WINDOW,
    [35, 40, 20].map((second) => createEventAt(second)),
    hold,
  );
  expect(getIds(merged)).toEqual(["at-35", "at-30", "at-10"]);
  expect(merged.heldBackCount).toBe(2);
});

test("an older message does not undo a fetched review", () => {
  const reviewedEvent = createEvent({ alarm: true, reviewedAt: toIsoTime(5) });
  const merged = mergeHistory({ ...WINDOW, events: [reviewedEvent] }, [
    createEvent({ alarm: true }),
  ]);
  expect(merged.events[0]).toBe(reviewedEvent);
});

test.each([
  [{}, true],
  [{ type: "open", sensor: "sensor-1", from: "2027-03-02", to: "2027-03-02" }, true],
  [{ type: "impact" }, false],
  [{ sensor: "sensor-2" }, false],
  [{ member: "user-1" }, false],
  [{ from: "2027-03-03" }, false],
  [{ to: "2027-03-01" }, false],
])("an opening on 2027-03-02 matching %o is %s", (filter, expected) => {
  const event = createEvent({ sensorId: "sensor-1" });
  expect(matchesFilter(event, filter, (time) => time.slice(0, 10))).toBe(expected);
});
