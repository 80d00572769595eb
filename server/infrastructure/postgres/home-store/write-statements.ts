import type pg from "pg";
import { BROADCAST_CHANNEL } from "../broadcast-channel";
import { buildKeyMatch } from "../key-match";
import { EVENT_COLUMNS, GATEWAY_COLUMNS, HOME_COLUMNS, SENSOR_COLUMNS } from "./columns";
import { buildInputSql, buildInsertSql, buildUpdateSql } from "./record-sql";

const WRITABLE_HOME_IDS = 'array(select "homeId" from selection where is_writable)';
const IS_WRITABLE = `"homeId" = any(${WRITABLE_HOME_IDS})`;

/** Each write takes a JSON array of rows as `$1`, and leaves out those of unwritable homes. */
const WRITES = {
  deleteGateways: `delete from gateways using ${buildInputSql({ homeId: "uuid" })}
    where ${buildRowMatch("home_id", '"homeId"')}`,
  deleteSensors: `delete from sensors using ${buildInputSql({ homeId: "uuid", id: "uuid" })}
    where ${buildRowMatch("sensors.id", "input.id")}`,
  insertGateways: buildInsertSql("gateways", GATEWAY_COLUMNS, IS_WRITABLE),
  insertSensors: buildInsertSql("sensors", SENSOR_COLUMNS, IS_WRITABLE),
  insertEvents: buildInsertSql("events", EVENT_COLUMNS, IS_WRITABLE),
  updateHomes: buildUpdateSql("homes", HOME_COLUMNS, buildRowMatch("homes.id", '"homeId"')),
  updateGateways: buildUpdateSql("gateways", GATEWAY_COLUMNS, buildRowMatch("home_id", '"homeId"')),
  updateSensors: buildUpdateSql("sensors", SENSOR_COLUMNS, buildRowMatch("sensors.id", "input.id")),
  // A review during the entry delay was of an opening, not of the alarm that it became.
  escalateEvents: `update events
    set incident_id = "incidentId", reviewed_by = null, reviewed_at = null, review_note = null
    from ${buildInputSql({ homeId: "uuid", id: "uuid", incidentId: "uuid" })}
    where ${buildRowMatch("events.id", "input.id")}`,
  publishBroadcasts: `select count(pg_notify('${BROADCAST_CHANNEL}', broadcast::text))
    from ${buildInputSql({ homeId: "uuid", broadcast: "json" })} where ${IS_WRITABLE}`,
  insertOutboxEntry: `insert into notice_outbox (id, home_ids, notices)
    values (gen_random_uuid(), ${WRITABLE_HOME_IDS}, $1) returning id as "outboxEntryId"`,
};

export type WriteName = keyof typeof WRITES;

/** The main query reads these. PostgreSQL would otherwise skip a SELECT in WITH. */
const WRITES_WITH_RESULT: WriteName[] = ["publishBroadcasts", "insertOutboxEntry"];

export type WriteRows = Map<WriteName, object[]>;

/** `sql` takes `rows` as JSON in `$1`, and selects `homeId` and `is_writable` for each. */
export type HomeSelection = { name: string; sql: string; rows: object[] };

/** The one row that a write statement returns. */
export type WriteResult = {
  transactionId: string;
  skippedHomeIds: string[];
  outboxEntryId?: string;
};

const preparedStatements = new Map<string, { name: string; text: string }>();

/** Makes one prepared statement of all the writes, which costs less than a statement for each. */
export function buildWriteQuery(selection: HomeSelection, writeRows: WriteRows): pg.QueryConfig {
  const names = [...writeRows.keys()].sort();
  const key = `${selection.name} ${names}`;
  const statement = preparedStatements.get(key) ?? {
    name: `write-decisions-${preparedStatements.size}`,
    text: buildWriteSql(selection.sql, names),
  };
  preparedStatements.set(key, statement);
  const inputs = [selection.rows, ...names.map((name) => writeRows.get(name))];
  return { ...statement, values: inputs.map((rows) => JSON.stringify(rows)) };
}

function buildWriteSql(selectionSql: string, names: WriteName[]): string {
  const definitions = names.map(
    (name, index) => `${name} as (${WRITES[name].replace("$1", () => `$${index + 2}`)})`,
  );
  const reads = names
    .filter((name) => WRITES_WITH_RESULT.includes(name))
    .map((name) => `(table ${name})`);
  const resultColumns = [
    'pg_current_xact_id()::xid as "transactionId"',
    'to_json(array(select "homeId" from selection where not is_writable)) as "skippedHomeIds"',
  ];
  return `with ${[`selection as materialized (${selectionSql})`, ...definitions].join(", ")}
    select ${[...resultColumns, ...reads].join(", ")}`;
}

function buildRowMatch(keyColumn: string, inputColumn: string): string {
  return `${buildKeyMatch(keyColumn, inputColumn)} and ${IS_WRITABLE}`;
}
