import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from "kysely";
import type pg from "pg";
import type { Tables } from "./tables";

/** A pool or an open transaction. */
export type Database = Kysely<Tables>;

const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];

export function createDatabase(pool: PostgresPool): Database {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins });
}

/** Runs queries inside the transaction that the caller has opened on `client`. */
export function createClientDatabase(client: pg.PoolClient): Database {
  const borrowedClient = { query: client.query.bind(client), release: () => {} };
  return createDatabase({ connect: async () => borrowedClient, end: async () => {} });
}
