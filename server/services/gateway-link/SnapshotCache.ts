import { HEARTBEAT_INTERVAL_MS } from "@sillwatch/contract";
import { LRUCache } from "lru-cache";
import type { Broadcast } from "../../domain/broadcast";
import type { BroadcastSubscriber } from "../../infrastructure/postgres/BroadcastListener";
import type { HomeSnapshot } from "../../infrastructure/postgres/home-store/snapshots";
import type { GatewayCredentials } from "../../infrastructure/secrets";

/** Counts homes, gateways and sensors, of about 500 bytes each. */
const MAX_RECORD_COUNT = 12_000;

const MAX_CONTENDED_COUNT = 2_000;
const CONTENTION_TIMEOUT_MS = 2_000;

/**
 * The snapshots of homes with a recent detection, so that the rest of a burst needs no read. Each
 * commit checks its snapshot, so an eviction only saves a retry and is never needed for safety.
 */
export class SnapshotCache implements BroadcastSubscriber {
  readonly #serialsByHomeId = new Map<string, string>();
  readonly #snapshotsBySerial = new LRUCache<string, HomeSnapshot>({
    maxSize: MAX_RECORD_COUNT,
    sizeCalculation: ({ sensors }) => 2 + sensors.length,
    // By then, a heartbeat has changed the gateway's version.
    ttl: HEARTBEAT_INTERVAL_MS,
    dispose: ({ home }) => this.#serialsByHomeId.delete(home.id),
    noDisposeOnSet: true,
  });
  readonly #contendedSerials = new LRUCache<string, true>({
    max: MAX_CONTENDED_COUNT,
    ttl: CONTENTION_TIMEOUT_MS,
  });

  getSnapshot({ serial, secretHash }: GatewayCredentials): HomeSnapshot | undefined {
    const snapshot = this.#snapshotsBySerial.get(serial);
    return snapshot?.secretHash === secretHash ? snapshot : undefined;
  }

  setSnapshot(snapshot: HomeSnapshot): void {
    const { home, gateway } = snapshot;
    if (this.#contendedSerials.has(gateway.serial)) return;
    this.#snapshotsBySerial.set(gateway.serial, snapshot);
    this.#serialsByHomeId.set(home.id, gateway.serial);
  }

  evictSnapshot(serial: string): void {
    this.#snapshotsBySerial.delete(serial);
  }

  /** Stops caching the home for a while, because another process may be taking part of its burst. */
  recordConflict(serial: string): void {
    this.evictSnapshot(serial);
    this.#contendedSerials.set(serial, true);
  }

  handleBroadcast(broadcast: Broadcast): void {
    if (broadcast.kind === "gatewayChanged") this.evictSnapshot(broadcast.serial);
  }

  handleSubscriptionUpdate(homeId: string): void {
    const serial = this.#serialsByHomeId.get(homeId);
    if (serial) this.evictSnapshot(serial);
  }

  resynchronize(): void {
    this.#snapshotsBySerial.clear();
  }
}
