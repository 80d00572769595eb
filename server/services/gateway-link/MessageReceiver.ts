import { setTimeout as delay } from "node:timers/promises";
import { type GatewayEventsResponse, LIMITS, type RejectedMessage } from "@sillwatch/contract";
import { getClockOffsetMs } from "../../domain/gateway-link/message-time";
import { parseMessage } from "../../domain/gateway-link/parse-message";
import { InvalidMessageError, RefusalError } from "../../domain/RefusalError";
import { toIsoDateTime } from "../../domain/time";
import { Batcher } from "../../infrastructure/Batcher";
import { REQUEST_TIMEOUTS } from "../../infrastructure/postgres/pool";
import {
  type HeartbeatRow,
  updateLastSeenTimes,
} from "../../infrastructure/postgres/queries/heartbeats";
import type { GatewayCredentials } from "../../infrastructure/secrets";
import type { PriorityGate } from "../PriorityGate";
import {
  commitSubmissions,
  type GatewayLinkContext,
  type Receipt,
  type Submission,
  type SubmissionResult,
} from "./commit-messages";

const BATCH_LIMITS = { maxBatchSize: 200, maxQueueLength: 10_000 };

const MAX_LOCK_RETRY_DELAY_MS = 25;

/** Handles POST /gateway/events. */
export class MessageReceiver {
  readonly #detectionBatcher: Batcher<Submission, SubmissionResult>;
  /** Heartbeats and check-ins have their own queue, so that a detection never waits in it. */
  readonly #routineBatcher: Batcher<Submission, SubmissionResult>;
  /** The fast path: nearly every message is a heartbeat that changes only times. */
  readonly #heartbeatBatcher: Batcher<HeartbeatRow, Receipt | null>;
  #arrivalCount = 0;

  constructor(
    private readonly context: GatewayLinkContext,
    priorityGate: PriorityGate,
  ) {
    const options = {
      ...BATCH_LIMITS,
      processBatch: (submissions: Submission[]) => commitSubmissions(context, submissions),
      getItemKey: ({ serial }: Submission) => serial,
      getItemSize: ({ messages }: Submission) => Math.max(messages.length, 1),
    };
    this.#detectionBatcher = new Batcher({
      ...options,
      processBatch: (submissions) =>
        priorityGate.runUrgentWork(() => commitSubmissions(context, submissions)),
      canOverlap: true,
    });
    this.#routineBatcher = new Batcher(options);
    this.#heartbeatBatcher = new Batcher({
      ...BATCH_LIMITS,
      processBatch: (heartbeats) => this.#commitHeartbeats(heartbeats),
      canOverlap: true,
    });
  }

  /** Resolves after the commit. `body` is one message or an array of them. */
  async receiveMessages(
    { serial, secretHash }: GatewayCredentials,
    body: unknown,
  ): Promise<GatewayEventsResponse> {
    const { clock } = this.context;
    const items: unknown[] = Array.isArray(body) ? body : [body];
    if (items.length > LIMITS.gatewayMessagesPerRequest) throw new RefusalError("tooManyMessages");

    const receivedAt = clock.now();
    const parsedItems = items.map((item) => parseMessage(item, receivedAt));
    const messages = parsedItems.filter((item) => item.type !== "invalid");
    if (messages.some((message) => message.serial !== serial)) {
      throw new RefusalError("wrongGatewaySecret");
    }

    const submission = { serial, secretHash, messages, arrivalIndex: this.#arrivalCount };
    this.#arrivalCount += 1;
    const heartbeat = findLoneHeartbeat(submission);
    const heartbeatReceipt = heartbeat && (await this.#heartbeatBatcher.submit(heartbeat));
    const { pairingId, unknownSensorMessages } =
      heartbeatReceipt ?? (await this.#commitSubmission(submission));

    const rejected: RejectedMessage[] = [];
    for (const [index, item] of parsedItems.entries()) {
      if (item.type === "invalid") {
        if (!Array.isArray(body)) throw new InvalidMessageError(item.reason);
        rejected.push({ index, message: item.reason });
      } else if (unknownSensorMessages.includes(item)) {
        rejected.push({ index, message: "sensor is not paired with this gateway" });
      }
    }
    return { serverTime: toIsoDateTime(clock.now()), pairingId, rejected };
  }

  /** Returns null for each heartbeat to which the fast path does not apply, and stores none of it. */
  async #commitHeartbeats(heartbeats: HeartbeatRow[]): Promise<(Receipt | null)[]> {
    const { pool, snapshotCache } = this.context;
    const pairingIds = await updateLastSeenTimes(pool, heartbeats);
    for (const { serial } of heartbeats) snapshotCache.evictSnapshot(serial);
    return pairingIds.map((pairingId) =>
      pairingId ? { pairingId, unknownSensorMessages: [] } : null,
    );
  }

  /** Retries a conflict outside the batches, so that other homes do not wait with it. */
  async #commitSubmission(submission: Submission): Promise<Receipt> {
    const isRoutine = submission.messages.every(
      ({ type }) => type === "heartbeat" || type === "status",
    );
    const batcher = isRoutine ? this.#routineBatcher : this.#detectionBatcher;
    const deadline = performance.now() + REQUEST_TIMEOUTS.lock_timeout;
    for (let retryCount = 0; performance.now() < deadline; retryCount += 1) {
      const result = await batcher.submit(submission);
      if (result === "wrongSecret") throw new RefusalError("wrongGatewaySecret");
      if (result !== "conflict") return result;
      // The first conflict is usually an outdated snapshot, and not a lock.
      if (retryCount > 0) await delay(Math.min(retryCount, MAX_LOCK_RETRY_DELAY_MS));
    }
    throw new RefusalError("databaseUnavailable");
  }
}

function findLoneHeartbeat({ serial, secretHash, messages }: Submission): HeartbeatRow | null {
  const message = messages[0];
  if (message?.type !== "heartbeat" || messages.length > 1) return null;
  const { receivedAt, firmware, bootId } = message;
  const clockOffsetMs = getClockOffsetMs(message);
  return { serial, secretHash, receivedAt, clockOffsetMs, firmware, bootId };
}
