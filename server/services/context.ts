import type pg from "pg";
import type { Logger } from "pino";
import type { Registry } from "prom-client";
import type { Adapters } from "../domain/ports/Adapters";
import type { Clock } from "../domain/ports/Clock";
import type { Database } from "../infrastructure/postgres/database";
import type { HomeStoreContext } from "../infrastructure/postgres/home-store/home-transaction";
import type { PushTokenStore } from "../infrastructure/postgres/PushTokenStore";
import type { PriorityGate } from "./PriorityGate";

/** What every use case is given. */
export type ServiceContext = BaseContext & HomeStoreContext;

/** What exists before delivery starts. */
export type BaseContext = {
  /** Kysely on `pool`. Inside a transaction, use the transaction, or the pool can run dry. */
  database: Database;
  pool: pg.Pool;
  /** Connections of their own, so that no app call or job delays an alarm's push. */
  pushPool: pg.Pool;
  clock: Clock;
  log: Logger;
  metrics: Registry;
  priorityGate: PriorityGate;
  adapters: Adapters;
  pushTokens: PushTokenStore;
  publicUrl: string;
};
