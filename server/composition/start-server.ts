import type { Logger } from "pino";
import { Registry } from "prom-client";
import type { AdapterFactory, AdapterHost } from "../domain/ports/Adapters";
import type { Clock } from "../domain/ports/Clock";
import { createLogger } from "../infrastructure/logger";
import { createDatabase } from "../infrastructure/postgres/database";
import { PushTokenStore } from "../infrastructure/postgres/PushTokenStore";
import {
  createLookupPool,
  createRequestPool,
  DELIVERY_OPTIONS,
} from "../infrastructure/postgres/pool";
import { ACCOUNT_EXPIRY_TASK } from "../services/accounts/expiry";
import type { BaseContext, ServiceContext } from "../services/context";
import { RETENTION_TASK } from "../services/history/retention";
import { SupervisionTask } from "../services/homes/supervision";
import { registerServerMetrics } from "../services/metrics";
import { OUTBOX_RECOVERY_TASK } from "../services/notifications/outbox-recovery";
import { PriorityGate } from "../services/PriorityGate";
import { SweepLoop } from "../services/SweepLoop";
import { WEATHER_REFRESH_TASK } from "../services/weather/refresh";
import { watchWeatherSource } from "../services/weather/watch-source";
import { CleanupStack } from "./CleanupStack";
import { prepareDatabase } from "./prepare-database";
import { type Environment, parseSettings, type Settings } from "./settings";
import { startApi } from "./start-api";
import { startDelivery } from "./start-delivery";

export type ServerOptions = { env: Environment; adapters?: AdapterFactory; clock?: Clock };

export type RunningServer = {
  url: string;
  /** Resolves once all that is due at the clock's time is committed. */
  sweep(): Promise<void>;
  /** Answers the requests in progress, then releases everything. It is safe to call again. */
  close(): Promise<void>;
};

const APP_POOL_SIZE = 6;
const PUSH_POOL_SIZE = 2;

/** A failed start releases what it had opened. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const settings = parseSettings(options.env);
  const log = createLogger(settings.logLevel);
  const cleanups = new CleanupStack((error) => log.error({ err: error }, "A shutdown step failed"));
  try {
    const baseContext = await openContext(options, settings, log, cleanups);
    const outboxRelay = startDelivery(baseContext, settings, cleanups);
    const context: ServiceContext = {
      ...baseContext,
      relayOutboxEntry: (entry) => outboxRelay.relayEntry(entry),
    };

    const tasks = [
      new SupervisionTask(),
      OUTBOX_RECOVERY_TASK,
      WEATHER_REFRESH_TASK,
      RETENTION_TASK,
      ACCOUNT_EXPIRY_TASK,
    ];
    const sweepLoops = tasks.map((task) => new SweepLoop(context, task));
    cleanups.add(() => Promise.all(sweepLoops.map((loop) => loop.close())));
    cleanups.add(watchWeatherSource(context));

    const { url, isDatabaseConnected } = await startApi(context, settings, cleanups);
    if (settings.metricsToken) registerServerMetrics(context, sweepLoops, isDatabaseConnected);
    // A sweep records that the service is up, so none runs before gateways can reach it.
    for (const loop of sweepLoops) loop.start();

    return {
      url,
      async sweep() {
        await Promise.all(sweepLoops.map((loop) => loop.sweep({ isScheduled: false })));
      },
      close: () => cleanups.close(),
    };
  } catch (error) {
    await cleanups.close();
    throw error;
  }
}

async function openContext(
  { adapters: createAdapters, clock = Date }: ServerOptions,
  { databaseUrl, publicUrl }: Settings,
  log: Logger,
  cleanups: CleanupStack,
): Promise<BaseContext> {
  await prepareDatabase(databaseUrl);
  const pool = createRequestPool(databaseUrl, APP_POOL_SIZE);
  cleanups.add(() => pool.end());
  const database = createDatabase(pool);

  const pushPool = createLookupPool(databaseUrl, PUSH_POOL_SIZE, DELIVERY_OPTIONS);
  cleanups.add(() => pushPool.end());
  const pushTokens = new PushTokenStore(pushPool);
  const host: AdapterHost = {
    pushTokensOf: (userIds) => pushTokens.getTokens(userIds),
    forgetPushToken: (token) => pushTokens.deleteToken(token),
  };
  const adapters = (await createAdapters?.(host)) ?? {};
  if (!adapters.push) {
    log.warn("No push sender: alerts go out by mail only. Provide one through ADAPTERS_MODULE");
  }
  if (!adapters.weather) {
    log.warn(
      "No weather source: forecasts and warnings are off. Provide one through ADAPTERS_MODULE",
    );
  }
  return {
    database,
    pool,
    pushPool,
    clock,
    log,
    publicUrl,
    metrics: new Registry(),
    priorityGate: new PriorityGate(),
    adapters,
    pushTokens,
  };
}
