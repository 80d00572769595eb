import { type LocalDate, type LocalMonth, MINUTE_MS, SECOND_MS } from "@sillwatch/contract";
import moment from "moment-timezone";
import type { LocalDay, LocalTime } from "../domain/history/local-time";
import { InvalidInputError } from "../domain/RefusalError";
import { type EpochMs, toIsoDateTime } from "../domain/time";

const DATE_FORMAT = "YYYY-MM-DD";

/** Returns the IANA name for `name`, which may be in any case and have spaces for underscores. */
export function resolveTimeZone(name: string): string {
  const normalizedName = name.replaceAll(" ", "_").toLowerCase();
  const zoneName = moment.tz
    .names()
    .find((candidate) => candidate.toLowerCase() === normalizedName);
  if (!zoneName) throw new InvalidInputError("timezone", "timezone");
  return zoneName;
}

export function getStartOfDay(date: LocalDate, timezone: string): EpochMs {
  return moment.tz(date, DATE_FORMAT, timezone).valueOf();
}

/** Returns the exclusive end of `date`, which is not always 24 hours after its start. */
export function getEndOfDay(date: LocalDate, timezone: string): EpochMs {
  const nextDate = moment.utc(date, DATE_FORMAT).add(1, "day");
  return moment.tz(nextDate.toArray(), timezone).valueOf();
}

export function getLocalDay(date: LocalDate, timezone: string): LocalDay {
  return { date, startsAt: getStartOfDay(date, timezone), endsAt: getEndOfDay(date, timezone) };
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return moment.utc(date, DATE_FORMAT).add(dayCount, "days").format(DATE_FORMAT);
}

/** Subtracts calendar months in UTC. A day that the target month lacks becomes its last day. */
export function subtractMonths(time: EpochMs, monthCount: number): EpochMs {
  return moment.utc(time).subtract(monthCount, "months").valueOf();
}

export function listDatesOfMonth(month: LocalMonth): LocalDate[] {
  const firstDate = `${month}-01`;
  const dayCount = moment.utc(firstDate, DATE_FORMAT).daysInMonth();
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

/** Runs for each row of an export, so it reads the zone's offset without building a moment. */
export function toLocalTime(time: EpochMs, timezone: string): LocalTime {
  const zone = moment.tz.zone(timezone);
  if (!zone) throw new Error(`Unknown timezone "${timezone}"`);
  // A zone counts minutes west of UTC.
  const offsetMinutes = -zone.utcOffset(time);
  // Whole seconds, so that the pushes of a surge share one cached text.
  const text = toIsoDateTime(time - (time % SECOND_MS) + offsetMinutes * MINUTE_MS);
  return { date: text.slice(0, 10), time: text.slice(11, 19), offsetMinutes };
}
