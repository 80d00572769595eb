import pg from "pg";
import { createMigratedDatabase, type TestDatabase } from "./databases";

export type DatabaseLease = { database: TestDatabase; release(): Promise<void> };

const idleDatabases: TestDatabase[] = [];
let resetSql: string | undefined;

/**
 * Lends a migrated database with no data. `release` resets it for this worker's next test, which
 * is much faster than DROP DATABASE, because that waits for a checkpoint.
 */
export async function leaseDatabase(): Promise<DatabaseLease> {
  const database = idleDatabases.pop() ?? (await createReusableDatabase());
  resetSql ??= await buildResetSql(database);
  const sql = resetSql;

  async function releaseDatabase(): Promise<void> {
    await database.query(sql);
    idleDatabases.push(database);
  }
  return { database, release: releaseDatabase };
}

async function createReusableDatabase(): Promise<TestDatabase> {
  const database = await createMigratedDatabase();
  await database.query(`alter database ${database.name} set synchronous_commit = off`);
  return database;
}

/** Returns the statements that restore every table to the rows that it holds now. */
async function buildResetSql(database: TestDatabase): Promise<string> {
  const tables = await database.query<{ name: string }>(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname in ('public', 'graphile_worker')`,
  );
  const contents = await database.query<{ name: string; json: string | null }>(
    tables
      .map(({ name }) => `select '${name}' as name, json_agg(t)::text as json from ${name} t`)
      .join(" union all "),
  );

  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  const deletes = tables.map(({ name }, index) => `delete_${index} as (delete from ${name})`);
  const inserts = contents.flatMap(({ name, json }) =>
    json
      ? `insert into ${name} overriding system value select * from json_populate_recordset(null::${name}, ${pg.escapeLiteral(json)})`
      : [],
  );
  return [`with ${deletes.join(", ")} select`, ...inserts].join(";\n");
}
