import { createTemplateDatabase, dropRunDatabases, startDatabaseRun } from "./databases";
import { TestServer } from "./TestServer";

/** Migrates this run's template database, and returns the teardown that drops all its databases. */
export default async function setUpDatabases(): Promise<() => Promise<void>> {
  startDatabaseRun();
  const database = await createTemplateDatabase();
  try {
    const server = await TestServer.start({ database });
    await server.close();
  } catch (error) {
    await database.drop();
    throw error;
  }
  return dropRunDatabases;
}
