import type pg from "pg";

/**
 * Sends the queries that `startQueries` starts in one write, and waits for them all. It rejects
 * with the first one's error, because the later ones report only that the transaction is aborted.
 */
export async function runPipelined<Results extends readonly unknown[] | []>(
  client: pg.PoolClient,
  startQueries: () => Results,
): Promise<{ -readonly [Index in keyof Results]: Awaited<Results[Index]> }> {
  const { stream } = client.connection;
  let results: Results;
  stream.cork();
  try {
    results = startQueries();
  } finally {
    stream.uncork();
  }
  await Promise.allSettled(results);
  return Promise.all(results);
}
