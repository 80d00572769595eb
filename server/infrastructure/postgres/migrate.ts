import { runMigrations, Logger as WorkerLogger } from "graphile-worker";
import { type Migration, Migrator, sql } from "kysely";
import type pg from "pg";
import { createDatabase } from "./database";
import { ACCOUNTS_MIGRATION } from "./migrations/001-accounts";
import { HOMES_MIGRATION } from "./migrations/002-homes";
import { EVENTS_MIGRATION } from "./migrations/003-events";
import { DELIVERY_MIGRATION } from "./migrations/004-delivery";
import { WEATHER_MIGRATION } from "./migrations/005-weather";
import { INVITES_MIGRATION } from "./migrations/006-invites";
import { CHEAPER_UPDATES_MIGRATION } from "./migrations/007-cheaper-updates";
import { NOTICE_OUTBOX_MIGRATION } from "./migrations/008-notice-outbox";
import { createPool } from "./pool";

/** A released migration never changes; a schema change appends one. */
const MIGRATIONS: Record<string, Migration> = {
  "001-accounts": createMigration(ACCOUNTS_MIGRATION),
  "002-homes": createMigration(HOMES_MIGRATION),
  "003-events": createMigration(EVENTS_MIGRATION),
  "004-delivery": createMigration(DELIVERY_MIGRATION),
  "005-weather": createMigration(WEATHER_MIGRATION),
  "006-invites": createMigration(INVITES_MIGRATION),
  "007-cheaper-updates": createMigration(CHEAPER_UPDATES_MIGRATION),
  "008-notice-outbox": createMigration(NOTICE_OUTBOX_MIGRATION),
};

/** Migrates the job queue's schema, and ours up to `lastMigration` if given. Concurrent processes take turns. */
export async function migrateDatabase(databaseUrl: string, lastMigration?: string): Promise<void> {
  // This pool has no timeouts: a migration, or the wait for another process's, can be long.
  const pool = createPool(databaseUrl, { max: 2 });
  try {
    const lockClient = await pool.connect();
    try {
      await lockClient.query("select pg_advisory_lock(hashtext('sillwatch.migrate'))");
      await applyMigrations(pool, lastMigration);
    } finally {
      lockClient.release();
    }
  } finally {
    await pool.end();
  }
}

async function applyMigrations(pool: pg.Pool, lastMigration: string | undefined): Promise<void> {
  await runMigrations({
    pgPool: pool,
    schema: "graphile_worker",
    logger: new WorkerLogger(() => () => {}),
  });
  const provider = { getMigrations: async () => MIGRATIONS };
  const migrator = new Migrator({ db: createDatabase(pool), provider });
  const { error } = await (lastMigration
    ? migrator.migrateTo(lastMigration)
    : migrator.migrateToLatest());
  if (error) throw error;
}

function createMigration(statements: string): Migration {
  return {
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  };
}
