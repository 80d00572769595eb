import { CHANNELS } from "@sillwatch/contract";
import type pg from "pg";
import { scheduleDeadlines } from "../../../domain/home/deadlines";
import type { Decision, Notice } from "../../../domain/home/decision";
import { getStateChanges } from "../../../domain/home/state-changes";
import { isUrgent, toQueuedNotice } from "../../../domain/notifications/notice";
import { listBroadcasts } from "../../../domain/views/decision-broadcasts";
import { ADD_JOBS_SQL } from "../../jobs/job-queue";
import { JOB_PRIORITIES, type JobSpec } from "../../jobs/job-spec";
import { NOTICE_TASKS, type NoticeJobPayload } from "../../jobs/notice-jobs";
import { encodeBroadcasts, PUBLISH_SQL } from "../broadcast-payloads";
import { EVENT_COLUMNS, GATEWAY_COLUMNS, HOME_COLUMNS, SENSOR_COLUMNS } from "./columns";
import { buildInsertSql, buildUpsertSql } from "./record-sql";

/** Each write takes its input as `$1`. All but `publishBroadcasts` take a JSON array of rows. */
const WRITES = {
  deleteGateways: `delete from gateways
    where home_id in (select "homeId" from json_to_recordset($1) as record ("homeId" uuid))`,
  deleteSensors: `delete from sensors
    where id in (select id from json_to_recordset($1) as record (id uuid))`,
  upsertHomes: buildUpsertSql("homes", HOME_COLUMNS, "id"),
  upsertGateways: buildUpsertSql("gateways", GATEWAY_COLUMNS, "home_id"),
  upsertSensors: buildUpsertSql("sensors", SENSOR_COLUMNS, "id"),
  insertEvents: buildInsertSql("events", EVENT_COLUMNS),
  // A review during the entry delay was of an opening, not of the alarm that it became.
  escalateEvents: `${buildUpsertSql("events", EVENT_COLUMNS, "id")},
    reviewed_by = null, reviewed_at = null, review_note = null`,
  publishBroadcasts: PUBLISH_SQL,
  queueNoticeJobs: ADD_JOBS_SQL,
};

/** An empty `input` means that there is nothing to write. */
type Write = [name: keyof typeof WRITES, input: string];

const combinedStatements = new Map<string, { name: string; text: string }>();

/** Returns the statements that store the new state and every effect of `decisions`. */
export function buildDecisionQueries(decisions: Decision[]): pg.QueryConfig[] {
  const outcomes = decisions.map((decision) => {
    scheduleDeadlines(decision.state);
    const changes = getStateChanges(decision);
    return { changes, broadcasts: listBroadcasts(decision, changes) };
  });
  // Deletions run first, because a new gateway or sensor can take the serial of a removed one.
  const deletions: Write[] = [
    ["deleteGateways", encodeRows(outcomes.flatMap(({ changes }) => changes.removedGateway ?? []))],
    ["deleteSensors", encodeRows(outcomes.flatMap(({ changes }) => changes.removedSensors))],
  ];
  const writes: Write[] = [
    ["upsertHomes", encodeRows(outcomes.flatMap(({ changes }) => changes.home ?? []))],
    ["upsertGateways", encodeRows(outcomes.flatMap(({ changes }) => changes.gateway ?? []))],
    ["upsertSensors", encodeRows(outcomes.flatMap(({ changes }) => changes.sensors))],
    ["insertEvents", encodeRows(decisions.flatMap(({ newEvents }) => newEvents))],
    ["escalateEvents", encodeRows(decisions.flatMap(({ escalatedEvents }) => escalatedEvents))],
    ["publishBroadcasts", encodeBroadcasts(outcomes.flatMap(({ broadcasts }) => broadcasts))],
    ["queueNoticeJobs", encodeRows(groupNoticeJobs(decisions.flatMap(({ notices }) => notices)))],
  ];
  return [deletions, writes]
    .map((group) => group.filter(([, input]) => input !== ""))
    .filter((group) => group.length > 0)
    .map(combineWrites);
}

function encodeRows(rows: object[]): string {
  return rows.length === 0 ? "" : JSON.stringify(rows);
}

/** Makes one prepared statement of `writes`, which costs less than a statement for each. */
function combineWrites(writes: Write[]): pg.QueryConfig {
  const names = writes.map(([name]) => name);
  const key = names.join();
  const statement = combinedStatements.get(key) ?? {
    name: `write-decisions-${combinedStatements.size}`,
    text: buildCombinedSql(names),
  };
  combinedStatements.set(key, statement);
  return { ...statement, values: writes.map(([, input]) => input) };
}

function buildCombinedSql(names: (keyof typeof WRITES)[]): string {
  const parts = names.map(
    (name, index) => `${name} as (${WRITES[name].replace("$1", () => `$${index + 1}`)})`,
  );
  // PostgreSQL runs a SELECT in WITH only if the main query reads it.
  const reads = names
    .filter((name) => WRITES[name].startsWith("select"))
    .map((name) => `(table ${name})`);
  return `with ${parts.join(", ")} select ${reads.join(", ")}`;
}

/** One job a channel for the whole transaction, so the queue's cost is shared like the commit's. */
function groupNoticeJobs(allNotices: Notice[]): (JobSpec & { payload: NoticeJobPayload })[] {
  return CHANNELS.flatMap((channel) => {
    const notices = allNotices.filter(({ channels }) => channels.includes(channel));
    if (notices.length === 0) return [];
    return {
      task: NOTICE_TASKS[channel],
      payload: { notices: notices.map(toQueuedNotice) },
      priority: JOB_PRIORITIES[notices.some(({ event }) => isUrgent(event)) ? "urgent" : "routine"],
    };
  });
}
