import pg from "pg";
import { getClientConfig } from "../../server/infrastructure/postgres/pool";
import { runMaintenanceQuery } from "../database";

const UNKNOWN_DATABASE_CODE = "3D000";

/**
 * Creates the dev database if it is missing, and locks out a second dev environment, whose clock
 * and gateways would conflict with this one's. Returns the function that unlocks it.
 */
export async function lockDatabase(databaseUrl: string): Promise<() => Promise<void>> {
  const client = await connectOrCreate(databaseUrl).catch((error) => {
    const { host, port, database } = new pg.Client(getClientConfig(databaseUrl));
    throw new Error(
      `Cannot open the PostgreSQL database "${database}" at ${host}:${port} (${error.message || error.code}).\n` +
        "Start PostgreSQL, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/sillwatch_dev.",
    );
  });

  const { rows } = await client.query<{ acquired: boolean }>(
    "select pg_try_advisory_lock(hashtext('dev environment')) as acquired",
  );
  if (rows[0]?.acquired) return () => client.end();
  await client.end();
  throw new Error(`Another "npm run dev" is using the database "${client.database}".`);
}

async function connectOrCreate(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client(getClientConfig(databaseUrl));
  client.on("error", (error) => console.error(`Lost the dev database: ${error.message}`));
  try {
    await client.connect();
    return client;
  } catch (error) {
    if ((error as pg.DatabaseError).code !== UNKNOWN_DATABASE_CODE) throw error;
    await runMaintenanceQuery(`create database ${pg.escapeIdentifier(String(client.database))}`);
    return connectOrCreate(databaseUrl);
  }
}
