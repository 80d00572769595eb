import { setTimeout as delay, setImmediate } from "node:timers/promises";
import { expect, it } from "vitest";
import { PriorityGate } from "../PriorityGate";

it("holds other work until the urgent work has finished", async () => {
  const gate = new PriorityGate();
  const order = [];

  await Promise.all([
    gate.runUrgentWork(() => delay(1)).then(() => order.push("alarm")),
    gate.yieldToUrgentWork().then(() => order.push("mail")),
  ]);

  expect(order).toEqual(["alarm", "mail"]);
});

it("soon releases other work while the urgent work only waits", async () => {
  const gate = new PriorityGate();
  void gate.runUrgentWork(() => new Promise(() => {}));

  await expect(gate.yieldToUrgentWork(Number.POSITIVE_INFINITY)).resolves.toBeUndefined();
});

it("holds other work longer while the urgent work keeps the thread busy", async () => {
  const gate = new PriorityGate();
  const order = [];
  async function occupyThread() {
    const deadline = performance.now() + 100;
    while (performance.now() < deadline) await setImmediate();
  }

  await Promise.all([
    gate.runUrgentWork(occupyThread).then(() => order.push("alarms")),
    gate.yieldToUrgentWork(Number.POSITIVE_INFINITY).then(() => order.push("mail")),
  ]);

  expect(order).toEqual(["alarms", "mail"]);
});

it("holds nothing after the urgent work has failed", async () => {
  const gate = new PriorityGate();
  await expect(gate.runUrgentWork(() => Promise.reject(new Error("failed")))).rejects.toThrow();

  const result = await Promise.race([gate.yieldToUrgentWork(), delay(0, "held")]);

  expect(result).toBeUndefined();
});
