import { afterEach, expect, test, vi } from "vitest";
import {
  clampCalendarDate,
  formatCalendarDate,
  parseCalendarDate,
} from "@/design-system/molecules/calendar-date";

afterEach(() => vi.unstubAllEnvs());

test.each(["Pacific/Kiritimati", "Pacific/Pago_Pago", "America/Santiago"])(
  "a date survives the native picker's round trip in %s",
  (timezone) => {
    vi.stubEnv("TZ", timezone);
    expect(formatCalendarDate(parseCalendarDate("2026-09-06"))).toBe("2026-09-06");
  },
);

test.each([
  ["2026-01-31", "2026-02-01"],
  ["2026-02-14", "2026-02-14"],
  ["2026-03-01", "2026-02-28"],
])("%s is clamped to %s within February", (date, expected) => {
  expect(clampCalendarDate(date, "2026-02-01", "2026-02-28")).toBe(expected);
});
