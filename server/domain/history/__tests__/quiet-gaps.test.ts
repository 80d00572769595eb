import { HOUR_MS } from "@sillwatch/contract";
import { expect, test } from "vitest";
import { getPeriodAdvice, listPauses } from "../quiet-gaps";

const toRange = (startHour: number, endHour: number) => ({
  startsAt: startHour * HOUR_MS,
  endsAt: endHour * HOUR_MS,
});
const toBucket = (hour: number) => ({
  firstAt: hour * HOUR_MS,
  lastAt: hour * HOUR_MS,
  eventCount: 1,
});

test("a gap counts only for periods that it exceeds", () => {
  const advice = getPeriodAdvice({
    range: toRange(0, 8),
    buckets: [0, 8].map(toBucket),
    pauses: [],
  });

  expect(advice.alertsByHours).toMatchObject({ 7: 1, 8: 0 });
});

test("the gap that is still running counts", () => {
  const advice = getPeriodAdvice({
    range: toRange(0, 80),
    buckets: [0, 2].map(toBucket),
    pauses: [],
  });

  expect(advice.alertsByHours).toMatchObject({ 1: 2, 72: 1 });
});

test("a pause splits a gap into the parts before and after it", () => {
  const advice = getPeriodAdvice({
    range: toRange(0, 100),
    buckets: [0, 50, 100].map(toBucket),
    pauses: [toRange(3, 95)],
  });

  expect(advice.alertsByHours).toMatchObject({ 2: 2, 4: 1, 5: 0 });
});

test("paused days do not count as history", () => {
  const advice = getPeriodAdvice({
    range: toRange(0, 240),
    buckets: [],
    pauses: [toRange(-100, 120)],
  });

  expect(advice).toMatchObject({ historyDays: 5, hasEnoughHistory: false });
});

test("a pause lasts until the next pause event, or else until its planned end", () => {
  const pauses = listPauses(
    [
      { type: "watchOverPaused", occurredAt: HOUR_MS },
      { type: "watchOverResumed", occurredAt: 2 * HOUR_MS },
      { type: "watchOverPaused", occurredAt: 3 * HOUR_MS },
    ],
    9 * HOUR_MS,
  );

  expect(pauses).toEqual([toRange(1, 2), toRange(3, 9)]);
});
