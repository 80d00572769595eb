import { type GatewayEventsResponse, LIMITS, type RejectedMessage } from "@sillwatch/contract";
import type pg from "pg";
import { parseMessage } from "../../domain/gateway-link/parse-message";
import type { Clock } from "../../domain/ports/Clock";
import { InvalidMessageError, RefusalError } from "../../domain/RefusalError";
import { toIsoDateTime } from "../../domain/time";
import type { GatewayCredentials } from "../../infrastructure/secrets";
import { Batcher } from "./Batcher";
import { commitSubmissions, type Submission, type SubmissionResult } from "./commit-messages";

const MAX_BATCH_MESSAGE_COUNT = 200;
const MAX_QUEUED_REQUEST_COUNT = 10_000;

/** Handles POST /gateway/events. */
export class MessageReceiver {
  readonly #detectionBatcher: Batcher<Submission, SubmissionResult>;
  /** Heartbeats and check-ins have their own queue, so that a detection never waits in it. */
  readonly #routineBatcher: Batcher<Submission, SubmissionResult>;

  constructor(
    pool: pg.Pool,
    private readonly clock: Clock,
  ) {
    const options = {
      processBatch: (submissions: Submission[]) => commitSubmissions(pool, clock, submissions),
      getItemSize: ({ messages }: Submission) => Math.max(messages.length, 1),
      maxBatchSize: MAX_BATCH_MESSAGE_COUNT,
      maxQueueLength: MAX_QUEUED_REQUEST_COUNT,
    };
    this.#detectionBatcher = new Batcher(options);
    this.#routineBatcher = new Batcher(options);
  }

  /** Resolves after the commit. `body` is one message or an array of them. */
  async receiveMessages(
    credentials: GatewayCredentials,
    body: unknown,
  ): Promise<GatewayEventsResponse> {
    const items: unknown[] = Array.isArray(body) ? body : [body];
    if (items.length > LIMITS.gatewayMessagesPerRequest) throw new RefusalError("tooManyMessages");

    const receivedAt = this.clock.now();
    const parsedItems = items.map((item) => parseMessage(item, receivedAt));
    const messages = parsedItems.filter((item) => item.type !== "invalid");
    if (messages.some(({ serial }) => serial !== credentials.serial)) {
      throw new RefusalError("wrongGatewaySecret");
    }

    const isRoutine = messages.every(({ type }) => type === "heartbeat" || type === "status");
    const batcher = isRoutine ? this.#routineBatcher : this.#detectionBatcher;
    const result = await batcher.submit({ messages, ...credentials });
    if (!result.isAuthenticated) throw new RefusalError("wrongGatewaySecret");

    const rejected: RejectedMessage[] = [];
    for (const [index, item] of parsedItems.entries()) {
      if (item.type === "invalid") {
        if (!Array.isArray(body)) throw new InvalidMessageError(item.reason);
        rejected.push({ index, message: item.reason });
      } else if (result.unknownSensorMessages.has(item)) {
        rejected.push({ index, message: "sensor is not paired with this gateway" });
      }
    }
    return { serverTime: toIsoDateTime(this.clock.now()), pairingId: result.pairingId, rejected };
  }
}
