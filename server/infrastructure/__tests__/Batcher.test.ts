import { setImmediate } from "node:timers/promises";
import { expect, it } from "vitest";
import { Batcher, MIN_OVERLAP_LENGTH } from "../Batcher";

function createBatcher(options = {}) {
  const batches = [];
  const batcher = new Batcher({
    async processBatch(items) {
      batches.push(items);
      await setImmediate();
      if (items.includes("invalid")) throw new Error("items contains an invalid item");
      return items.map((item) => item.toUpperCase());
    },
    maxBatchSize: 10,
    maxQueueLength: 10,
    ...options,
  });
  const submitAll = (items) => Promise.allSettled(items.map((item) => batcher.submit(item)));
  return { batches, submitAll };
}

/** Each batch runs until the test finishes it. */
function createBlockingBatcher(options = {}) {
  const batches = [];
  const resolvers = [];
  function processBatch(items) {
    batches.push(items);
    return new Promise((resolve) => resolvers.push(() => resolve(items)));
  }
  const batcher = new Batcher({ processBatch, maxBatchSize: 100, ...options });
  async function submitInTurns(itemLists) {
    for (const items of itemLists) {
      for (const item of items) void batcher.submit(item);
      await setImmediate();
    }
  }
  async function finishBatch(index) {
    resolvers[index]();
    await setImmediate();
  }
  return { batches, submitInTurns, finishBatch };
}

const LARGE_BATCH = Array.from({ length: MIN_OVERLAP_LENGTH }, (_, index) => `item-${index}`);

it("batches the items of one tick", async () => {
  const { batches, submitAll } = createBatcher();

  await submitAll(["a", "b", "c"]);

  expect(batches).toEqual([["a", "b", "c"]]);
});

it("runs the first item without a timer and batches those that arrive meanwhile", async () => {
  const { batches, submitInTurns, finishBatch } = createBlockingBatcher();

  await submitInTurns([["a"], ["b"], ["c"]]);
  await finishBatch(0);

  expect(batches).toEqual([["a"], ["b", "c"]]);
});

it("splits a queue that exceeds maxBatchSize", async () => {
  const { batches, submitAll } = createBatcher({ maxBatchSize: 2 });

  await submitAll(["a", "b", "c"]);

  expect(batches).toEqual([["a", "b"], ["c"]]);
});

it("fails only the item that failed its batch", async () => {
  const results = await createBatcher().submitAll(["a", "b", "invalid", "c"]);

  expect(results).toMatchObject([
    { value: "A" },
    { value: "B" },
    { status: "rejected" },
    { value: "C" },
  ]);
});

it("refuses an item past maxQueueLength", async () => {
  const results = await createBatcher({ maxQueueLength: 2 }).submitAll(["a", "b", "c"]);

  expect(results[2]).toMatchObject({ reason: { code: "overloaded" } });
});

it("overlaps a second large batch, and never a third", async () => {
  const { batches, submitInTurns } = createBlockingBatcher({ canOverlap: true });

  await submitInTurns([["a"], LARGE_BATCH, LARGE_BATCH]);

  expect(batches).toEqual([["a"], LARGE_BATCH]);
});

it("does not overlap a batch much smaller than the running one", async () => {
  const { batches, submitInTurns } = createBlockingBatcher({ canOverlap: true });

  await submitInTurns([[...LARGE_BATCH, ...LARGE_BATCH], LARGE_BATCH]);

  expect(batches).toHaveLength(1);
});

it("holds an item back until the batch with its key has finished", async () => {
  const options = { canOverlap: true, getItemKey: (item) => item };
  const { batches, submitInTurns, finishBatch } = createBlockingBatcher(options);

  await submitInTurns([["a"], ["a", ...LARGE_BATCH]]);
  await finishBatch(1);
  expect(batches).toEqual([["a"], LARGE_BATCH]);

  await finishBatch(0);
  expect(batches).toEqual([["a"], LARGE_BATCH, ["a"]]);
});
