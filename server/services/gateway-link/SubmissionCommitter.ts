import { HEARTBEAT_INTERVAL_MS } from "@sillwatch/contract";
import { LRUCache } from "lru-cache";
import type pg from "pg";
import { v7 as createId } from "uuid";
import { applyMessages, selectInvolvedState } from "../../domain/gateway-link/apply-messages";
import { resolveMessageTimes } from "../../domain/gateway-link/message-time";
import { isSensorReport, type ParsedMessage } from "../../domain/gateway-link/parse-message";
import { getArmHistoryStart } from "../../domain/home/arm-history";
import { beginDecision, endDecision } from "../../domain/home/deadlines";
import type { Clock } from "../../domain/ports/Clock";
import {
  commitUnchangedHomes,
  type HomeSnapshot,
  readSnapshots,
  type SnapshotDecision,
  type SnapshotRequest,
} from "../../infrastructure/postgres/home-store/snapshots";
import { readArmHistory } from "../../infrastructure/postgres/queries/gateway-link";
import type { GatewayCredentials } from "../../infrastructure/secrets";
import type { OutboxRelay } from "../notifications/OutboxRelay";

/** The valid messages of one HTTP request. */
export type Submission = GatewayCredentials & { messages: ParsedMessage[] };

export type Receipt = { pairingId: string | null; unknownSensorMessages: ParsedMessage[] };

/** After `conflict`, nothing was stored: the home was locked or had changed since its snapshot. */
export type SubmissionResult = Receipt | "wrongSecret" | "conflict";

/** Counts homes, gateways and sensors, of about 500 bytes each. */
const MAX_CACHED_RECORD_COUNT = 12_000;

const UNPAIRED_RECEIPT: Receipt = { pairingId: null, unknownSensorMessages: [] };

/** Decides on snapshots of homes. The commit checks each snapshot, so a stale one costs only a retry. */
export class SubmissionCommitter {
  /** By secret hash. Detections come in bursts, whose later ones then need no read. */
  readonly #snapshots = new LRUCache<string, HomeSnapshot>({
    maxSize: MAX_CACHED_RECORD_COUNT,
    sizeCalculation: ({ sensors }) => 2 + sensors.length,
    // By then, a heartbeat has changed the gateway's version.
    ttl: HEARTBEAT_INTERVAL_MS,
  });

  constructor(
    private readonly pool: pg.Pool,
    private readonly clock: Clock,
    private readonly outboxRelay: OutboxRelay,
  ) {}

  /** Authenticates `submissions` and commits all their effects in one transaction. */
  async commitSubmissions(submissions: Submission[]): Promise<SubmissionResult[]> {
    const gatewaySubmissions = mergeSubmissions(submissions);
    const snapshots = await this.#getSnapshots(gatewaySubmissions);
    const receipts = new Map<string, Receipt>();
    const decisions: SnapshotDecision[] = [];
    // Read after the snapshots, so that one home's decisions are ordered in time.
    const now = this.clock.now();

    for (const { secretHash, messages } of gatewaySubmissions) {
      const snapshot = snapshots.get(secretHash);
      if (!snapshot?.gateway) continue;

      const { home, gateway, storedKeys, hasSubscribers } = snapshot;
      const timedMessages = resolveMessageTimes(gateway, messages);
      const earliestTime = Math.min(...timedMessages.map(({ occurredAt }) => occurredAt));
      const historyStart = getArmHistoryStart(home, earliestTime);
      const armHistory =
        historyStart === null ? [] : await readArmHistory(this.pool, home.id, historyStart);

      const decision = beginDecision(selectInvolvedState(snapshot, messages), now, createId);
      const unknownSensorMessages = applyMessages(decision, timedMessages, {
        armHistory,
        storedKeys,
      });
      receipts.set(secretHash, { pairingId: gateway.id, unknownSensorMessages });
      decisions.push({
        secretHash,
        snapshot,
        decision,
        changes: endDecision(decision),
        hasSubscribers,
      });
    }

    const { newSnapshots, outboxEntry } = await commitUnchangedHomes(this.pool, decisions);
    if (outboxEntry) this.outboxRelay.relayEntry(outboxEntry);
    for (const { secretHash, decision } of decisions) {
      const snapshot = newSnapshots.get(secretHash);
      if (snapshot && decision.newEvents.length > 0) this.#snapshots.set(secretHash, snapshot);
      else this.#snapshots.delete(secretHash);
    }
    return submissions.map(({ secretHash }): SubmissionResult => {
      const receipt = receipts.get(secretHash);
      if (receipt) return newSnapshots.has(secretHash) ? receipt : "conflict";
      return snapshots.has(secretHash) ? UNPAIRED_RECEIPT : "wrongSecret";
    });
  }

  /** Saves the gateway's next submission a conflict, after a write that outdates its snapshot. */
  evictSnapshot(secretHash: string): void {
    this.#snapshots.delete(secretHash);
  }

  /** Maps each valid secret hash to a snapshot, cached if possible, or to null if it has no home. */
  async #getSnapshots(submissions: Submission[]): Promise<Map<string, HomeSnapshot | null>> {
    const snapshots = new Map<string, HomeSnapshot | null>();
    const requests: SnapshotRequest[] = [];
    for (const { serial, secretHash, messages } of submissions) {
      const cached = this.#snapshots.get(secretHash);
      if (cached) snapshots.set(secretHash, cached);
      else
        requests.push({ serial, secretHash, deduplicationKeys: listDeduplicationKeys(messages) });
    }
    if (requests.length === 0) return snapshots;
    return new Map([...snapshots, ...(await readSnapshots(this.pool, requests))]);
  }
}

/** Returns one submission for each gateway, with its messages in order. */
function mergeSubmissions(submissions: Submission[]): Submission[] {
  const merged = new Map<string, Submission>();
  for (const submission of submissions) {
    const { serial, secretHash } = submission;
    const messages = merged.get(secretHash)?.messages.concat(submission.messages);
    merged.set(secretHash, messages ? { serial, secretHash, messages } : submission);
  }
  return [...merged.values()];
}

function listDeduplicationKeys(messages: ParsedMessage[]): string[] {
  return messages.filter(isSensorReport).flatMap(({ deduplicationKey }) => deduplicationKey ?? []);
}
