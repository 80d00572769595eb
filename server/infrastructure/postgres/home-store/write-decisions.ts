import { CHANNELS } from "@sillwatch/contract";
import type pg from "pg";
import { scheduleDeadlines } from "../../../domain/home/deadlines";
import type { Decision, Notice } from "../../../domain/home/decision";
import { getStateChanges } from "../../../domain/home/state-changes";
import { listBroadcasts } from "../../../domain/views/decision-broadcasts";
import { NOTICE_TASKS, type NoticeJobPayload } from "../../jobs/notice-jobs";
import { PUBLISH_SQL } from "../broadcast-channel";
import { EVENT_COLUMNS, GATEWAY_COLUMNS, HOME_COLUMNS, SENSOR_COLUMNS } from "./columns";
import { buildInsertSql, buildUpsertSql } from "./record-sql";

/** Each statement takes its rows as the JSON array `$1`. */
const STATEMENTS = {
  upsertHomes: buildUpsertSql("homes", HOME_COLUMNS, "id"),
  deleteGateways: `delete from gateways
    where home_id in (select "homeId" from json_to_recordset($1) as record ("homeId" uuid))`,
  upsertGateways: buildUpsertSql("gateways", GATEWAY_COLUMNS, "home_id"),
  deleteSensors: `delete from sensors
    where id in (select id from json_to_recordset($1) as record (id uuid))`,
  upsertSensors: buildUpsertSql("sensors", SENSOR_COLUMNS, "id"),
  insertEvents: buildInsertSql("events", EVENT_COLUMNS),
  escalateEvents: buildUpsertSql("events", EVENT_COLUMNS, "id"),
  publishBroadcasts: PUBLISH_SQL,
  queueNoticeJobs: `select count(graphile_worker.add_job(task, payload))
    from json_to_recordset($1) as record (task text, payload json)`,
};

/** Returns the statements that store the new state and every effect of `decisions`. */
export function buildDecisionQueries(decisions: Decision[]): pg.QueryConfig[] {
  const outcomes = decisions.map((decision) => {
    scheduleDeadlines(decision.state);
    const changes = getStateChanges(decision);
    return { changes, broadcasts: listBroadcasts(decision, changes) };
  });
  const rowsByStatement: [keyof typeof STATEMENTS, unknown[]][] = [
    ["upsertHomes", outcomes.flatMap(({ changes }) => changes.home ?? [])],
    ["deleteGateways", outcomes.flatMap(({ changes }) => changes.removedGateway ?? [])],
    ["upsertGateways", outcomes.flatMap(({ changes }) => changes.gateway ?? [])],
    ["deleteSensors", outcomes.flatMap(({ changes }) => changes.removedSensors)],
    ["upsertSensors", outcomes.flatMap(({ changes }) => changes.sensors)],
    ["insertEvents", decisions.flatMap(({ newEvents }) => newEvents)],
    ["escalateEvents", decisions.flatMap(({ escalatedEvents }) => escalatedEvents)],
    ["publishBroadcasts", outcomes.flatMap(({ broadcasts }) => broadcasts)],
    ["queueNoticeJobs", groupNoticeJobs(decisions.flatMap(({ notices }) => notices))],
  ];
  return rowsByStatement
    .filter(([, rows]) => rows.length > 0)
    .map(([name, rows]) => ({ name, text: STATEMENTS[name], values: [JSON.stringify(rows)] }));
}

/** One job a channel for the whole transaction, so the queue's cost is shared like the commit's. */
function groupNoticeJobs(notices: Notice[]): { task: string; payload: NoticeJobPayload }[] {
  return CHANNELS.map((channel) => ({
    task: NOTICE_TASKS[channel],
    payload: { notices: notices.filter(({ channels }) => channels.includes(channel)) },
  })).filter(({ payload }) => payload.notices.length > 0);
}
