import type pg from "pg";
import { v7 as createId } from "uuid";
import { beginDecision, endDecision } from "../../../domain/home/deadlines";
import type { Decision } from "../../../domain/home/decision";
import type { Clock } from "../../../domain/ports/Clock";
import type { OutboxEntry } from "../../jobs/notice-outbox";
import { runPipelined } from "../pipelining";
import { collectDecisionRows, type HomeDecision } from "./decision-rows";
import { readHomeStates } from "./read-states";
import { buildInputSql } from "./record-sql";
import { buildWriteQuery, type WriteResult } from "./write-statements";

export type HomeStoreContext = {
  pool: pg.Pool;
  clock: Clock;
  /** Starts delivery. An entry that it ignores is queued by a server's sweep within seconds. */
  relayOutboxEntry(entry: OutboxEntry): void;
};

/** A batch skips locked homes, so that one stalled transaction delays no other home. */
export type LockMode = "wait" | "skip";

export type HomeTransaction<Result> = {
  homeIds: string[];
  lockMode: LockMode;
  /** Is given a decision on each home that exists and was locked. */
  decide(decisions: Decision[], client: pg.PoolClient): Result | Promise<Result>;
};

const LOCKED_HOMES_SQL = `select "homeId", true as is_writable from ${buildInputSql({ homeId: "uuid" })}`;

/**
 * Locks the homes, runs `decide`, and resolves after the commit of its decisions and queries. `pool`
 * must be in pipeline mode: BEGIN travels with the reads and COMMIT with the writes.
 */
export async function runHomeTransaction<Result>(
  { pool, clock, relayOutboxEntry }: HomeStoreContext,
  { homeIds, lockMode, decide }: HomeTransaction<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    // The read is a second statement, so that it sees what the previous holder of a lock committed.
    const [, lockedIds, states] = await runPipelined(client, () => [
      client.query("begin"),
      lockHomes(client, homeIds, lockMode),
      readHomeStates(client, homeIds),
    ]);
    // Read after the lock, so that one home's decisions are ordered in time.
    const now = clock.now();
    const lockedStates = states.filter(({ home }) => lockedIds.has(home.id));
    const decisions = lockedStates.map((state) => beginDecision(state, now, createId));
    const result = await decide(decisions, client);
    const homeDecisions = decisions.map((decision, index) => ({
      decision,
      changes: endDecision(decision),
      hasSubscribers: lockedStates[index]?.hasSubscribers ?? true,
    }));

    // After a failed write, PostgreSQL turns the pipelined COMMIT into a rollback.
    const writeResults = await runPipelined(client, () => [
      ...buildWriteQueries(homeDecisions).map((query) => client.query<WriteResult>(query)),
      client.query("commit"),
    ]);
    const id = writeResults.map(({ rows }) => rows[0]?.outboxEntryId).find(Boolean);
    if (id) relayOutboxEntry({ id, notices: decisions.flatMap(({ notices }) => notices) });
    client.release();
    return result;
  } catch (error) {
    await client.query("rollback").then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}

/** Locks in id order, which rules out deadlocks. Returns the ids that it locked. */
async function lockHomes(
  client: pg.PoolClient,
  homeIds: string[],
  mode: LockMode,
): Promise<Set<string>> {
  const { rows } = await client.query<{ id: string }>({
    name: `lock-homes-${mode}`,
    text: `select id from homes where id = any($1) order by id
      for no key update ${mode === "skip" ? "skip locked" : ""}`,
    values: [homeIds],
  });
  return new Set(rows.map(({ id }) => id));
}

function buildWriteQueries(homeDecisions: HomeDecision[]): pg.QueryConfig[] {
  const rows = homeDecisions.map(({ decision }) => ({ homeId: decision.state.home.id }));
  const selection = { name: "locked", sql: LOCKED_HOMES_SQL, rows };
  const { deletions, writes } = collectDecisionRows(homeDecisions);
  return [deletions, writes]
    .filter(({ size }) => size > 0)
    .map((writeRows) => buildWriteQuery(selection, writeRows));
}
