import { randomInt } from "node:crypto";
import { startServer } from "@sillwatch/server";
import { ApiClient } from "../../dev/ApiClient";
import { advanceTime } from "../../dev/stand-ins/advance-time";
import { type AdjustableClock, FrozenClock } from "../../dev/stand-ins/clocks";
import { FixedWeatherSource } from "../../dev/stand-ins/FixedWeatherSource";
import type { StandInGateway } from "../../dev/stand-ins/gateway/StandInGateway";
import { Mailbox } from "../../dev/stand-ins/Mailbox";
import { RecordingPushSender } from "../../dev/stand-ins/RecordingPushSender";
import { type DatabaseLease, leaseDatabase } from "./database-leases";
import type { TestDatabase } from "./databases";
import { waitForJobs } from "./wait";

/** Monday, 10:00 in Asia/Tokyo. */
export const START_TIME = "2026-03-02T01:00:00.000Z";

export type TestServerOptions = {
  /** Settings that override the defaults. */
  env?: Record<string, string>;
  /** Defaults to a FrozenClock at START_TIME. */
  clock?: AdjustableClock;
  /** Replaces the stand-in adapters; `() => ({})` starts the server with none. */
  adapters?: Parameters<typeof startServer>[0]["adapters"];
  /** A database to use, and to leave as it is. A test that changes the schema needs its own. */
  database?: TestDatabase;
  /** Makes each stand-in gateway long-poll and acknowledge by itself, with no call of `sync`. */
  autoStartGateways?: boolean;
};

/** The real server in this process, with its own database and stand-ins. */
export class TestServer {
  url = "";
  readonly clock: AdjustableClock;
  readonly push = new RecordingPushSender();
  readonly weather: FixedWeatherSource;
  /** The gateways that send heartbeats while time advances. */
  readonly gateways: StandInGateway[] = [];
  private running: Awaited<ReturnType<typeof startServer>> | null = null;
  private readonly cleanups: (() => unknown)[] = [];

  private constructor(
    readonly database: TestDatabase,
    readonly mailbox: Mailbox,
    private readonly options: TestServerOptions,
    private releaseDatabase: DatabaseLease["release"] | null,
  ) {
    this.clock = options.clock ?? new FrozenClock(Date.parse(START_TIME));
    this.weather = new FixedWeatherSource(this.clock);
  }

  static async start(options: TestServerOptions = {}): Promise<TestServer> {
    const { database, release } = options.database
      ? { database: options.database, release: null }
      : await leaseDatabase();
    const server = new TestServer(database, await Mailbox.start(), options, release);
    try {
      await server.restart();
    } catch (error) {
      await server.close();
      throw error;
    }
    return server;
  }

  /** Returns an unauthenticated client with an IP address of its own. */
  createClient(): ApiClient {
    const address = `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`;
    return new ApiClient(this.url, { "x-forwarded-for": address });
  }

  addGateway(gateway: StandInGateway): void {
    this.gateways.push(gateway);
    if (this.options.autoStartGateways) gateway.start();
  }

  async sweep(): Promise<void> {
    await this.running?.sweep();
  }

  /** Advances the clock in one-minute steps, with heartbeats and a sweep after each. */
  advanceTime(durationMs: number): Promise<void> {
    return advanceTime(this, durationMs);
  }

  /** Advances the clock in one step, which the server takes for its own downtime past 90 s. */
  async jumpTime(durationMs: number): Promise<void> {
    this.clock.advance(durationMs);
    await Promise.all(this.gateways.map((gateway) => gateway.flush()));
    await this.sweep();
  }

  /** Resolves once every queued push and mail has been attempted. */
  waitForJobs(): Promise<void> {
    return waitForJobs(this.database.url);
  }

  async stop(): Promise<void> {
    const { running } = this;
    this.running = null;
    await running?.close();
  }

  /** Starts the server, after stopping it if it runs, on the same port, database and stand-ins. */
  async restart(): Promise<void> {
    await this.stop();
    this.running = await startServer({
      env: {
        DATABASE_URL: this.database.url,
        SMTP_URL: this.mailbox.url,
        MAIL_FROM: "Sillwatch <alerts@example.com>",
        PUBLIC_URL: "https://sillwatch.example",
        HOST: "127.0.0.1",
        PORT: this.url ? new URL(this.url).port : "0",
        LOG_LEVEL: process.env.LOG_LEVEL ?? "silent",
        TRUST_PROXY: "true",
        ...this.options.env,
      },
      clock: this.clock,
      adapters:
        this.options.adapters ??
        ((host) => ({ push: this.push.createAdapter(host), weather: this.weather })),
    });
    this.url = this.running.url;
  }

  addCleanup(cleanup: () => unknown): void {
    this.cleanups.push(cleanup);
  }

  async close(): Promise<void> {
    await Promise.all(this.cleanups.splice(0).map((cleanup) => cleanup()));
    await Promise.all(this.gateways.map((gateway) => gateway.stop()));
    await this.stop();
    await this.mailbox.close();
    const { releaseDatabase } = this;
    this.releaseDatabase = null;
    await releaseDatabase?.();
  }
}
