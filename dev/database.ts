import { userInfo } from "node:os";
import pg from "pg";

const DEFAULT_DATABASE_URL = "postgres://localhost/sillwatch_dev";

/** Returns DATABASE_URL or its default, with `databaseName` in place of its own if given. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  // pg takes its default user from $USER, which may be unset.
  if (!url.username && !url.searchParams.has("user")) {
    url.searchParams.set("user", process.env.PGUSER || userInfo().username);
  }
  if (databaseName) url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement on a connection of its own. */
export async function runQuery<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: databaseUrl });
  // A lost connection also rejects the running query, which reports it.
  client.on("error", () => {});
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Runs one statement, such as CREATE DATABASE, on the server's maintenance database. */
export function runMaintenanceQuery<Row extends pg.QueryResultRow>(
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  return runQuery<Row>(getDatabaseUrl("postgres"), text, values);
}
