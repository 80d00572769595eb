import type { EntryRecordDay } from "@sillwatch/contract";

export type EntryTotals = Record<"days" | "openings" | "alarms", number>;

export function hasEntries(day: EntryRecordDay): boolean {
  return isDayUsed(day) || day.alarmCount > 0;
}

export function sumEntryRecords(days: EntryRecordDay[]): EntryTotals {
  return {
    days: days.filter(isDayUsed).length,
    openings: days.reduce((total, day) => total + day.openingCount, 0),
    alarms: days.reduce((total, day) => total + day.alarmCount, 0),
  };
}

function isDayUsed({ firstDisarm, lastArm, openingCount }: EntryRecordDay): boolean {
  return firstDisarm !== null || lastArm !== null || openingCount > 0;
}
