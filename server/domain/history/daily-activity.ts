import type { SensorActivity } from "@sillwatch/contract";
import { type EpochMs, toIsoDateTime } from "../time";
import type { LocalDay, LocalTime } from "./local-time";
import type { ActivityBucket, ActivityHistory } from "./quiet-gaps";

const CHART_DAY_COUNT = 7;
const HOURS_PER_DAY = 24;
const MIN_USUAL_DAY_COUNT = 3;

/** Earlier activity, such as a trip to the kitchen at 01:00, does not show that someone is up. */
const MORNING_START_TIME = "04:00:00";

type LocalBucket = ActivityBucket & LocalTime;

type DailyActivity = Pick<
  SensorActivity,
  "days" | "firstActivityTodayAt" | "usualFirstActivityTime"
>;

/**
 * `days` are consecutive and end with today. Hours follow the wall clock, as habits do: an hour that
 * a clock change repeats holds both of its counts, and a skipped one holds 0.
 */
export function getDailyActivity(
  history: ActivityHistory,
  days: LocalDay[],
  toLocalTime: (time: EpochMs) => LocalTime,
): DailyActivity {
  const localBuckets = history.buckets.map((bucket) => ({
    ...bucket,
    ...toLocalTime(bucket.firstAt),
  }));
  const summaries = days.map((day) => {
    const buckets = localBuckets.filter(({ date }) => date === day.date);
    return { day, buckets, firstActivity: buckets.find(({ time }) => time >= MORNING_START_TIME) };
  });
  const earlierFirstTimes = summaries
    .slice(0, -1)
    .filter(({ day }) => isFullyObserved(day, history))
    .flatMap(({ firstActivity }) => firstActivity?.time ?? []);

  return {
    days: summaries
      .slice(-CHART_DAY_COUNT)
      .map(({ day, buckets }) => ({ date: day.date, countsByHour: countByHour(buckets) })),
    firstActivityTodayAt: toIsoDateTime(summaries.at(-1)?.firstActivity?.firstAt ?? null),
    usualFirstActivityTime: getMedianTime(earlierFirstTimes),
  };
}

/** Excludes the day of installation, and paused days, on which any activity is a visitor's. */
function isFullyObserved(day: LocalDay, { range, pauses }: ActivityHistory): boolean {
  const isPaused = pauses.some(
    ({ startsAt, endsAt }) => startsAt < day.endsAt && endsAt > day.startsAt,
  );
  return day.startsAt >= range.startsAt && !isPaused;
}

function countByHour(buckets: LocalBucket[]): number[] {
  return Array.from({ length: HOURS_PER_DAY }, (_, hour) =>
    buckets
      .filter(({ time }) => Number.parseInt(time, 10) === hour)
      .reduce((sum, { eventCount }) => sum + eventCount, 0),
  );
}

/** Of two middle times it takes the later, so that an ordinary morning looks late less often. */
function getMedianTime(times: string[]): string | null {
  if (times.length < MIN_USUAL_DAY_COUNT) return null;
  const median = [...times].sort()[Math.floor(times.length / 2)];
  return median?.slice(0, "HH:mm".length) ?? null;
}
