import { setImmediate } from "node:timers/promises";
import { expect, it } from "vitest";
import { Batcher } from "../Batcher";

function createBatcher(options = {}) {
  const batches = [];
  const batcher = new Batcher({
    async processBatch(items) {
      batches.push(items);
      await setImmediate();
      if (items.includes("invalid")) throw new Error("items contains an invalid item");
      return items.map((item) => item.toUpperCase());
    },
    getItemSize: () => 1,
    maxBatchSize: 10,
    maxQueueLength: 10,
    ...options,
  });
  const submitAll = (items) => Promise.allSettled(items.map((item) => batcher.submit(item)));
  return { batches, submitAll };
}

it("batches the items of one tick", async () => {
  const { batches, submitAll } = createBatcher();

  await submitAll(["a", "b", "c"]);

  expect(batches).toEqual([["a", "b", "c"]]);
});

it("runs the first item without a timer and batches those that arrive meanwhile", async () => {
  const { batches, submitAll } = createBatcher();

  const submissions = [];
  for (const item of ["a", "b", "c"]) {
    submissions.push(submitAll([item]));
    await Promise.resolve();
  }
  await Promise.all(submissions);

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

it("overlaps a second batch at overlapQueueLength, and never a third", async () => {
  const startedBatches = [];
  function processBatch(items) {
    startedBatches.push(items);
    return new Promise(() => {});
  }
  const { submitAll } = createBatcher({ processBatch, overlapQueueLength: 2 });

  for (const item of ["a", "b", "c", "d", "e"]) {
    void submitAll([item]);
    await setImmediate();
  }

  expect(startedBatches).toEqual([["a"], ["b", "c"]]);
});
