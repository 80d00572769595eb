import { type Language, type PushPayload, SECOND_MS } from "@sillwatch/contract";
import { LRUCache } from "lru-cache";
import type { Delivery } from "../../domain/notifications/delivery";
import type { QueuedNotice } from "../../domain/notifications/notice";
import type { EpochMs } from "../../domain/time";
import type { BaseContext } from "../context";
import type { DeliveryMetrics } from "./delivery-metrics";
import { buildPushPayload } from "./notice-content";

export const PUSH_WORKER_COUNT = 64;

/** A send that has not settled by then counts as failed. */
export const PUSH_TIMEOUT_MS = 4 * SECOND_MS;

const WORKER_WAIT_MS = SECOND_MS;

/** Applies once half of the workers are waiting, so that hanging sends never occupy them all. */
const BUSY_WORKER_WAIT_MS = 10;

const REMEMBERED_EVENT_COUNT = 10_000;

type PayloadBuilder = (notice: QueuedNotice, language: Language) => PushPayload;

/** Calls the push sender, which may throw, hang or succeed after its timeout. */
export class PushDispatcher {
  /** Keeps a late success, or a job that runs again after a database fault, from sending twice. */
  readonly #pushedUserIdsByEventId = new LRUCache<string, string[]>({
    max: REMEMBERED_EVENT_COUNT,
    memoMethod: () => [],
  });
  #waitingWorkerCount = 0;

  constructor(
    private readonly context: BaseContext,
    private readonly metrics: DeliveryMetrics,
  ) {}

  /** Sends the pending `deliveries` concurrently, and sets each one's status. Never rejects. */
  async sendPushes(deliveries: Delivery[], queuedAt: number): Promise<void> {
    this.context.pushTokens.primeTokens(deliveries.map(({ recipient }) => recipient));
    const getPayload = createPayloadBuilder(this.context.clock.now());
    const sends = deliveries
      .filter(isPending)
      .map((delivery) => this.#sendPush(delivery, getPayload, queuedAt));
    await settleWithin(Promise.all(sends), PUSH_TIMEOUT_MS);

    for (const delivery of deliveries.filter(isPending)) {
      delivery.status = "failed";
      this.metrics.sendCount.inc({ channel: "push", outcome: "timeout" });
      this.context.log.warn({ eventId: delivery.notice.event.id }, "The push sender timed out");
    }
  }

  /** Waits for as long as the calling worker can be spared. Returns whether `sending` finished. */
  async waitForSends(sending: Promise<void>): Promise<boolean> {
    const isBusy = this.#waitingWorkerCount >= PUSH_WORKER_COUNT / 2;
    this.#waitingWorkerCount += 1;
    const isFinished = await settleWithin(sending, isBusy ? BUSY_WORKER_WAIT_MS : WORKER_WAIT_MS);
    this.#waitingWorkerCount -= 1;
    return isFinished;
  }

  async #sendPush(delivery: Delivery, getPayload: PayloadBuilder, queuedAt: number): Promise<void> {
    const { adapters, log } = this.context;
    if (!adapters.push) {
      delivery.status = "unavailable";
      return;
    }
    const { notice, recipient } = delivery;
    const acceptedStatus = recipient.pushTokens.length > 0 ? "sent" : "unregistered";
    const pushedUserIds = this.#pushedUserIdsByEventId.memo(notice.event.id);
    if (pushedUserIds.includes(recipient.userId)) {
      delivery.status = acceptedStatus;
      return;
    }

    try {
      await adapters.push.send([recipient.userId], getPayload(notice, recipient.language));
    } catch (error) {
      this.metrics.sendCount.inc({ channel: "push", outcome: "failed" });
      // The error's message is left out, because it can quote a device token.
      const errorType = error instanceof Error ? error.name : typeof error;
      log.warn({ eventId: notice.event.id, errorType }, "The push sender failed");
      delivery.status = "failed";
      return;
    }
    delivery.status = acceptedStatus;
    pushedUserIds.push(recipient.userId);
    this.metrics.sendCount.inc({ channel: "push", outcome: "sent" });
    if (notice.event.incidentId !== null) {
      this.metrics.alarmToPushSeconds.observe(Math.max(0, Date.now() - queuedAt) / SECOND_MS);
    }
  }
}

/** Builds the texts once for consecutive recipients of one notice who share a language. */
function createPayloadBuilder(now: EpochMs): PayloadBuilder {
  let last: { notice: QueuedNotice; language: Language; payload: PushPayload } | undefined;
  return (notice, language) => {
    if (last?.notice !== notice || last.language !== language) {
      last = { notice, language, payload: buildPushPayload(notice, language, now) };
    }
    // A copy, because the push sender may change it.
    return { ...last.payload };
  };
}

function isPending({ status }: Delivery): boolean {
  return status === "pending";
}

/** Returns whether `promise` resolved within `timeoutMs`. */
function settleWithin(promise: Promise<unknown>, timeoutMs: number): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, timeoutMs, false);
    promise.then(() => resolve(true), reject).finally(() => clearTimeout(timer));
  });
}
