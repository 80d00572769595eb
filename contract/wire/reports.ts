import type { IsoDateTime, LocalDate, LocalMonth } from "./time";

export type SensorActivity = {
  sensorId: string;
  /** The last 7 days in the home's zone, oldest first, with a count for each of 24 local hours. */
  days: { date: LocalDate; countsByHour: number[] }[];
  firstActivityTodayAt: IsoDateTime | null;
  /** The median local `HH:mm` of the first activity on earlier days. */
  usualFirstActivityTime: string | null;
  longestGapHours: number | null;
  /** For each period from 1 to 72 hours, how many quiet gaps in the last 14 days were longer. */
  alertsByHours: Record<string, number>;
  /** How many of the last 14 days the sensor's history covers. */
  historyDays: number;
  hasEnoughHistory: boolean;
  serverTime: IsoDateTime;
};

export type EntryOperation = {
  occurredAt: IsoDateTime;
  userId: string | null;
  userName: string | null;
};

export type EntryRecordDay = {
  date: LocalDate;
  firstDisarm: EntryOperation | null;
  lastArm: EntryOperation | null;
  openingCount: number;
  alarmCount: number;
};

export type EntryRecords = {
  month: LocalMonth;
  timezone: string;
  /** Each day of the month up to today, oldest first. */
  days: EntryRecordDay[];
};
