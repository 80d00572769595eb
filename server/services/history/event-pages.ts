import { DEFAULTS, type EventPage, type Language, type RouteInput } from "@sillwatch/contract";
import { formatCursor, parseCursor } from "../../domain/history/cursor";
import type { Database } from "../../infrastructure/postgres/database";
import { type EventFilter, listEvents } from "../../infrastructure/postgres/queries/events";
import { getHomeHeader, type HomeHeader } from "../../infrastructure/postgres/queries/home-header";
import { getEndOfDay, getStartOfDay } from "../../infrastructure/time-zones";
import type { HomeCaller } from "../access";
import type { ServiceContext } from "../context";
import { localizeEvent } from "./localize-event";

export type HistoryQuery = RouteInput<"GET /homes/:homeId/events">;

export async function getHistoryPage(
  { database }: ServiceContext,
  { homeId, language }: HomeCaller,
  query: HistoryQuery,
): Promise<EventPage> {
  return readEventPage(database, await getHomeHeader(database, homeId), query, language);
}

export async function readEventPage(
  database: Database,
  home: HomeHeader,
  query: HistoryQuery,
  language: Language,
): Promise<EventPage> {
  const pageSize = query.limit ?? DEFAULTS.historyPageSize;
  // The extra row tells whether another page follows.
  const rows = await listEvents(database, toEventFilter(home, query), pageSize + 1);
  const cursorRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    events: rows.slice(0, pageSize).map((row) => localizeEvent(row, language)),
    nextCursor: cursorRow ? formatCursor(cursorRow) : null,
  };
}

function toEventFilter({ id, timezone }: HomeHeader, query: HistoryQuery): EventFilter {
  return {
    homeId: id,
    type: query.type,
    sensorId: query.sensor,
    userId: query.member,
    startsAt: query.from ? getStartOfDay(query.from, timezone) : undefined,
    endsAt: query.to ? getEndOfDay(query.to, timezone) : undefined,
    cursor: query.cursor ? parseCursor(query.cursor) : undefined,
  };
}
