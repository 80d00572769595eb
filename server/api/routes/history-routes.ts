import { NEXT_CURSOR_HEADER } from "@sillwatch/contract";
import type { FastifyReply } from "fastify";
import { type CsvFile, getContentDisposition } from "../../domain/history/csv-file";
import { exportEntryRecords, getEntryRecords } from "../../services/history/entry-records";
import { getHistoryPage } from "../../services/history/event-pages";
import { exportHistory } from "../../services/history/export-history";
import { getSensorActivity } from "../../services/history/sensor-activity";
import { defineRoute, type Route } from "../route";

export const HISTORY_ROUTES: Route[] = [
  defineRoute("GET /homes/:homeId/events", "member", getHistoryPage),
  defineRoute("GET /homes/:homeId/events.csv", "owner", async (context, caller, query, reply) =>
    prepareDownload(reply, await exportHistory(context, caller, query)),
  ),
  defineRoute("GET /homes/:homeId/entry-records", "owner", getEntryRecords),
  defineRoute(
    "GET /homes/:homeId/entry-records.csv",
    "owner",
    async (context, caller, query, reply) =>
      prepareDownload(reply, await exportEntryRecords(context, caller, query)),
  ),
  defineRoute("GET /sensors/:sensorId/activity", "member", getSensorActivity),
];

/** Sets the response headers and returns the body. */
function prepareDownload(reply: FastifyReply, file: CsvFile): string {
  reply.type("text/csv; charset=utf-8").header("content-disposition", getContentDisposition(file));
  if (file.nextCursor) reply.header(NEXT_CURSOR_HEADER, file.nextCursor);
  return file.content;
}
