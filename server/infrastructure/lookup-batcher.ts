import { Batcher } from "./Batcher";

/** Takes keys. The result can also hold the keys of concurrent calls. */
export type LookupBatcher<Value> = Batcher<string[], Map<string, Value>>;

/** Merges concurrent lookups into one `readValues` call. `maxBatchSize` counts keys. */
export function createLookupBatcher<Value>(
  readValues: (keys: string[]) => Promise<Map<string, Value>>,
  limits: { maxBatchSize: number; maxQueueLength?: number },
): LookupBatcher<Value> {
  return new Batcher({
    ...limits,
    async processBatch(keyLists) {
      const valuesByKey = await readValues(keyLists.flat());
      return keyLists.map(() => valuesByKey);
    },
    getItemSize: (keys) => keys.length,
  });
}
