import type { LocalDate } from "@sillwatch/contract";
import type { EpochMs } from "../time";

/** `endsAt` is exclusive. */
export type TimeRange = { startsAt: EpochMs; endsAt: EpochMs };

export type LocalDay = TimeRange & { date: LocalDate };

/** An instant in a home's time zone. `time` is `HH:mm:ss`; `offsetMinutes` is east of UTC. */
export type LocalTime = { date: LocalDate; time: string; offsetMinutes: number };

/** Returns, for example, `UTC+09:00`. A spreadsheet would take a bare `+09:00` for a formula. */
export function formatUtcOffset(offsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, "0");
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, "0");
  return `UTC${offsetMinutes < 0 ? "-" : "+"}${hours}:${minutes}`;
}
