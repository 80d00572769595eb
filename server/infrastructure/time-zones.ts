import type { LocalDate } from "@sillwatch/contract";
import moment from "moment-timezone";
import { InvalidInputError } from "../domain/RefusalError";
import type { EpochMs } from "../domain/time";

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
  return nextDate.tz(timezone, true).valueOf();
}
