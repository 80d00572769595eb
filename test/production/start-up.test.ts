import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { inspect } from "node:util";
import { startServer } from "@sillwatch/server";
import { expect, onTestFinished, test } from "vitest";
import { Mailbox } from "../../dev/stand-ins/Mailbox";
import {
  ApiClient,
  createMigratedDatabase,
  TEST_PASSWORD,
  type TestDatabase,
  waitUntil,
} from "../harness";
import { startServerProcess } from "../harness/process/deployment";
import { createTemporaryDirectory, runBuiltServer } from "./run-script";

async function createEnvironment() {
  const database = await createMigratedDatabase();
  const mailbox = await Mailbox.start();
  onTestFinished(() => mailbox.close());
  const env = {
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.url,
    MAIL_FROM: "alerts@example.com",
    PUBLIC_URL: "https://sillwatch.example",
  };
  return { env, database, usedPort: new URL(mailbox.url).port };
}

async function expectNoConnections(database: TestDatabase): Promise<void> {
  const query = `select query from pg_stat_activity where datname = current_database()
    and backend_type = 'client backend' and pid <> pg_backend_pid()`;
  await expect.poll(() => database.query(query), { timeout: 10_000 }).toEqual([]);
}

test("every missing setting is named on one line", async () => {
  const { exitCode, stderr } = await runBuiltServer();

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^[^\n]*DATABASE_URL.*SMTP_URL.*MAIL_FROM.*PUBLIC_URL[^\n]*\n$/);
});

test.each([
  ["DATABASE_URL", "mysql://user:s3cret@host/sillwatch"],
  ["DATABASE_URL", "postgres://user:s3cret#word@host/sillwatch"],
  ["SMTP_URL", "user:s3cret@host"],
  ["MAIL_FROM", "s3cret"],
  ["PUBLIC_URL", "https://example.com/s3cret"],
  ["HOST", "http://s3cret"],
  ["PORT", "s3cret"],
  ["PORT", "65536"],
  ["LOG_LEVEL", "s3cret"],
  ["TRUST_PROXY", "s3cret"],
  ["METRICS_TOKEN", "s3cret"],
  ["WEB_APP_DIRECTORY", "s3cret"],
])("%s=%s is refused by name, without its value", async (name, value) => {
  const error = await startServer({ env: { [name]: value } }).catch((error) => error);

  expect(error.message).toMatch(new RegExp(`\\b${name} must be (?!set)`));
  expect(inspect(error)).not.toContain(value);
});

test(".env is read, and the environment wins over it", async () => {
  const cwd = await createTemporaryDirectory();
  await writeFile(join(cwd, ".env"), "PORT=invalid\nLOG_LEVEL=invalid\n");

  const { stderr } = await runBuiltServer({ cwd, env: { LOG_LEVEL: "info" } });

  expect(stderr).toContain("PORT must");
  expect(stderr).not.toContain("LOG_LEVEL");
});

test("a database that cannot be opened is named, without its password", async () => {
  const { env } = await createEnvironment();
  const url = new URL(env.DATABASE_URL);
  url.pathname = "/sillwatch_missing";
  url.password ||= "s3cret-password";

  const { exitCode, stderr } = await runBuiltServer({
    env: { ...env, DATABASE_URL: url.href },
  });

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^.*DATABASE_URL.*_missing.*\n$/);
  expect(stderr).not.toContain(url.password);
});

test.each([
  ["export const push = {};", "default export must be a function"],
  ["export default () => ({ push: {} });", "push.send must be a function"],
  ['throw new Error("The key file is missing");', "The key file is missing"],
])("the adapters module `%s` stops the start with its cause", async (source, cause) => {
  const { env } = await createEnvironment();
  const cwd = await createTemporaryDirectory();
  await writeFile(join(cwd, "adapters.mjs"), source);

  const result = await runBuiltServer({
    cwd,
    env: { ...env, ADAPTERS_MODULE: "adapters.mjs" },
  });

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(`ADAPTERS_MODULE.*${cause}`),
  });
});

test("a port in use is named, and the failed start leaves no connection open", async () => {
  const { env, database, usedPort } = await createEnvironment();

  const start = startServer({ env: { ...env, PORT: usedPort, LOG_LEVEL: "silent" } });

  await expect(start).rejects.toThrow("PORT");
  await expectNoConnections(database);
});

test("close can be called again, and leaves no connection open", async () => {
  const { env, database } = await createEnvironment();
  const server = await startServer({ env: { ...env, PORT: "0", LOG_LEVEL: "silent" } });

  await Promise.all([server.close(), server.close()]);
  await server.close();

  await expectNoConnections(database);
});

test("run from source without adapters, the server logs each missing one", async () => {
  const { env } = await createEnvironment();
  const server = await startServerProcess({ env, entry: "source" });

  await waitUntil(() => server.output.includes("Server listening"));

  expect(server.output).toContain("No push sender");
  expect(server.output).toContain("No weather source");
});

test("the built server signs a user up, searches places and stops cleanly", async () => {
  const { env } = await createEnvironment();
  const server = await startServerProcess({ env });
  const client = new ApiClient(server.url);

  const input = { email: "owner@example.com", password: TEST_PASSWORD };
  const { token } = await client.call("POST /auth/signup", input);
  const { places } = await client.withToken(token).call("GET /places", { q: "Tokyo" });

  expect(places[0]).toMatchObject({ timezone: "Asia/Tokyo" });
  expect(await server.stop()).toBe(0);
});
