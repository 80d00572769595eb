import { expect, test } from "vitest";
import { addDays, getLocalDay, toLocalTime } from "../../../infrastructure/time-zones";
import { getDailyActivity } from "../daily-activity";

const TIMEZONE = "America/New_York";

/** 2025-10-29 to 2025-11-04. The clocks go back on 2025-11-02. */
const DAYS = Array.from({ length: 7 }, (_, index) =>
  getLocalDay(addDays("2025-10-29", index), TIMEZONE),
);
const INSTALLATION = "2025-10-29T15:00-04:00";
const MORNINGS = ["2025-11-01T07:20-04:00", "2025-11-02T07:00-05:00", "2025-11-03T07:10-05:00"];

function summarize(times: string[], pausedDates: string[] = []) {
  const buckets = [INSTALLATION, ...times]
    .map(Date.parse)
    .sort((left, right) => left - right)
    .map((time) => ({ firstAt: time, lastAt: time, eventCount: 1 }));
  const range = { startsAt: Date.parse(INSTALLATION), endsAt: Date.parse("2025-11-04T20:00Z") };
  const pauses = pausedDates.map((date) => getLocalDay(date, TIMEZONE));
  return getDailyActivity({ range, buckets, pauses }, DAYS, (time) => toLocalTime(time, TIMEZONE));
}

test("the usual time is the median by the wall clock, across a clock change", () => {
  expect(summarize(MORNINGS).usualFirstActivityTime).toBe("07:10");
});

test("activity in the night is not the day's first", () => {
  const nights = ["2025-11-01T00:30-04:00", "2025-11-03T03:59-05:00", "2025-11-04T01:00-05:00"];

  expect(summarize([...MORNINGS, ...nights])).toMatchObject({
    usualFirstActivityTime: "07:10",
    firstActivityTodayAt: null,
  });
});

test("a visitor on a paused day does not move the usual time", () => {
  const activity = summarize([...MORNINGS, "2025-10-31T14:00-04:00"], ["2025-10-31"]);

  expect(activity.usualFirstActivityTime).toBe("07:10");
});

test("today and the day of installation do not count toward a usual time", () => {
  const activity = summarize([...MORNINGS.slice(1), "2025-11-04T07:00-05:00"]);

  expect(activity.usualFirstActivityTime).toBeNull();
});

test("a repeated hour holds the activity of both passes", () => {
  const { days } = summarize(["2025-11-02T01:30-04:00", "2025-11-02T01:30-05:00"]);

  expect(days[4]).toEqual({ date: "2025-11-02", countsByHour: [0, 2, ...Array(22).fill(0)] });
});
