import { Authenticator } from "../api/Authenticator";
import { createApp } from "../api/create-app";
import { RealtimeServer } from "../api/RealtimeServer";
import { BroadcastListener } from "../infrastructure/postgres/BroadcastListener";
import { createLookupPool } from "../infrastructure/postgres/pool";
import type { ServiceContext } from "../services/context";
import { CommandPoller } from "../services/gateway-link/CommandPoller";
import { MessageReceiver } from "../services/gateway-link/MessageReceiver";
import { SnapshotCache } from "../services/gateway-link/SnapshotCache";
import type { CleanupStack } from "./CleanupStack";
import type { Settings } from "./settings";

/** Shared by the gateway link's four batchers, which never wait for a home's lock or an app call. */
const GATEWAY_POOL_SIZE = 4;

/** Starts the HTTP server with the gateway link, Socket.IO and the broadcasts that feed them. */
export async function startApi(
  context: ServiceContext,
  settings: Settings,
  cleanups: CleanupStack,
): Promise<{ url: string; isDatabaseConnected(): boolean }> {
  const { clock, log, metrics, relayOutboxEntry, priorityGate } = context;
  const { databaseUrl, host, port, trustProxy, metricsToken, webAppDirectory } = settings;

  const gatewayPool = createLookupPool(databaseUrl, GATEWAY_POOL_SIZE);
  cleanups.add(() => gatewayPool.end());
  const poller = new CommandPoller(gatewayPool, clock);
  const snapshotCache = new SnapshotCache();
  const receiver = new MessageReceiver(
    {
      pool: gatewayPool,
      clock,
      relayOutboxEntry,
      snapshotCache,
    },
    priorityGate,
  );
  const gatewayLink = { receiver, poller };

  const authenticator = new Authenticator(context, trustProxy);
  const listener = new BroadcastListener(databaseUrl, log);
  const isDatabaseConnected = (): boolean => listener.isConnected;
  const monitoring = { isDatabaseConnected, metrics, metricsToken };
  const app = createApp({ context, authenticator, gatewayLink, monitoring, webAppDirectory });
  const realtime = new RealtimeServer(app.server, context, authenticator, listener);
  for (const subscriber of [snapshotCache, poller, realtime]) listener.addSubscriber(subscriber);
  app.addHook("preClose", async () => {
    poller.close();
    realtime.close();
  });
  cleanups.add(() => listener.close());
  cleanups.add(() => app.close());

  await listener.connect().catch((cause: unknown) => {
    throw new Error("The database at DATABASE_URL refused the LISTEN connection", { cause });
  });
  await app.ready();
  const url = await app.listen({ host, port }).catch((cause: unknown) => {
    throw new Error("The address in HOST and PORT could not be bound", { cause });
  });
  log.info(`Server listening at ${url}`);
  return { url, isDatabaseConnected };
}
