import type pg from "pg";
import { v7 as createId } from "uuid";
import { beginDecision } from "../../../domain/home/deadlines";
import type { Decision } from "../../../domain/home/decision";
import type { Clock } from "../../../domain/ports/Clock";
import { type HomeKey, lockHomeStates } from "./read-states";
import { buildDecisionQueries } from "./write-decisions";

export type HomeTransaction = {
  client: pg.PoolClient;
  /** Locks the homes that exist and begins a decision on each, which the commit then stores. */
  lockHomes(key: HomeKey, values: string[]): Promise<Decision[]>;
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

  async function lockHomes(key: HomeKey, values: string[]): Promise<Decision[]> {
    const states = await lockHomeStates(client, key, values);
    // Read after the lock, so that one home's decisions are ordered in time.
    const now = clock.now();
    const newDecisions = states.map((state) => beginDecision(state, now, createId));
    decisions.push(...newDecisions);
    return newDecisions;
  }

  try {
    const [, result] = await Promise.all([client.query("begin"), work({ client, lockHomes })]);
    // After a failed write, PostgreSQL turns the pipelined COMMIT into a rollback.
    const queries = [...buildDecisionQueries(decisions), { text: "commit" }];
    await Promise.all(queries.map((query) => client.query(query)));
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
