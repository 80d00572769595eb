import { LIMITS } from "@sillwatch/contract";
import type { CsvFile } from "../../domain/history/csv-file";
import { parseCursor } from "../../domain/history/cursor";
import type { EpochMs } from "../../domain/time";
import { CSV_TEXTS } from "../../i18n/csv-texts";
import { encodeCsvHeader, encodeCsvRows } from "../../infrastructure/csv";
import { getHomeHeader } from "../../infrastructure/postgres/queries/home-header";
import { toLocalTime } from "../../infrastructure/time-zones";
import type { HomeCaller } from "../access";
import type { ServiceContext } from "../context";
import { toHistoryRow } from "./csv-rows";
import { type HistoryQuery, readEventPage } from "./event-pages";

/** Keeps each chunk's hold on the event loop to a few milliseconds. */
const CHUNK_ROW_COUNT = 250;

/** Exports up to `LIMITS.csvRows` matching events, newest first. */
export async function exportHistory(
  { database, clock, priorityGate }: ServiceContext,
  { homeId, language }: HomeCaller,
  query: HistoryQuery,
): Promise<CsvFile> {
  const home = await getHomeHeader(database, homeId);
  const texts = CSV_TEXTS[language];
  let content = encodeCsvHeader(texts.historyHeadings);
  let remainingRowCount: number = LIMITS.csvRows;
  let { cursor } = query;
  do {
    await priorityGate.yieldToUrgentWork();
    const limit = Math.min(CHUNK_ROW_COUNT, remainingRowCount);
    const page = await readEventPage(database, home, { ...query, cursor, limit }, language);
    content += encodeCsvRows(page.events.map((event) => toHistoryRow(event, home.timezone, texts)));
    remainingRowCount -= page.events.length;
    cursor = page.nextCursor ?? undefined;
  } while (cursor && remainingRowCount > 0);

  return {
    homeName: home.name,
    label: getLabel(query, clock.now(), home.timezone),
    content,
    nextCursor: cursor ?? null,
  };
}

/** A later part is named after the time that it goes back from, so it overwrites no earlier part. */
function getLabel({ cursor }: HistoryQuery, now: EpochMs, timezone: string): string {
  if (!cursor) return `history-${toLocalTime(now, timezone).date}`;
  const { date, time } = toLocalTime(parseCursor(cursor).occurredAt, timezone);
  return `history-until-${date}-${time.replaceAll(":", "")}`;
}
