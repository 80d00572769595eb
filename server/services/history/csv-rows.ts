import type { EntryOperation, EntryRecordDay, HomeEvent, IsoDateTime } from "@sillwatch/contract";
import { formatUtcOffset } from "../../domain/history/local-time";
import type { CsvTexts } from "../../i18n/csv-texts";
import type { CsvRow } from "../../infrastructure/csv";
import { toLocalTime } from "../../infrastructure/time-zones";

/** Returns the cells in the order of `historyHeadings`. */
export function toHistoryRow(event: HomeEvent, timezone: string, texts: CsvTexts): CsvRow {
  const { dateTime, utcOffset } = formatTime(event.occurredAt, timezone);
  return [
    dateTime,
    utcOffset,
    texts.eventNames[event.type],
    event.sensorName,
    event.userName,
    event.alarm ? texts.yes : texts.no,
    event.level,
    formatDetails(event, timezone, texts),
    event.reviewedByName,
    event.reviewNote,
  ];
}

/** Returns the cells in the order of `entryRecordHeadings`. */
export function toEntryRecordRow(day: EntryRecordDay, timezone: string): CsvRow {
  return [
    day.date,
    ...toOperationCells(day.firstDisarm, timezone),
    ...toOperationCells(day.lastArm, timezone),
    day.openingCount,
    day.alarmCount,
  ];
}

function toOperationCells(operation: EntryOperation | null, timezone: string): CsvRow {
  if (!operation) return [null, null, null];
  const { dateTime, utcOffset } = formatTime(operation.occurredAt, timezone);
  return [dateTime, utcOffset, operation.userName];
}

function formatDetails(event: HomeEvent, timezone: string, texts: CsvTexts): string | null {
  const { equipmentUnreachable, quietHours, batteryPct, offlineSeconds, pausedUntil, headline } =
    event.details;
  if (equipmentUnreachable) return texts.equipmentUnreachable;
  if (quietHours !== undefined) return texts.formatQuietPeriod(quietHours);
  if (batteryPct !== undefined) return texts.formatBattery(batteryPct);
  if (offlineSeconds) return texts.formatOfflineDuration(Math.round(offlineSeconds / 60));
  if (pausedUntil) return texts.formatPauseEnd(formatTime(pausedUntil, timezone).dateTime);
  if (event.delayed) {
    return texts.formatLateArrival(formatTime(event.receivedAt, timezone).dateTime);
  }
  return headline ?? null;
}

function formatTime(
  instant: IsoDateTime,
  timezone: string,
): { dateTime: string; utcOffset: string } {
  const { date, time, offsetMinutes } = toLocalTime(Date.parse(instant), timezone);
  return { dateTime: `${date} ${time}`, utcOffset: formatUtcOffset(offsetMinutes) };
}
