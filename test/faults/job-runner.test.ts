import { setTimeout as sleep } from "node:timers/promises";
import { pino } from "pino";
import { expect, onTestFinished, test, vi } from "vitest";
import { runMaintenanceQuery } from "../../dev/database";
import { JobRunner } from "../../server/infrastructure/jobs/JobRunner";
import { createMigratedDatabase, type TestDatabase, waitUntil } from "../harness";
import { measureDurationMs } from "./job-helpers";

async function setUpDatabase() {
  const database = await createMigratedDatabase();
  onTestFinished(() => database.drop());
  return database;
}

function startRunner(database: TestDatabase, task: () => unknown, log = pino({ level: "silent" })) {
  const createSpecs = () => [{ tasks: { task }, concurrency: 2 }];
  const runner = new JobRunner({ databaseUrl: database.url, log, createSpecs });
  onTestFinished(() => runner.close());
  return runner;
}

function addJob(database: TestDatabase, payload = {}) {
  return database.query("select from graphile_worker.add_job('task', $1)", [payload]);
}

function waitForCalls(task: ReturnType<typeof vi.fn>, callCount: number) {
  return waitUntil(() => task.mock.calls.length >= callCount, `${callCount} runs of the task`);
}

test("a job stays with its live runner, and moves to another once that one is silent", async () => {
  const database = await setUpDatabase();
  const hangingTask = vi.fn(() => new Promise(() => {}));
  const otherTask = vi.fn();
  const runner = startRunner(database, hangingTask);
  await addJob(database);
  await waitForCalls(hangingTask, 1);
  startRunner(database, otherTask);
  await sleep(7_000);
  expect(otherTask).not.toHaveBeenCalled();
  expect(hangingTask).toHaveBeenCalledOnce();

  await runner.close();
  expect(await measureDurationMs(() => waitForCalls(otherTask, 1))).toBeLessThan(8_000);
});

test("running and prefetched jobs all run within seconds of a database outage's end", async () => {
  const database = await setUpDatabase();
  const jobCount = 10;
  const task = vi.fn(() => sleep(3_000));
  for (let index = 0; index < jobCount; index += 1) await addJob(database);
  startRunner(database, task);
  await waitForCalls(task, 2);
  await runMaintenanceQuery(`alter database ${database.name} allow_connections false`);
  await runMaintenanceQuery(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1",
    [database.name],
  );
  await sleep(4_000);
  task.mockClear().mockResolvedValue();
  await runMaintenanceQuery(`alter database ${database.name} allow_connections true`);

  expect(await measureDurationMs(() => waitForCalls(task, jobCount))).toBeLessThan(5_000);
});

test("a job that keeps throwing is retried without exponential backoff", async () => {
  const database = await setUpDatabase();
  const task = vi.fn().mockRejectedValue(new Error("Query failed"));
  startRunner(database, task);
  await addJob(database);

  expect(await measureDurationMs(() => waitForCalls(task, 4))).toBeLessThan(10_000);
});

test("a failed job's payload stays out of the log", async () => {
  const database = await setUpDatabase();
  const lines: string[] = [];
  const log = pino({ level: "trace" }, { write: (line) => lines.push(line) });
  startRunner(database, vi.fn().mockRejectedValue(new Error("Query failed")), log);
  await addJob(database, { code: "secret-code" });
  await waitUntil(() => lines.join().includes("Query failed"));

  expect(lines.join()).not.toContain("secret-code");
});

test("the runner installs no signal handlers", async () => {
  const database = await setUpDatabase();
  const listenerCount = process.listenerCount("SIGTERM");
  startRunner(database, vi.fn());

  expect(process.listenerCount("SIGTERM")).toBe(listenerCount);
});

test("a sudden backlog reaches the planner's statistics without autovacuum", async () => {
  const database = await setUpDatabase();
  await database.query(`alter table graphile_worker._private_jobs set (autovacuum_enabled = off);
    select graphile_worker.add_job('other-task') from generate_series(1, 600)`);
  const query = "select reltuples from pg_class where relname = '_private_jobs'";

  startRunner(database, vi.fn());

  await expect.poll(() => database.query(query), { timeout: 15_000 }).toEqual([{ reltuples: 600 }]);
});

test("a job runs after the queue's task id sequence has reached its maximum", async () => {
  const database = await setUpDatabase();
  await addJob(database);
  await database.query(
    "select setval(pg_get_serial_sequence('graphile_worker._private_tasks', 'id'), 2147483647)",
  );
  const task = vi.fn();

  await addJob(database);
  startRunner(database, task);

  await expect.poll(() => task.mock.calls.length, { timeout: 15_000 }).toBe(2);
});
