import { expect, test } from "vitest";
import { parsePushTarget } from "@/infrastructure/push/push-target";

const TARGET = { eventId: "event-1", homeId: "home-1", type: "impact" };

test.each([
  ["FCM", { content: { data: TARGET }, trigger: { type: "push" } }],
  ["APNs", { content: { data: null }, trigger: { type: "push", payload: { aps: {}, ...TARGET } } }],
])("the target of an %s push is read", (_service, request) => {
  expect(parsePushTarget(request)).toEqual(TARGET);
});

test("a push without an event has no target", () => {
  expect(parsePushTarget({ content: { data: {} }, trigger: null })).toBeNull();
});
