import { pipeline } from "node:stream/promises";
import { prepareDatabase } from "../composition/prepare-database";
import { loadEnvironment, parseDatabaseUrl } from "../composition/settings";
import { describeError } from "../infrastructure/error-text";
import { createDatabase } from "../infrastructure/postgres/database";
import { createPool } from "../infrastructure/postgres/pool";
import { runCommand } from "./gateway-commands";
import { type AdminCommand, parseCommand, USAGE } from "./parse-command";

const FAILURE_EXIT_CODE = 1;
const USAGE_EXIT_CODE = 2;

try {
  await executeCommand(readCommandOrExit(process.argv.slice(2)));
} catch (error) {
  console.error(describeError(error));
  process.exitCode = FAILURE_EXIT_CODE;
}

function readCommandOrExit(args: string[]): AdminCommand {
  if (args.includes("--help")) {
    console.log(USAGE);
    process.exit(0);
  }
  try {
    return parseCommand(args);
  } catch (error) {
    console.error(`${describeError(error)}\n\n${USAGE}`);
    process.exit(USAGE_EXIT_CODE);
  }
}

async function executeCommand(command: AdminCommand): Promise<void> {
  const databaseUrl = parseDatabaseUrl(loadEnvironment());
  await prepareDatabase(databaseUrl);
  const pool = createPool(databaseUrl, { max: 1, pipeline: true });
  try {
    // The servers take this command's notices from the outbox.
    const context = { pool, database: createDatabase(pool), clock: Date, relayOutboxEntry() {} };
    await pipeline(formatJsonLines(runCommand(context, command)), process.stdout);
  } finally {
    await pool.end();
  }
}

async function* formatJsonLines(chunks: AsyncIterable<object[]>): AsyncGenerator<string> {
  for await (const rows of chunks) yield rows.map((row) => `${JSON.stringify(row)}\n`).join("");
}
