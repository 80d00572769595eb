import { setImmediate as flushPromises } from "node:timers/promises";
import { expect, test, vi } from "vitest";
import { subscribeToTaps } from "@/infrastructure/push/push-taps";

const TARGET = { eventId: "event-1", homeId: "home-1", type: "impact" };

const createResponse = (date) => ({
  notification: { date, request: { identifier: "incident-1", content: { data: TARGET } } },
});

function createStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  };
}

async function launchApp(launchResponse, storage = createStorage()) {
  const listener = vi.fn();
  const emitter = {
    addNotificationResponseReceivedListener: vi.fn(),
    clearLastNotificationResponse: () => {},
    getLastNotificationResponse: () => launchResponse,
  };
  subscribeToTaps(emitter, storage, listener);
  await flushPromises();
  const [emitResponse] = emitter.addNotificationResponseReceivedListener.mock.lastCall;
  return { listener, emitResponse };
}

test("a launch tap that also arrives as an event opens its alert once", async () => {
  const { listener, emitResponse } = await launchApp(createResponse(1));
  emitResponse(createResponse(1));
  expect(listener).toHaveBeenCalledExactlyOnceWith(TARGET);
});

test("a later push of the same incident opens its alert again", async () => {
  const { listener, emitResponse } = await launchApp(createResponse(1));
  emitResponse(createResponse(2));
  expect(listener).toHaveBeenCalledTimes(2);
});

test("a launch tap that is repeated after a restart opens nothing", async () => {
  const storage = createStorage();
  await launchApp(createResponse(1), storage);
  const { listener } = await launchApp(createResponse(1), storage);
  expect(listener).not.toHaveBeenCalled();
});

test("a new launch tap after a restart opens its alert", async () => {
  const storage = createStorage();
  await launchApp(createResponse(1), storage);
  const { listener } = await launchApp(createResponse(2), storage);
  expect(listener).toHaveBeenCalledExactlyOnceWith(TARGET);
});

test("a launch tap opens its alert when the storage is unreadable", async () => {
  const storage = { ...createStorage(), getItem: () => Promise.reject(new Error("unreadable")) };
  const { listener } = await launchApp(createResponse(1), storage);
  expect(listener).toHaveBeenCalledExactlyOnceWith(TARGET);
});
