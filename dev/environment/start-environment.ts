import { WEB_APP_PATH } from "@sillwatch/contract";
import { startServer } from "@sillwatch/server";
import { createPool } from "../../server/infrastructure/postgres/pool";
import { ApiClient } from "../ApiClient";
import { getDatabaseUrl } from "../database";
import { ReverseProxy } from "../ReverseProxy";
import type { StandInGateway } from "../stand-ins/gateway/StandInGateway";
import { Mailbox } from "../stand-ins/Mailbox";
import { startWorkbench } from "../workbench/start-workbench";
import { createInitialState } from "./initial-state";
import { lockDatabase } from "./lock-database";
import { StandIns } from "./StandIns";
import { createSampleHome } from "./sample-home";
import { loadState, saveState } from "./saved-state";

export type EnvironmentOptions = {
  /** Where the proxy finds the web app: Metro, or a served export. */
  webAppUrl: string;
  databaseUrl?: string;
  appPort?: number;
  workbenchPort?: number;
  /** Opens the app and the server, but not the workbench, to the network under this address. */
  lanAddress?: string;
};

export type DevEnvironment = {
  serverUrl: string;
  appUrl: string;
  workbenchUrl: string;
  close(): Promise<void>;
};

/** Starts the server with its stand-ins and the workbench. The first run creates the sample home. */
export async function startEnvironment(options: EnvironmentOptions): Promise<DevEnvironment> {
  const { databaseUrl = getDatabaseUrl(), lanAddress } = options;
  const unlockDatabase = await lockDatabase(databaseUrl);
  const database = createPool(databaseUrl, { max: 1 });

  const proxy = await ReverseProxy.start(
    options.webAppUrl,
    options.appPort,
    lanAddress && "0.0.0.0",
  );
  const serverUrl = lanAddress ? proxy.url.replace("127.0.0.1", lanAddress) : proxy.url;
  const mailbox = await Mailbox.start();
  const savedState = await loadState(database);
  const state = savedState ?? (await createInitialState(databaseUrl));
  const standIns = new StandIns(state, mailbox, proxy.url);
  const saveStandIns = (): Promise<void> => saveState(database, standIns.toSavedState());
  await saveStandIns();

  const { clock, push, weather, gateways } = standIns;
  const server = await startServer({
    env: {
      DATABASE_URL: databaseUrl,
      SMTP_URL: mailbox.url,
      MAIL_FROM: "Sillwatch <alerts@example.com>",
      PUBLIC_URL: serverUrl,
      HOST: "127.0.0.1",
      PORT: "0",
      LOG_LEVEL: process.env.LOG_LEVEL ?? "error",
    },
    clock,
    adapters: (host) => ({ push: push.createAdapter(host), weather }),
  });
  proxy.apiUrl = server.url;
  push.on("sent", ({ tokens, payload }) => proxy.pushRelay.deliverPush(tokens, payload));

  if (!savedState) {
    weather.issueWarning();
    await createSampleHome(new ApiClient(server.url), mailbox, gateways[0] as StandInGateway);
    await saveStandIns();
  }
  for (const gateway of gateways) {
    gateway.saveState = saveStandIns;
    gateway.start();
  }

  const workbench = await startWorkbench(
    { standIns, database, serverUrl, sweep: () => server.sweep(), saveStandIns },
    options.workbenchPort,
  );

  async function closeEnvironment(): Promise<void> {
    await workbench.close();
    await Promise.all(gateways.map((gateway) => gateway.stop()));
    await proxy.close();
    await server.close();
    await mailbox.close();
    await saveStandIns();
    await database.end();
    await unlockDatabase();
  }

  const appUrl = `${serverUrl}${WEB_APP_PATH}/`;
  return { serverUrl, appUrl, workbenchUrl: workbench.url, close: closeEnvironment };
}
