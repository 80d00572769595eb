import { setTimeout as delay } from "node:timers/promises";
import { Batcher } from "../../infrastructure/Batcher";
import { buildNoticeJobs, NOTICE_TASKS } from "../../infrastructure/jobs/notice-jobs";
import { type OutboxEntry, replaceEntries } from "../../infrastructure/jobs/notice-outbox";
import type { DeliveryContext } from "./delivery-context";
import { pushNotices } from "./push-task";

/** Lets the entries of several commits share one deletion. */
const COMPLETION_DELAY_MS = 25;

/**
 * Makes the first attempt at the pushes that this process commits, without a trip through
 * the job queue. Their retries and their mail become jobs.
 */
export class OutboxRelay {
  readonly #runningRelays = new Set<Promise<void>>();
  readonly #completions = new Batcher<OutboxEntry, undefined>({
    processBatch: (entries) => this.#completeEntries(entries),
    getItemSize: ({ notices }) => notices.length,
    maxBatchSize: 2_000,
  });

  constructor(private readonly context: DeliveryContext) {}

  /** After any failure, the entry stays in the outbox, from which a sweep queues it. */
  relayEntry(entry: OutboxEntry): void {
    const relay = this.#pushEntry(entry)
      .then(() => this.#completions.submit(entry))
      .catch((error: unknown) =>
        this.context.log.warn({ err: error }, "Notices stay in the outbox"),
      )
      .finally(() => this.#runningRelays.delete(relay));
    this.#runningRelays.add(relay);
  }

  async close(): Promise<void> {
    await Promise.all(this.#runningRelays);
  }

  #pushEntry(entry: OutboxEntry): Promise<void> {
    const notices = entry.notices.filter(({ channels }) => channels.includes("push"));
    const attempt = {
      jobId: entry.id,
      task: NOTICE_TASKS.push,
      retryCount: 0,
      queuedAt: Date.now(),
    };
    return pushNotices(this.context, { notices }, attempt);
  }

  async #completeEntries(entries: OutboxEntry[]): Promise<undefined[]> {
    await delay(COMPLETION_DELAY_MS);
    const entryIds = entries.map(({ id }) => id);
    const mailJobs = entries.flatMap(({ notices }) => buildNoticeJobs(notices, ["mail"]));
    await replaceEntries(this.context.pool, entryIds, mailJobs);
    return entries.map(() => undefined);
  }
}
