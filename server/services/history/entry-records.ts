import type { EntryOperation, EntryRecords, Language, RouteInput } from "@sillwatch/contract";
import type { CsvFile } from "../../domain/history/csv-file";
import { toIsoDateTime } from "../../domain/time";
import { CSV_TEXTS } from "../../i18n/csv-texts";
import { getUserName } from "../../i18n/former-member";
import { encodeCsvHeader, encodeCsvRows } from "../../infrastructure/csv";
import {
  type OperationRow,
  readEntryRecords,
} from "../../infrastructure/postgres/queries/entry-records";
import { getHomeHeader } from "../../infrastructure/postgres/queries/home-header";
import { getLocalDay, listDatesOfMonth, toLocalTime } from "../../infrastructure/time-zones";
import type { HomeCaller } from "../access";
import type { ServiceContext } from "../context";
import { toEntryRecordRow } from "./csv-rows";
import { getRetentionCutoff } from "./retention";

type EntryRecordsQuery = RouteInput<"GET /homes/:homeId/entry-records">;

export async function getEntryRecords(
  { database, clock }: ServiceContext,
  { homeId, language }: HomeCaller,
  query: EntryRecordsQuery,
): Promise<EntryRecords> {
  const { timezone } = await getHomeHeader(database, homeId);
  const today = toLocalTime(clock.now(), timezone).date;
  const month = query.month ?? today.slice(0, "YYYY-MM".length);
  // A day whose events are deleted would falsely read as a day on which nobody came.
  const retentionCutoff = getRetentionCutoff(clock.now());
  const localDays = listDatesOfMonth(month)
    .filter((date) => date <= today)
    .map((date) => getLocalDay(date, timezone))
    .filter(({ startsAt }) => startsAt >= retentionCutoff);

  const rows = await readEntryRecords(database, homeId, localDays);
  const days = rows.map((row) => ({
    ...row,
    firstDisarm: row.firstDisarm && toEntryOperation(row.firstDisarm, language),
    lastArm: row.lastArm && toEntryOperation(row.lastArm, language),
  }));
  return { month, timezone, days };
}

export async function exportEntryRecords(
  context: ServiceContext,
  caller: HomeCaller,
  query: EntryRecordsQuery,
): Promise<CsvFile> {
  const home = await getHomeHeader(context.database, caller.homeId);
  const { month, timezone, days } = await getEntryRecords(context, caller, query);
  const content =
    encodeCsvHeader(CSV_TEXTS[caller.language].entryRecordHeadings) +
    encodeCsvRows(days.map((day) => toEntryRecordRow(day, timezone)));
  return { homeName: home.name, label: `entry-records-${month}`, content, nextCursor: null };
}

function toEntryOperation(
  { occurredAt, userId, userName }: OperationRow,
  language: Language,
): EntryOperation {
  return {
    occurredAt: toIsoDateTime(occurredAt),
    userId,
    userName: getUserName(userId, userName, language),
  };
}
