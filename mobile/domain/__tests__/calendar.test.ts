import { expect, test } from "vitest";
import { addDays, addMonths } from "@/domain/calendar";

test.each([
  ["2028-03-01", -1, "2028-02-29"],
  ["2026-12-31", 1, "2027-01-01"],
  ["2026-11-01", 1, "2026-11-02"],
])("%s plus %i days is %s", (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test.each([
  ["2026-01", -13, "2024-12"],
  ["2026-12", 1, "2027-01"],
])("%s plus %i months is %s", (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});
