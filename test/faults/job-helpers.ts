import { type TestServer, waitUntil } from "../harness";

export async function countJobs(server: TestServer) {
  return (
    await server.database.query(
      "select from notice_outbox union all select from graphile_worker.jobs",
    )
  ).length;
}

/** Unlike `waitForJobs`, also waits for every retry. */
export function waitForEmptyQueue(server: TestServer) {
  return waitUntil(async () => (await countJobs(server)) === 0, "an empty job queue");
}

export async function measureDurationMs(action: () => Promise<unknown>) {
  const startedAt = performance.now();
  await action();
  return performance.now() - startedAt;
}
