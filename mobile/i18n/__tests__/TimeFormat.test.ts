import { DAY_MS } from "@sillwatch/contract";
import { expect, test } from "vitest";
import { createTranslator } from "@/i18n/create-translator";
import { moment } from "@/i18n/moment";
import { formatCountdown, TimeFormat } from "@/i18n/TimeFormat";

const NOW_MS = Date.parse("2027-03-02T03:00:00Z");

const createFormat = (timezone, language = "en") =>
  new TimeFormat(createTranslator(language).t, timezone, "Asia/Tokyo");

test.each([
  ["Asia/Tokyo", "12:00"],
  ["America/New_York", "22:00 EST"],
  ["Asia/Dubai", "07:00 UTC+04"],
  ["Unknown/Zone", "03:00 UTC"],
])("a phone in Tokyo shows a time of a home in %s as %s", (timezone, expected) => {
  expect(createFormat(timezone).formatTime(NOW_MS)).toBe(expected);
});

test.each([
  [0, "12:00"],
  [1, "Mar 1, 12:00"],
  [365, "Mar 2, 2026, 12:00"],
])("a time %i days ago reads as %s", (days, expected) => {
  expect(createFormat("Asia/Tokyo").formatDateTime(NOW_MS - days * DAY_MS, NOW_MS)).toBe(expected);
});

test.each([
  ["en", "2027-03-01", "Yesterday"],
  ["en", "2027-02-28", "Sun, Feb 28"],
  ["ja", "2027-02-28", "2月28日（日）"],
])("in %s, the day %s reads as %s", (language, date, expected) => {
  expect(createFormat("Asia/Tokyo", language).formatDay(date, NOW_MS)).toBe(expected);
});

test("dates and times agree with moment's around every transition of every zone", () => {
  for (const zone of moment.tz.names()) {
    const format = createFormat(zone);
    const transitionsMs = moment.tz.zone(zone).untils.filter(Number.isFinite);
    for (const timeMs of [NOW_MS, ...transitionsMs.flatMap((timeMs) => [timeMs - 1, timeMs])]) {
      const time = format.formatClockTime(timeMs, { seconds: true });
      const expected = moment.tz(timeMs, zone).format("YYYY-MM-DD HH:mm:ss");
      expect(`${format.toLocalDate(timeMs)} ${time}`).toBe(expected);
    }
  }
});

test("the day the clocks go back has 25 hours", () => {
  const format = createFormat("America/New_York");
  expect(format.toLocalDate("2027-11-07T04:00:00Z")).toBe("2027-11-07");
  expect(format.toLocalDate("2027-11-08T04:59:59Z")).toBe("2027-11-07");
});

test.each([
  [-2, "just now"],
  [18, "18 s ago"],
  [1_530, "25 min ago"],
  [200_000, "2 days ago"],
])("an age of %i seconds reads as %s", (seconds, expected) => {
  expect(createFormat("UTC").formatAge(NOW_MS - seconds * 1000, NOW_MS)).toBe(expected);
});

test("a countdown rounds up and stops at zero", () => {
  expect([101_200, 1, -5_000].map(formatCountdown)).toEqual(["1:42", "0:01", "0:00"]);
});

test("the bundled time zone data covers the next two years", () => {
  const lastTransitionMs = moment.tz.zone("America/New_York").untils.at(-2);
  expect(lastTransitionMs).toBeGreaterThan(Date.now() + 730 * DAY_MS);
});
