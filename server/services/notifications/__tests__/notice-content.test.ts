import { DAY_MS, EVENT_TYPES, HOUR_MS, LANGUAGES, MINUTE_MS } from "@sillwatch/contract";
import { expect, test } from "vitest";
import { buildPushPayload } from "../notice-content";

/** 03:00 on 2 March in Asia/Tokyo. */
const OCCURRED_AT = Date.parse("2026-03-01T18:00:00Z");

const ALARM = { type: "impact", incidentId: "incident-id" };

function buildPayload(fields: object, { language = "en", now = OCCURRED_AT } = {}) {
  const event = {
    id: "event-id",
    homeId: "home-id",
    occurredAt: OCCURRED_AT,
    receivedAt: OCCURRED_AT,
    incidentId: null,
    sensorName: "Door",
    details: {},
    ...fields,
  };
  return buildPushPayload({ event, homeName: "Shop", timezone: "Asia/Tokyo" }, language, now);
}

test("a late detection is marked as delayed, with its own time", () => {
  const now = OCCURRED_AT + 4.5 * HOUR_MS;
  expect(buildPayload({ ...ALARM, receivedAt: now }, { now })).toMatchObject({
    title: "Impact alarm (delayed) · Shop",
    body: expect.stringContaining("an impact at 03:00."),
  });
});

test("an alarm that is sent on a later day is marked as delayed, with its date", () => {
  expect(buildPayload(ALARM, { now: OCCURRED_AT + DAY_MS })).toMatchObject({
    title: "Impact alarm (delayed) · Shop",
    body: expect.stringContaining("at 03:00 on Mar 2."),
  });
});

test("an alarm at the end of the longest entry delay is not marked as delayed", () => {
  expect(buildPayload(ALARM, { now: OCCURRED_AT + 2 * MINUTE_MS }).title).toBe(
    "Impact alarm · Shop",
  );
});

test("inactivity with unreachable equipment says that activity is unknown", () => {
  const details = { quietHours: 24, equipmentUnreachable: true };
  expect(buildPayload({ type: "inactivity", details })).toMatchObject({
    body: expect.stringContaining("the equipment is unreachable, so activity is unknown"),
    urgent: true,
  });
});

test("a pause names its last day in the home's zone", () => {
  const details = { pausedUntil: "2026-03-09T15:00:00.000Z" };
  expect(buildPayload({ type: "watchOverPaused", details }).body).toContain("after Mar 9.");
});

test.each([
  ["minor", false],
  ["moderate", false],
  ["advisory", false],
  ["Severe", true],
  ["EXTREME", true],
])("a %s warning has urgent = %s", (warningSeverity, isUrgent) => {
  const details = { headline: "Heavy rain", warningSeverity };
  expect(buildPayload({ type: "weatherWarning", details }).urgent).toBe(isUrgent);
});

test.each(LANGUAGES)("every event type has a complete text of its own in %s", (language) => {
  const details = {
    quietHours: 2,
    batteryPct: 19,
    headline: "Heavy rain",
    pausedUntil: "2026-03-09T15:00:00Z",
  };
  const payloads = EVENT_TYPES.map((type) => buildPayload({ type, details }, { language }));

  expect(new Set(payloads.map(({ title }) => title)).size).toBe(EVENT_TYPES.length);
  expect(JSON.stringify(payloads)).not.toMatch(/undefined|null|NaN/);
});
