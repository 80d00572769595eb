import { setImmediate } from "node:timers/promises";
import { RefusalError } from "../domain/RefusalError";
import { isConnectionFailure } from "./postgres/errors";

type BatcherOptions<Item, Result> = {
  /** Returns one result for each item, in order. */
  processBatch(items: Item[]): Promise<Result[]>;
  /** An item's share of `maxBatchSize`. The default is 1. */
  getItemSize?(item: Item): number;
  /** An item waits while a running batch holds another with its key. */
  getItemKey?(item: Item): string;
  maxBatchSize: number;
  maxQueueLength?: number;
  /** Lets this process prepare a second batch while PostgreSQL commits the first. */
  canOverlap?: boolean;
};

type Entry<Item, Result> = {
  item: Item;
  key: string | undefined;
  resolve(result: Result): void;
  reject(error: unknown): void;
};

/** A batch has a fixed cost, so one overlaps only if it is large, and nearly as large as the last. */
export const MIN_OVERLAP_LENGTH = 16;
const OVERLAP_RATIO = 0.9;

/** Group commit without a timer: runs at once when idle, and batches what arrives meanwhile. */
export class Batcher<Item, Result> {
  readonly #queue: Entry<Item, Result>[] = [];
  #runningKeySets: Set<string | undefined>[] = [];
  #runningCount = 0;
  #lastBatchLength = 0;

  constructor(private readonly options: BatcherOptions<Item, Result>) {}

  submit(item: Item): Promise<Result> {
    const { getItemKey, maxQueueLength = Number.POSITIVE_INFINITY } = this.options;
    return new Promise((resolve, reject) => {
      if (this.#queue.length >= maxQueueLength) throw new RefusalError("overloaded");
      this.#queue.push({ item, key: getItemKey?.(item), resolve, reject });
      if (this.#canStartBatch(this.#runningCount)) void this.#drainQueue();
    });
  }

  async #drainQueue(): Promise<void> {
    this.#runningCount += 1;
    // Items that are submitted in the same turn of the event loop share the first batch.
    await setImmediate();
    while (this.#canStartBatch(this.#runningCount - 1)) {
      const entries = this.#takeBatch();
      if (entries.length === 0) break;
      this.#lastBatchLength = entries.length;
      const keys = new Set(entries.map(({ key }) => key));
      this.#runningKeySets.push(keys);
      await this.#runBatch(entries);
      this.#runningKeySets = this.#runningKeySets.filter((other) => other !== keys);
    }
    this.#runningCount -= 1;
  }

  #canStartBatch(otherBatchCount: number): boolean {
    if (otherBatchCount === 0) return this.#queue.length > 0;
    if (otherBatchCount > 1 || !this.options.canOverlap) return false;
    const minQueueLength = Math.max(MIN_OVERLAP_LENGTH, OVERLAP_RATIO * this.#lastBatchLength);
    return this.#queue.length >= minQueueLength;
  }

  #takeBatch(): Entry<Item, Result>[] {
    const { getItemSize, maxBatchSize } = this.options;
    const batch: Entry<Item, Result>[] = [];
    const skipped: Entry<Item, Result>[] = [];
    let batchSize = 0;
    for (const entry of this.#queue) {
      if (batchSize >= maxBatchSize) break;
      if (entry.key !== undefined && this.#runningKeySets.some((keys) => keys.has(entry.key))) {
        skipped.push(entry);
      } else {
        batch.push(entry);
        batchSize += getItemSize?.(entry.item) ?? 1;
      }
    }
    this.#queue.splice(0, batch.length + skipped.length, ...skipped);
    return batch;
  }

  async #runBatch(entries: Entry<Item, Result>[]): Promise<void> {
    try {
      const results = await this.options.processBatch(entries.map(({ item }) => item));
      for (const [index, result] of results.entries()) entries[index]?.resolve(result);
    } catch (error) {
      if (entries.length === 1 || isConnectionFailure(error)) {
        for (const { reject } of entries) reject(error);
      } else {
        // One item may have failed the batch, and must not fail the others.
        for (const entry of entries) await this.#runBatch([entry]);
      }
    }
  }
}
