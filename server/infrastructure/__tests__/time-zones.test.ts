import { HOUR_MS } from "@sillwatch/contract";
import { expect, test } from "vitest";
import { getLocalDay, subtractMonths } from "../time-zones";

test.each([
  ["America/New_York", "2025-03-09", 23],
  ["America/New_York", "2025-11-02", 25],
  // These zones change their clocks at midnight.
  ["America/Santiago", "2025-09-06", 24],
  ["America/Santiago", "2025-09-07", 23],
  ["America/Havana", "2025-11-02", 25],
])("in %s, %s has %d hours", (timezone, date, hourCount) => {
  const { startsAt, endsAt } = getLocalDay(date, timezone);

  expect(endsAt - startsAt).toBe(hourCount * HOUR_MS);
});

test("subtracting months stops at the last day of a shorter month", () => {
  expect(subtractMonths(Date.parse("2026-03-31T12:00Z"), 13)).toBe(Date.parse("2025-02-28T12:00Z"));
});
