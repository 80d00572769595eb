import { pino } from "pino";
import { Registry } from "prom-client";
import { Authenticator } from "../api/Authenticator";
import { createApp } from "../api/create-app";
import { RealtimeServer } from "../api/RealtimeServer";
import type { AdapterFactory } from "../domain/ports/Adapters";
import type { Clock } from "../domain/ports/Clock";
import { BroadcastListener } from "../infrastructure/postgres/broadcast-channel";
import { createDatabase } from "../infrastructure/postgres/database";
import { migrateDatabase } from "../infrastructure/postgres/migrate";
import { createPool, REQUEST_TIMEOUTS } from "../infrastructure/postgres/pool";
import { ACCOUNT_EXPIRY_TASK } from "../services/accounts/expiry";
import type { ServiceContext } from "../services/context";
import { CommandPoller } from "../services/gateway-link/CommandPoller";
import { MessageReceiver } from "../services/gateway-link/MessageReceiver";
import { RETENTION_TASK } from "../services/history/retention";
import { SUPERVISION_TASK } from "../services/homes/supervision";
import { SweepLoop } from "../services/SweepLoop";
import { WEATHER_REFRESH_TASK } from "../services/weather/refresh";
import { watchWeatherSource } from "../services/weather/watch-source";
import { createAdapterHost } from "./adapter-host";
import { type Environment, parseSettings } from "./settings";
import { startDelivery } from "./start-delivery";

export type ServerOptions = { env: Environment; adapters?: AdapterFactory; clock?: Clock };

export type RunningServer = {
  url: string;
  /** Resolves once all that is due at the clock's time is committed. */
  sweep(): Promise<void>;
  close(): Promise<void>;
};

const SWEEP_TASKS = [SUPERVISION_TASK, WEATHER_REFRESH_TASK, RETENTION_TASK, ACCOUNT_EXPIRY_TASK];
const APP_POOL_SIZE = 6;

/** One connection for each of the gateway link's three batchers, which app calls cannot use up. */
const GATEWAY_POOL_SIZE = 3;

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { env, adapters = () => ({}), clock = Date } = options;
  const settings = parseSettings(env);
  const { databaseUrl, publicUrl, trustProxy } = settings;
  const log = pino({ level: settings.logLevel });
  await migrateDatabase(databaseUrl);

  const poolConfig = { ...REQUEST_TIMEOUTS, pipeline: true };
  const pool = createPool(databaseUrl, { ...poolConfig, max: APP_POOL_SIZE });
  const gatewayPool = createPool(databaseUrl, { ...poolConfig, max: GATEWAY_POOL_SIZE });
  const database = createDatabase(pool);
  const context: ServiceContext = {
    database,
    pool,
    clock,
    log,
    publicUrl,
    metrics: new Registry(),
    adapters: await adapters(createAdapterHost(database)),
  };

  const poller = new CommandPoller(gatewayPool, clock);
  const gatewayLink = { receiver: new MessageReceiver(gatewayPool, clock), poller };
  const authenticator = new Authenticator(context);
  const app = createApp({ context, authenticator, gatewayLink, trustProxy });
  const realtime = new RealtimeServer(app.server, context, authenticator);
  const listener = new BroadcastListener(databaseUrl, [poller, realtime], log);
  app.addHook("preClose", async () => {
    poller.close();
    realtime.close();
  });

  await listener.connect();
  const delivery = await startDelivery(context, settings);
  const url = await app.listen({ host: settings.host, port: settings.port });
  const stopWatchingWeather = watchWeatherSource(context);
  const sweepLoops = SWEEP_TASKS.map((task) => new SweepLoop(context, task));
  for (const loop of sweepLoops) loop.start();

  return {
    url,
    async sweep() {
      await Promise.all(sweepLoops.map((loop) => loop.sweep()));
    },
    async close() {
      stopWatchingWeather();
      await Promise.all([app.close(), ...sweepLoops.map((loop) => loop.close())]);
      await Promise.all([delivery.close(), listener.close()]);
      await Promise.all([pool.end(), gatewayPool.end()]);
    },
  };
}
