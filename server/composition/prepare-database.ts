import { migrateDatabase } from "../infrastructure/postgres/migrate";

/** Migrates the database. Its error names the setting that an operator must check. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await migrateDatabase(databaseUrl).catch((cause: unknown) => {
    throw new Error("The database at DATABASE_URL could not be opened and migrated", { cause });
  });
}
