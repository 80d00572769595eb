import { DAY_MS, type EventType, HOUR_MS, RANGES, type SensorActivity } from "@sillwatch/contract";
import type { EpochMs } from "../time";
import type { TimeRange } from "./local-time";

/** A week includes each weekly habit, such as a day out, once. */
const ENOUGH_HISTORY_DAYS = 7;

/** The detections of one quarter of an hour. */
export type ActivityBucket = { firstAt: EpochMs; lastAt: EpochMs; eventCount: number };

export type PauseEvent = { type: EventType; occurredAt: EpochMs };

export type ActivityHistory = {
  /** The part of the last 14 days that follows the sensor's first activity. It ends now. */
  range: TimeRange;
  /** Oldest first, all within `range`. */
  buckets: ActivityBucket[];
  /** Watch-over pauses, oldest first. */
  pauses: TimeRange[];
};

type PeriodAdvice = Pick<
  SensorActivity,
  "longestGapHours" | "alertsByHours" | "historyDays" | "hasEnoughHistory"
>;

/** As in the alert rule, a pause ends a quiet gap and the pause's end starts the next one. */
export function getPeriodAdvice({ range, buckets, pauses }: ActivityHistory): PeriodAdvice {
  const activeRanges = buckets.map(({ firstAt, lastAt }) => ({
    startsAt: firstAt,
    endsAt: lastAt,
  }));
  const gapDurations = subtractRanges(range, [...activeRanges, ...pauses]).map(getDuration);
  const historyDuration = subtractRanges(range, pauses).reduce(
    (sum, part) => sum + getDuration(part),
    0,
  );
  const historyDays = Math.floor(historyDuration / DAY_MS);

  const alertsByHours: Record<string, number> = {};
  for (let hours = RANGES.watchOverHours.min; hours <= RANGES.watchOverHours.max; hours += 1) {
    alertsByHours[hours] = gapDurations.filter((duration) => duration > hours * HOUR_MS).length;
  }
  return {
    longestGapHours: gapDurations.length > 0 ? toRoundedHours(Math.max(...gapDurations)) : null,
    alertsByHours,
    historyDays,
    hasEnoughHistory: historyDays >= ENOUGH_HISTORY_DAYS,
  };
}

/** Pairs up `events`, oldest first. A pause that was not resumed lasts until `pausedUntil`. */
export function listPauses(events: PauseEvent[], pausedUntil: EpochMs): TimeRange[] {
  return events.flatMap(({ type, occurredAt }, index) =>
    type === "watchOverPaused"
      ? { startsAt: occurredAt, endsAt: events[index + 1]?.occurredAt ?? pausedUntil }
      : [],
  );
}

/** Returns the parts of `range` between `excludedRanges`. An excluded instant also splits it. */
function subtractRanges(range: TimeRange, excludedRanges: TimeRange[]): TimeRange[] {
  const parts: TimeRange[] = [];
  let { startsAt } = range;
  for (const excluded of [...excludedRanges].sort(
    (left, right) => left.startsAt - right.startsAt,
  )) {
    parts.push({ startsAt, endsAt: Math.min(excluded.startsAt, range.endsAt) });
    startsAt = Math.max(startsAt, excluded.endsAt);
  }
  parts.push({ startsAt, endsAt: range.endsAt });
  return parts.filter((part) => getDuration(part) > 0);
}

function getDuration({ startsAt, endsAt }: TimeRange): number {
  return endsAt - startsAt;
}

/** Rounds up to a tenth, so a gap that exceeded a period never reads as equal to it. */
function toRoundedHours(durationMs: number): number {
  return Math.ceil((10 * durationMs) / HOUR_MS) / 10;
}
