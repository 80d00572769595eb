import type { HeatGridCell } from "@/design-system";

/** `endHour` is exclusive. */
export type HourRange = { startHour: number; endHour: number };

/** One use of a door is an opening and a closing. */
const MAX_LIGHT_ACTIVITY_COUNT = 2;

/** The cells after `lastHour` are blank, because those hours have not come yet. */
export function getActivityCells(countsByHour: number[], lastHour: number): HeatGridCell[] {
  return countsByHour.map((count, hour) => {
    if (count === 0) return { key: hour, level: hour > lastHour ? null : 0 };
    return { key: hour, level: count > MAX_LIGHT_ACTIVITY_COUNT ? 2 : 1 };
  });
}

/** Joins consecutive hours with activity. */
export function getActiveRanges(countsByHour: number[]): HourRange[] {
  const ranges: HourRange[] = [];
  for (const [hour, count] of countsByHour.entries()) {
    if (count === 0) continue;
    const lastRange = ranges.at(-1);
    if (lastRange?.endHour === hour) lastRange.endHour += 1;
    else ranges.push({ startHour: hour, endHour: hour + 1 });
  }
  return ranges;
}
