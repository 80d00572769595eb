import { setTimeout as delay } from "node:timers/promises";
import { CompiledQuery } from "kysely";
import pg from "pg";
import type { Logger } from "pino";
import type { Broadcast } from "../../domain/broadcast";
import {
  BROADCAST_CHANNEL,
  encodeBroadcasts,
  PUBLISH_SQL,
  splitPayload,
} from "./broadcast-payloads";
import type { Database } from "./database";
import { isQueryTimeout } from "./errors";
import { destroyPooledConnections, getClientConfig } from "./pool";

const RECONNECT_DELAY_MS = 250;
const PING_INTERVAL_MS = 1_000;
const PING_TIMEOUT_MS = 4_000;

export type BroadcastSubscriber = {
  handleBroadcast(broadcast: Broadcast): void;
  /** Broadcasts for a home's sockets are parsed only if some subscriber returns true. */
  isHomeJoined?(homeId: string): boolean;
  /** Called after a reconnect, because broadcasts committed during the break are lost. */
  resynchronize(): Promise<void> | void;
};

/** Sends `broadcasts` to every process when `transaction` commits. */
export async function publishBroadcasts(
  transaction: Database,
  broadcasts: Broadcast[],
): Promise<void> {
  await transaction.executeQuery(CompiledQuery.raw(PUBLISH_SQL, [encodeBroadcasts(broadcasts)]));
}

/** Holds this process's LISTEN connection, and replaces it when it breaks or stops answering. */
export class BroadcastListener {
  #client: pg.Client | null = null;
  #isClosed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly subscribers: BroadcastSubscriber[],
    private readonly log: Logger,
  ) {}

  get isConnected(): boolean {
    return this.#client !== null;
  }

  async connect(): Promise<void> {
    const config = { ...getClientConfig(this.databaseUrl), query_timeout: PING_TIMEOUT_MS };
    const client = new pg.Client(config);
    client.on("error", (error) => this.log.warn({ err: error }, "Database connection lost"));
    // Held back until missed removals are applied, so that a removed member receives nothing.
    const heldPayloads: string[] = [];
    client.on("notification", ({ payload = "" }) => {
      if (this.#client === client) this.#dispatch(payload);
      else heldPayloads.push(payload);
    });
    try {
      await client.connect();
      await client.query(`listen ${BROADCAST_CHANNEL}`);
      for (const subscriber of this.subscribers) await subscriber.resynchronize();
      // Fails if the connection broke meanwhile, before there was an `end` handler.
      await client.query("select 1");
    } catch (error) {
      client.connection.stream.destroy();
      throw error;
    }
    if (this.#isClosed) return client.end();

    this.#client = client;
    for (const payload of heldPayloads.splice(0)) this.#dispatch(payload);
    const pingTimer = setTimeout(() => {
      client.query("select 1").then(
        () => pingTimer.refresh(),
        (error: unknown) => this.#handlePingFailure(client, error),
      );
    }, PING_INTERVAL_MS);
    client.once("end", () => {
      clearTimeout(pingTimer);
      this.#client = null;
      void this.#reconnect();
    });
  }

  async close(): Promise<void> {
    this.#isClosed = true;
    await this.#client?.end();
  }

  #handlePingFailure(client: pg.Client, error: unknown): void {
    if (isQueryTimeout(error)) destroyPooledConnections(this.databaseUrl);
    client.connection.stream.destroy();
  }

  async #reconnect(): Promise<void> {
    while (!this.#isClosed && !this.isConnected) {
      await this.connect().catch(() => delay(RECONNECT_DELAY_MS));
    }
    if (this.isConnected) this.log.info("Database connection restored");
  }

  #dispatch(payload: string): void {
    const isHomeJoined = (homeId: string): boolean =>
      this.subscribers.some((subscriber) => subscriber.isHomeJoined?.(homeId));
    for (const text of splitPayload(payload, isHomeJoined)) {
      try {
        const broadcast = JSON.parse(text) as Broadcast;
        for (const subscriber of this.subscribers) subscriber.handleBroadcast(broadcast);
      } catch (error) {
        this.log.error({ err: error }, "Broadcast dispatch failed");
      }
    }
  }
}
