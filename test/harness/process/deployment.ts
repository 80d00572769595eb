import { inject, onTestFinished } from "vitest";
import { createHome, type HomeFixture, OffsetClock, TestServer } from "../backend";
import { AdapterBackend } from "./AdapterBackend";
import { ServerProcess, type ServerProcessOptions } from "./ServerProcess";
import { TcpProxy } from "./TcpProxy";

export const METRICS_TOKEN = "metrics-token-of-the-tests";

/** One server process whose database, SMTP server and adapters can each be made to fail. */
export type Deployment = Pick<TestServer, "database" | "mailbox"> & {
  server: ServerProcess;
  /** Armed, each with an owner and a member. Their clients call `server`. */
  homes: HomeFixture[];
  databaseProxy: TcpProxy;
  smtpProxy: TcpProxy;
  adapters: AdapterBackend;
  startSecondServer(env?: Record<string, string>): Promise<ServerProcess>;
};

/** Creates the homes on a TestServer, then hands its port to a process until the test ends. */
export async function startDeployment(
  homeCount: number,
  nodeArguments: string[] = [],
): Promise<Deployment> {
  const setupServer = await TestServer.start({ clock: new OffsetClock() });
  onTestFinished(() => setupServer.close());
  const homes = await Promise.all(
    Array.from({ length: homeCount }, () => createArmedHome(setupServer)),
  );
  await setupServer.sweep();
  await setupServer.waitForJobs();
  await setupServer.stop();

  const { database, mailbox } = setupServer;
  const databaseProxy = await TcpProxy.start(database.url, 5432);
  const smtpProxy = await TcpProxy.start(mailbox.url, 25);
  const adapters = await AdapterBackend.start();
  for (const resource of [databaseProxy, smtpProxy, adapters])
    onTestFinished(() => resource.close());

  function startProcess(env: Record<string, string> = {}): Promise<ServerProcess> {
    const urls = { DATABASE_URL: databaseProxy.url, SMTP_URL: smtpProxy.url };
    return startServerProcess({
      env: { ...urls, ...adapters.env, METRICS_TOKEN, ...env },
      nodeArguments,
    });
  }

  return {
    server: await startProcess({ PORT: new URL(setupServer.url).port }),
    homes,
    database,
    mailbox,
    databaseProxy,
    smtpProxy,
    adapters,
    startSecondServer: startProcess,
  };
}

export function startBuiltServer(options: ServerProcessOptions): Promise<ServerProcess> {
  return ServerProcess.start({
    entry: "build",
    bundlePath: inject("serverBundlePath"),
    ...options,
  });
}

/** Starts a process that is killed when the current test ends. */
export async function startServerProcess(options: ServerProcessOptions): Promise<ServerProcess> {
  const server = await startBuiltServer(options);
  onTestFinished(async () => {
    await server.stop("SIGKILL");
  });
  return server;
}

async function createArmedHome(server: TestServer): Promise<HomeFixture> {
  const fixture = await createHome(server, { memberCount: 1, isEmailVerified: true });
  await fixture.home.arm();
  return fixture;
}
