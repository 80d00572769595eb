import {
  DAY_MS,
  HOUR_MS,
  type IsoDateTime,
  type LocalDate,
  type LocalMonth,
  MINUTE_MS,
  SECOND_MS,
} from "@sillwatch/contract";
import type { TFunction } from "i18next";
import type { MomentZone } from "moment";
import { moment } from "@/i18n/moment";

/** An ISO 8601 string, or epoch milliseconds. */
export type Instant = IsoDateTime | number;

type TimeOptions = { seconds?: boolean };

const WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"] as const;
const JUST_NOW_BELOW_MS = 5 * SECOND_MS;

/** Formats times in a home's zone, and labels them when the device's clock reads differently. */
export class TimeFormat {
  private readonly t: TFunction;
  /** Null for a zone that the bundled data lacks, which then counts as UTC. */
  private readonly homeZone: MomentZone | null;
  private readonly deviceZone: MomentZone | null;
  readonly timezone: string;

  constructor(t: TFunction, timezone: string, deviceTimezone: string) {
    this.t = t;
    this.timezone = timezone;
    this.homeZone = moment.tz.zone(timezone);
    this.deviceZone = moment.tz.zone(deviceTimezone);
  }

  toLocalDate(instant: Instant): LocalDate {
    return this.toHomeTime(instant).date;
  }

  /** "14:30", or "14:30 JST". */
  formatTime(instant: Instant, options?: TimeOptions): string {
    const time = this.formatClockTime(instant, options);
    const zoneLabel = this.getZoneLabel(instant);
    return zoneLabel ? `${time} ${zoneLabel}` : time;
  }

  /** "14:30", for a caller that shows the zone label separately. */
  formatClockTime(instant: Instant, { seconds }: TimeOptions = {}): string {
    const length = seconds ? "HH:mm:ss".length : "HH:mm".length;
    return this.toHomeTime(instant).time.slice(0, length);
  }

  /** "JST", or undefined when the device's clock reads the same. */
  getZoneLabel(instant: Instant): string | undefined {
    const timeMs = new Date(instant).getTime();
    const isSameClock = getOffsetMs(this.homeZone, timeMs) === getOffsetMs(this.deviceZone, timeMs);
    if (isSameClock) return undefined;
    return this.homeZone?.abbr(timeMs).replace(/^[+-]/, "UTC$&") ?? "UTC";
  }

  /** "14:30" today, and otherwise "Mar 2, 14:30". */
  formatDateTime(instant: Instant, nowMs: number, options?: TimeOptions): string {
    const time = this.formatTime(instant, options);
    const localDate = this.toLocalDate(instant);
    if (localDate === this.toLocalDate(nowMs)) return time;
    return this.t("common.time.dateTime", { date: this.formatDate(localDate, nowMs), time });
  }

  /** "Mar 2", with the year when it is not the current one. */
  formatDate(date: LocalDate, nowMs: number): string {
    const day = moment.utc(Date.parse(date));
    const isCurrentYear = this.toLocalDate(nowMs).startsWith(`${day.year()}-`);
    return day.format(this.t(`common.time.patterns.${isCurrentYear ? "date" : "dateWithYear"}`));
  }

  /** Formats the last day of a span that ends at the midnight `until`. */
  formatLastDate(until: IsoDateTime, nowMs: number): string {
    return this.formatDate(this.toLocalDate(Date.parse(until) - 1), nowMs);
  }

  /** "Today", "Yesterday" or "Sun, Mar 2". */
  formatDay(date: LocalDate, nowMs: number): string {
    const ageInDays = (Date.parse(this.toLocalDate(nowMs)) - Date.parse(date)) / DAY_MS;
    if (ageInDays === 0) return this.t("common.time.today");
    if (ageInDays === 1) return this.t("common.time.yesterday");
    const weekday = this.formatWeekday(date);
    return this.t("common.time.day", { weekday, date: this.formatDate(date, nowMs) });
  }

  formatWeekday(date: LocalDate): string {
    return this.t(`common.time.weekdays.${WEEKDAYS[new Date(date).getUTCDay()] ?? "sun"}`);
  }

  formatMonth(month: LocalMonth): string {
    return moment.utc(month, "YYYY-MM").format(this.t("common.time.patterns.month"));
  }

  /** "18 s", "25 min", "30 h" or "2 days", rounded down. */
  formatDuration(durationMs: number): string {
    const countUnits = (unitMs: number): { count: number } => ({
      count: Math.floor(Math.max(0, durationMs) / unitMs),
    });
    if (durationMs < MINUTE_MS) return this.t("common.time.seconds", countUnits(SECOND_MS));
    if (durationMs < HOUR_MS) return this.t("common.time.minutes", countUnits(MINUTE_MS));
    if (durationMs < 2 * DAY_MS) return this.t("common.time.hours", countUnits(HOUR_MS));
    return this.t("common.time.days", countUnits(DAY_MS));
  }

  /** "just now" or "25 min ago". */
  formatAge(instant: Instant, nowMs: number): string {
    const ageMs = nowMs - new Date(instant).getTime();
    if (ageMs < JUST_NOW_BELOW_MS) return this.t("common.time.justNow");
    return this.t("common.time.ago", { duration: this.formatDuration(ageMs) });
  }

  /** `formatAge` for a text that renders about once a minute, where seconds would go stale. */
  formatAgeInMinutes(instant: Instant, nowMs: number): string {
    const ageMs = nowMs - new Date(instant).getTime();
    return ageMs < MINUTE_MS ? this.t("common.time.justNow") : this.formatAge(instant, nowMs);
  }

  /** Runs for each row of a list, where a zoned moment would cost several times as much. */
  private toHomeTime(instant: Instant): { date: LocalDate; time: string } {
    const timeMs = new Date(instant).getTime();
    const wallClock = new Date(timeMs + getOffsetMs(this.homeZone, timeMs));
    const [date = "", time = ""] = wallClock.toISOString().split("T");
    return { date, time };
  }
}

/** "1:42". It rounds up, so it reads 0:00 only when the time is over. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(Math.max(0, remainingMs) / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** Positive east of UTC, whereas moment's zones count minutes west of it. */
function getOffsetMs(zone: MomentZone | null, timeMs: number): number {
  return -(zone?.utcOffset(timeMs) ?? 0) * MINUTE_MS;
}
