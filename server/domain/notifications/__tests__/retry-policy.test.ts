import { DAY_MS } from "@sillwatch/contract";
import { expect, test } from "vitest";
import { getRetryDelayMs, isRetryable } from "../retry-policy";

test("an urgent push is retried every 2 s for five minutes, and then every 15 s", () => {
  const delays = [0, 1, 150, 300_000].map((retryCount) =>
    getRetryDelayMs("urgentPush", retryCount),
  );
  expect(delays).toEqual([1_000, 2_000, 2_000, 15_000]);
});

test.each([
  ["impact", 7, "incident-id"],
  ["inactivity", 7, null],
  ["lowBattery", 1, null],
])("%s is retried for %i days", (type, dayCount, incidentId) => {
  const event = { type, incidentId, receivedAt: 0 };
  expect(isRetryable(event, dayCount * DAY_MS - 1)).toBe(true);
  expect(isRetryable(event, dayCount * DAY_MS)).toBe(false);
});
