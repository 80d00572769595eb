import type pg from "pg";
import { v7 as createId } from "uuid";
import { beginDecision } from "../../../domain/home/deadlines";
import type { Decision } from "../../../domain/home/decision";
import type { HomeState } from "../../../domain/home/state";
import type { Clock } from "../../../domain/ports/Clock";
import { runPipelined } from "../pipelining";
import { buildDecisionQueries } from "./write-decisions";

export type HomeTransaction = {
  client: pg.PoolClient;
  /** Begins a decision on each home, which `client` must have locked. The commit stores them. */
  beginDecisions(states: HomeState[]): Decision[];
};

/**
 * Runs `work` in one transaction and resolves after its commit. `pool` must be in pipeline mode:
 * BEGIN travels with the first reads and COMMIT with the writes, making two round trips in all.
 */
export async function runHomeTransaction<Result>(
  pool: pg.Pool,
  clock: Clock,
  work: (transaction: HomeTransaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const decisions: Decision[] = [];

  function beginDecisions(states: HomeState[]): Decision[] {
    // Read after the lock, so that one home's decisions are ordered in time.
    const now = clock.now();
    const newDecisions = states.map((state) => beginDecision(state, now, createId));
    decisions.push(...newDecisions);
    return newDecisions;
  }

  try {
    const [, result] = await runPipelined(client, () => [
      client.query("begin"),
      work({ client, beginDecisions }),
    ]);
    // After a failed write, PostgreSQL turns the pipelined COMMIT into a rollback.
    await runPipelined(client, () => [
      ...buildDecisionQueries(decisions).map((query) => client.query(query)),
      client.query("commit"),
    ]);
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
