import { setTimeout as delay } from "node:timers/promises";
import pg from "pg";
import type { Logger } from "pino";
import type { Broadcast } from "../../domain/broadcast";
import { BROADCAST_CHANNEL } from "./broadcast-channel";
import { isQueryTimeout } from "./errors";
import { HomeSubscriptions } from "./HomeSubscriptions";
import { destroyPooledConnections, getClientConfig } from "./pool";

const RECONNECT_DELAY_MS = 250;
const PING_INTERVAL_MS = 1_000;
const PING_TIMEOUT_MS = 4_000;

export type BroadcastSubscriber = {
  handleBroadcast(broadcast: Broadcast): void;
  /** Whether it needs the home's socket messages. A change takes a call of `updateSubscription`. */
  isHomeJoined?(homeId: string): boolean;
  /** Called after this process has changed the home's row to subscribe or unsubscribe. */
  handleSubscriptionUpdate?(homeId: string): void;
  /** Called after a reconnect, because broadcasts committed during the break are lost. */
  resynchronize(): Promise<void> | void;
};

/** Holds this process's LISTEN connection, and replaces it when it breaks or stops answering. */
export class BroadcastListener {
  readonly #subscribers: BroadcastSubscriber[] = [];
  #client: pg.Client | null = null;
  #homeSubscriptions: HomeSubscriptions | null = null;
  #isClosed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly log: Logger,
  ) {}

  get isConnected(): boolean {
    return this.#client !== null;
  }

  addSubscriber(subscriber: BroadcastSubscriber): void {
    this.#subscribers.push(subscriber);
  }

  /** Tells writers whether a subscriber has joined the home. After false, a reconnect follows. */
  async updateSubscription(homeId: string): Promise<boolean> {
    const isUpdated = await this.#homeSubscriptions?.updateSubscription(homeId);
    for (const subscriber of this.#subscribers) subscriber.handleSubscriptionUpdate?.(homeId);
    return isUpdated ?? false;
  }

  async connect(): Promise<void> {
    const client = new pg.Client({
      ...getClientConfig(this.databaseUrl),
      query_timeout: PING_TIMEOUT_MS,
      // A ping and a subscription can run at the same time.
      pipeline: true,
    });
    client.on("error", (error) => this.log.warn({ err: error }, "Database connection lost"));
    // Held back until missed removals are applied, so that a removed member receives nothing.
    const heldPayloads: string[] = [];
    client.on("notification", ({ payload = "" }) => {
      if (this.#client === client) this.#dispatch(payload);
      else heldPayloads.push(payload);
    });
    try {
      await client.connect();
      // A subscription ends with its connection, so it need not survive a crash.
      await client.query(`set synchronous_commit = off; listen ${BROADCAST_CHANNEL}`);
      this.#homeSubscriptions = new HomeSubscriptions(
        client,
        (homeId) => this.#subscribers.some((subscriber) => subscriber.isHomeJoined?.(homeId)),
        (error) => this.#handleQueryFailure(client, error),
      );
      for (const subscriber of this.#subscribers) await subscriber.resynchronize();
      // Fails if the connection broke meanwhile, before there was an `end` handler.
      await client.query("select 1");
    } catch (error) {
      client.connection.stream.destroy();
      throw error;
    }
    if (this.#isClosed) return client.end();

    this.#client = client;
    for (const payload of heldPayloads.splice(0)) {
      this.#dispatch(payload);
      if (!this.isConnected)
        throw new Error("A broadcast that was held back could not be dispatched");
    }
    const pingTimer = setTimeout(() => {
      client.query("select 1").then(
        () => pingTimer.refresh(),
        (error: unknown) => this.#handleQueryFailure(client, error),
      );
    }, PING_INTERVAL_MS);
    // Started now, so that only a connection that fails at once delays the next.
    const reconnectDelay = delay(RECONNECT_DELAY_MS, undefined, { ref: false });
    client.once("end", () => {
      clearTimeout(pingTimer);
      this.#client = null;
      void reconnectDelay.then(() => this.#reconnect());
    });
  }

  async close(): Promise<void> {
    this.#isClosed = true;
    await this.#client?.end();
  }

  /** Ends the connection. The next one subscribes again, and makes the clients refetch. */
  #handleQueryFailure(client: pg.Client, error: unknown): void {
    if (!this.#isClosed) this.log.warn({ err: error }, "A query on the LISTEN connection failed");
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
    try {
      const broadcast = JSON.parse(payload) as Broadcast;
      for (const subscriber of this.#subscribers) subscriber.handleBroadcast(broadcast);
    } catch (error) {
      this.log.error({ err: error }, "Broadcast dispatch failed");
      // It may have been a member's removal, which a reconnect applies.
      this.#client?.connection.stream.destroy();
      this.#client = null;
    }
  }
}
