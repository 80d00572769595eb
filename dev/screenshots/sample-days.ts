import { DAY_MS, HOUR_MS, MINUTE_MS } from "@sillwatch/contract";
import type { TestSensor, TestServer } from "../../test/harness/backend";

/** Midnight in the home's zone, on the day of START_TIME. */
const FIRST_MIDNIGHT_MS = Date.parse("2026-03-02T00:00:00+09:00");

const OPENING_INTERVAL_MS = 3 * MINUTE_MS;

/** When the kitchen door is used: at meals daily, and at other hours on some days. */
const DAILY_ROUTINE = [
  { hour: 6.75, openingCount: 4, dayInterval: 1 },
  { hour: 8.5, openingCount: 1, dayInterval: 3 },
  { hour: 10, openingCount: 1, dayInterval: 2 },
  { hour: 11.75, openingCount: 4, dayInterval: 1 },
  { hour: 13.25, openingCount: 1, dayInterval: 2 },
  { hour: 15.5, openingCount: 2, dayInterval: 1 },
  { hour: 17.75, openingCount: 4, dayInterval: 1 },
  { hour: 20.5, openingCount: 1, dayInterval: 1 },
];

/** Moves the clock forward to `hour` of the day `dayIndex`, where day 0 holds START_TIME. */
export function jumpToHour(server: TestServer, dayIndex: number, hour: number): Promise<void> {
  const timeMs = FIRST_MIDNIGHT_MS + dayIndex * DAY_MS + Math.round(hour * HOUR_MS);
  return server.jumpTime(timeMs - server.clock.now());
}

/** Opens and closes `door` at the routine's hours from `fromHour` and before `toHour`. */
export async function simulateRoutine(
  server: TestServer,
  door: TestSensor,
  dayIndex: number,
  { fromHour = 0, toHour = 24 }: { fromHour?: number; toHour?: number } = {},
): Promise<void> {
  for (const { hour, openingCount, dayInterval } of DAILY_ROUTINE) {
    if (hour < fromHour || hour >= toHour || dayIndex % dayInterval !== 0) continue;
    const jitterMinutes = (dayIndex * 17 + hour * 28) % 41;
    await jumpToHour(server, dayIndex, hour + jitterMinutes / 60);
    for (let count = 0; count < openingCount; count += 1) {
      await door.open();
      await door.close();
      server.clock.advance(OPENING_INTERVAL_MS);
    }
  }
}
