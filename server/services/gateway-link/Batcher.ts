import { RefusalError } from "../../domain/RefusalError";
import { isConnectionFailure } from "../../infrastructure/postgres/errors";

type BatcherOptions<Item, Result> = {
  /** Returns one result for each item, in order. */
  processBatch(items: Item[]): Promise<Result[]>;
  /** An item's share of `maxBatchSize`. */
  getItemSize(item: Item): number;
  maxBatchSize: number;
  maxQueueLength: number;
  /** With this many items queued, a second batch starts without waiting for the first. */
  overlapQueueLength?: number;
};

type Entry<Item, Result> = {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
};

/** Group commit without a timer: runs at once when idle, and batches what arrives meanwhile. */
export class Batcher<Item, Result> {
  readonly #queue: Entry<Item, Result>[] = [];
  #runningCount = 0;

  constructor(private readonly options: BatcherOptions<Item, Result>) {}

  submit(item: Item): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (this.#queue.length >= this.options.maxQueueLength) throw new RefusalError("overloaded");
      this.#queue.push({ item, resolve, reject });
      if (this.#canStartBatch(this.#runningCount)) void this.#drainQueue();
    });
  }

  async #drainQueue(): Promise<void> {
    this.#runningCount += 1;
    // Items that are submitted in the same tick share the first batch.
    await Promise.resolve();
    while (this.#canStartBatch(this.#runningCount - 1)) await this.#runBatch(this.#takeBatch());
    this.#runningCount -= 1;
  }

  #canStartBatch(otherBatchCount: number): boolean {
    if (otherBatchCount === 0) return this.#queue.length > 0;
    const { overlapQueueLength = Number.POSITIVE_INFINITY } = this.options;
    return otherBatchCount === 1 && this.#queue.length >= overlapQueueLength;
  }

  #takeBatch(): Entry<Item, Result>[] {
    let batchSize = 0;
    let entryCount = 0;
    for (const { item } of this.#queue) {
      batchSize += this.options.getItemSize(item);
      entryCount += 1;
      if (batchSize >= this.options.maxBatchSize) break;
    }
    return this.#queue.splice(0, entryCount);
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
