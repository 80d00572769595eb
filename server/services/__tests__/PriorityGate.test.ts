import { setTimeout as delay } from "node:timers/promises";
import { expect, it } from "vitest";
import { PriorityGate } from "../PriorityGate";

it("holds other work until the urgent work has finished", async () => {
  const gate = new PriorityGate();
  const order = [];

  await Promise.all([
    gate.runUrgentWork(() => delay(10)).then(() => order.push("alarm")),
    gate.yieldToUrgentWork("mail").then(() => order.push("mail")),
  ]);

  expect(order).toEqual(["alarm", "mail"]);
});

it("releases other work even if the urgent work never finishes", async () => {
  const gate = new PriorityGate();
  void gate.runUrgentWork(() => new Promise(() => {}));

  await expect(gate.yieldToUrgentWork("appRead")).resolves.toBeUndefined();
});

it("holds nothing after the urgent work has failed", async () => {
  const gate = new PriorityGate();
  await expect(gate.runUrgentWork(() => Promise.reject(new Error("failed")))).rejects.toThrow();

  const result = await Promise.race([gate.yieldToUrgentWork("mail"), delay(0, "held")]);

  expect(result).toBeUndefined();
});
