import { afterAll, beforeAll } from "vitest";
import { ApiClient, OffsetClock, TestServer } from "../harness";
import { AdapterBackend } from "../harness/process/AdapterBackend";
import { startBuiltServer } from "../harness/process/deployment";
import type { ServerProcess } from "../harness/process/ServerProcess";

export type TwoProcesses = {
  /** Stopped. The first process has its port, so the harness's helpers call that process. */
  first: TestServer;
  second: ServerProcess;
  processes: ServerProcess[];
  adapters: AdapterBackend;
};

/** Runs two processes on one database for the tests of the calling file. */
export function useTwoProcesses(): TwoProcesses {
  const processes: ServerProcess[] = [];
  const cluster = { processes } as TwoProcesses;

  beforeAll(async () => {
    cluster.adapters = await AdapterBackend.start();
    cluster.first = await TestServer.start({ clock: new OffsetClock() });
    const { database, mailbox, url } = cluster.first;
    await cluster.first.stop();
    const env = { DATABASE_URL: database.url, SMTP_URL: mailbox.url, ...cluster.adapters.env };
    processes.push(await startBuiltServer({ env: { ...env, PORT: new URL(url).port } }));
    cluster.second = await startBuiltServer({ env });
    processes.push(cluster.second);
  });

  afterAll(async () => {
    await Promise.all(processes.map((server) => server.stop("SIGKILL")));
    await cluster.adapters.close();
    await cluster.first.close();
  });
  return cluster;
}

/** Returns a client with the credentials of `client` that calls `server`. */
export function redirectClient(client: ApiClient, server: { url: string }): ApiClient {
  return new ApiClient(server.url, client.headers);
}
