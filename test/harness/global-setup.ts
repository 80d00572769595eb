import { migrateDatabase } from "../../server/infrastructure/postgres/migrate";
import { createTemplateDatabase, dropRunDatabases, startDatabaseRun } from "./databases";

/** Migrates this run's template database, and returns the teardown that drops all its databases. */
export default async function setUpDatabases(): Promise<() => Promise<void>> {
  startDatabaseRun();
  const database = await createTemplateDatabase();
  try {
    await migrateDatabase(database.url);
  } catch (error) {
    await database.drop();
    throw error;
  }
  return dropRunDatabases;
}
