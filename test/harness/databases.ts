import { randomBytes } from "node:crypto";
import { getDatabaseUrl, runMaintenanceQuery, runQuery } from "../../dev/database";

/** Carries the prefix of this run's database names from the global setup to the workers. */
const RUN_PREFIX_VARIABLE = "SILLWATCH_TEST_DATABASE_PREFIX";

/** Each DROP DATABASE waits for a checkpoint, and concurrent ones share it. */
const DROP_BATCH_SIZE = 10;

export type TestDatabase = {
  name: string;
  url: string;
  query<Row extends Record<string, unknown>>(text: string, values?: unknown[]): Promise<Row[]>;
  drop(): Promise<void>;
};

export function startDatabaseRun(): void {
  process.env[RUN_PREFIX_VARIABLE] = `sillwatch_test_${randomBytes(4).toString("hex")}_`;
}

export function createTemplateDatabase(): Promise<TestDatabase> {
  return createDatabase(getTemplateName(), "template0");
}

/** Clones the migrated template. */
export function createMigratedDatabase(): Promise<TestDatabase> {
  return createDatabase(createDatabaseName(), getTemplateName());
}

export function createEmptyDatabase(): Promise<TestDatabase> {
  return createDatabase(createDatabaseName(), "template0");
}

/** Returns an unused name. A database of that name is dropped at the end of the run. */
export function createDatabaseName(): string {
  return `${getRunPrefix()}${randomBytes(6).toString("hex")}`;
}

export async function dropRunDatabases(): Promise<void> {
  const databases = await runMaintenanceQuery<{ datname: string }>(
    "select datname from pg_database where starts_with(datname, $1)",
    [getRunPrefix()],
  );
  while (databases.length > 0) {
    const batch = databases.splice(0, DROP_BATCH_SIZE);
    await Promise.all(batch.map(({ datname }) => dropDatabase(datname)));
  }
}

export async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(`drop database if exists ${name} with (force)`);
}

async function createDatabase(name: string, templateName: string): Promise<TestDatabase> {
  await runMaintenanceQuery(`create database ${name} template ${templateName} encoding 'UTF8'`);
  const url = getDatabaseUrl(name);
  return {
    name,
    url,
    query: (text, values) => runQuery(url, text, values),
    drop: () => dropDatabase(name),
  };
}

function getTemplateName(): string {
  return `${getRunPrefix()}template`;
}

function getRunPrefix(): string {
  const prefix = process.env[RUN_PREFIX_VARIABLE];
  if (!prefix) throw new Error(`${RUN_PREFIX_VARIABLE} is unset: global-setup.ts has not run`);
  return prefix;
}
