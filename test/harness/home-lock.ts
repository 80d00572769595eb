import { createPool } from "../../server/infrastructure/postgres/pool";
import type { HomeFixture } from "./homes";

/** Runs `action` while another transaction holds the home's lock, as a frozen process would. */
export async function runWithLock<Result>(
  { server, homeId }: HomeFixture,
  action: () => Promise<Result>,
): Promise<Result> {
  const pool = createPool(server.database.url, { max: 1 });
  await pool.query("begin");
  await pool.query("select from homes where id = $1 for no key update", [homeId]);
  return action().finally(() => pool.end());
}
