import { userInfo } from "node:os";
import type pg from "pg";
import { createPool } from "../server/infrastructure/postgres/pool";

const DEFAULT_DATABASE_URL = "postgres://localhost:5432/sillwatch_dev";

/** Returns DATABASE_URL or its default, with `databaseName` in place of its own if given. */
export function getDatabaseUrl(databaseName?: string): string {
  const text = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(text)) {
    throw new Error(`DATABASE_URL must be a URL such as ${DEFAULT_DATABASE_URL}.`);
  }
  const url = new URL(text);
  // pg takes its default user from $USER, which may be unset.
  url.username ||= process.env.PGUSER || userInfo().username;
  if (databaseName) url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement on a connection of its own. */
export async function runQuery<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const pool = createPool(databaseUrl, { max: 1 });
  try {
    return (await pool.query<Row>(text, values)).rows;
  } finally {
    await pool.end();
  }
}

/** Runs one statement, such as CREATE DATABASE, on the server's maintenance database. */
export function runMaintenanceQuery<Row extends pg.QueryResultRow>(
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  return runQuery<Row>(getDatabaseUrl("postgres"), text, values);
}
