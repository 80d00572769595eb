import type pg from "pg";
import type { GatewayRecord } from "../../../domain/home/state";
import type { Notice } from "../../../domain/notifications/notice";
import type { OutboxEntry } from "../../jobs/notice-outbox";
import type { GatewayCredentials } from "../../secrets";
import { collectDecisionRows, type HomeDecision, isHomeRowWritten } from "./decision-rows";
import { buildStoredHomeColumns, type StoredHome } from "./read-states";
import { buildInputSql } from "./record-sql";
import { buildWriteQuery, type WriteResult } from "./write-statements";

// Optimistic concurrency for gateway messages: read without a lock, and write only if nothing changed.

/** A version is a row's `xmin`, which PostgreSQL replaces at each update, whoever makes it. */
export type HomeSnapshot = StoredHome & {
  gateway: GatewayRecord;
  secretHash: string;
  homeVersion: string;
  gatewayVersion: string;
  /** Deduplication keys that are known to be stored. The commit detects any others. */
  storedKeys: string[];
};

export type SnapshotRequest = GatewayCredentials & { deduplicationKeys: string[] };

/** A decision on `snapshot`, which removes no device. */
export type SnapshotDecision = HomeDecision & { snapshot: HomeSnapshot };

export type SnapshotCommit = {
  /** By secret hash, for the decisions that were stored. */
  newSnapshots: Map<string, HomeSnapshot>;
  outboxEntry: OutboxEntry | null;
};

const READ_SNAPSHOTS_SQL = `
  select "secretHash", snapshot.*
  from ${buildInputSql({ serial: "text", secretHash: "text", deduplicationKeys: "text[]" })}
  left join lateral (
    select ${buildStoredHomeColumns("true")},
      xmin as "homeVersion",
      (select xmin from gateways where home_id = homes.id) as "gatewayVersion",
      to_json(array(${buildStoredKeysSql("homes.id")})) as "storedKeys"
    from homes where id = (select home_id from gateways where serial = input.serial) offset 0
  ) as snapshot on true
  where "secretHash" = (select secret_hash from gateway_devices where serial = input.serial)`;

/** If a home changes between the statement's start and its lock, PostgreSQL checks `xmin` again. */
const LOCK_UNCHANGED_HOMES_SQL = `
  select "homeId", (
    select (select true from homes where id = "homeId" and xmin = "homeVersion" for no key update skip locked)
    from gateways
    where home_id = "homeId" and xmin = "gatewayVersion"
      and "secretHash" = (select secret_hash from gateway_devices where serial = gateways.serial)
      and not exists (${buildStoredKeysSql('"homeId"')})
  ) is true as is_writable
  from ${buildInputSql({ homeId: "uuid", homeVersion: "xid", gatewayVersion: "xid", secretHash: "text", deduplicationKeys: "text[]" })}`;

/** Maps each valid secret hash to the snapshot of its gateway's home, or to null if it has none. */
export async function readSnapshots(
  pool: pg.Pool,
  requests: SnapshotRequest[],
): Promise<Map<string, HomeSnapshot | null>> {
  const { rows } = await pool.query<HomeSnapshot | { secretHash: string; home: null }>({
    name: "read-snapshots",
    text: READ_SNAPSHOTS_SQL,
    values: [JSON.stringify(requests)],
  });
  return new Map(rows.map((row) => [row.secretHash, row.home === null ? null : row]));
}

/**
 * Commits, in one statement, each decision whose snapshot is current and whose home is not locked.
 * Nothing of the other decisions is stored.
 */
export async function commitUnchangedHomes(
  pool: pg.Pool,
  allDecisions: SnapshotDecision[],
): Promise<SnapshotCommit> {
  // A replaced gateway or secret can leave a second snapshot of a home, and writes are by home.
  const decisionsByHomeId = new Map(allDecisions.map((entry) => [entry.snapshot.home.id, entry]));
  const decisions = [...decisionsByHomeId.values()];
  if (decisions.length === 0) return { newSnapshots: new Map(), outboxEntry: null };

  const { rows } = await pool.query(buildCommitQuery(decisions));
  const { transactionId, skippedHomeIds, outboxEntryId }: WriteResult = rows[0];

  const newSnapshots = new Map<string, HomeSnapshot>();
  const notices: Notice[] = [];
  for (const written of decisions) {
    if (skippedHomeIds.includes(written.snapshot.home.id)) continue;
    newSnapshots.set(written.snapshot.secretHash, createNextSnapshot(written, transactionId));
    notices.push(...written.decision.notices);
  }
  return { newSnapshots, outboxEntry: outboxEntryId ? { id: outboxEntryId, notices } : null };
}

function buildCommitQuery(decisions: SnapshotDecision[]): pg.QueryConfig {
  const rows = decisions.map(({ snapshot, decision }) => ({
    homeId: snapshot.home.id,
    homeVersion: snapshot.homeVersion,
    gatewayVersion: snapshot.gatewayVersion,
    secretHash: snapshot.secretHash,
    deduplicationKeys: decision.newEvents.map(({ deduplicationKey }) => deduplicationKey),
  }));
  const { writes } = collectDecisionRows(decisions);
  return buildWriteQuery({ name: "unchanged", sql: LOCK_UNCHANGED_HOMES_SQL, rows }, writes);
}

/**
 * Updates the records of `snapshot` in place, because V8 copies a copy several times slower than an
 * original. `snapshot` keeps its old versions, so no other decision on it can commit.
 */
function createNextSnapshot(
  { snapshot, decision, changes }: SnapshotDecision,
  transactionId: string,
): HomeSnapshot {
  for (const sensor of snapshot.sensors) {
    Object.assign(
      sensor,
      changes.sensors.find(({ id }) => id === sensor.id),
    );
  }
  return {
    secretHash: snapshot.secretHash,
    home: Object.assign(snapshot.home, changes.home),
    gateway: Object.assign(snapshot.gateway, changes.gateway),
    sensors: snapshot.sensors,
    hasSubscribers: snapshot.hasSubscribers,
    homeVersion: isHomeRowWritten(decision, changes) ? transactionId : snapshot.homeVersion,
    gatewayVersion: changes.gateway ? transactionId : snapshot.gatewayVersion,
    storedKeys: [],
  };
}

/** `is true` hides the home from the planner, which could otherwise scan that home's history. */
function buildStoredKeysSql(homeId: string): string {
  return `select deduplication_key from events
    where deduplication_key = any("deduplicationKeys") and (events.home_id = ${homeId}) is true`;
}
