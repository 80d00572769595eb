import { randomUUID } from "node:crypto";
import { HOUR_MS } from "@sillwatch/contract";
import { expect, test } from "vitest";
import { mergeWarnings } from "../merge-warnings";
import type { ParsedWarning } from "../parse-report";
import { listVisibleWarnings, type WarningRecord } from "../warning";

const RAIN: ParsedWarning = {
  id: "a",
  headline: "Heavy rain warning",
  event: "Heavy rain",
  severity: "moderate",
  area: null,
  effectiveAt: 0,
  expiresAt: HOUR_MS,
  replaces: [],
};
const UPDATE = { id: "b", headline: "Updated", replaces: ["a"] };

function merge(
  stored: WarningRecord[],
  changes: Partial<ParsedWarning>[],
  { now = 0, isComplete = true } = {},
) {
  const report = { warnings: changes.map((change) => ({ ...RAIN, ...change })), isComplete };
  const { warnings, newWarnings } = mergeWarnings(stored, report, {
    now,
    voiceWarnings: true,
    createId: randomUUID,
  });
  return {
    warnings,
    newIds: newWarnings.map(({ id }) => id),
    visibleIds: listVisibleWarnings(warnings, now).map(({ id }) => id),
  };
}

const KNOWN = merge([], [RAIN]).warnings;

test.each<[string, Partial<ParsedWarning>]>([
  ["the same id with another headline", { headline: "Updated" }],
  ["the same text under another id", { id: "b" }],
  ["a replacement at the same severity", UPDATE],
  ["a replacement at a lower severity", { ...UPDATE, severity: "minor" }],
])("%s is shown but is not new", (_title, change) => {
  expect(merge(KNOWN, [change])).toMatchObject({ newIds: [], visibleIds: [change.id ?? "a"] });
});

test.each<[string, Partial<ParsedWarning>]>([
  ["the same id at a higher severity", { severity: "severe" }],
  ["a replacement at a higher severity", { ...UPDATE, severity: "extreme" }],
  ["a replacement at an unknown severity", { ...UPDATE, severity: "特別警報" }],
  ["a replacement of an unknown id", { ...UPDATE, replaces: ["z"] }],
  ["the same headline for another area", { id: "b", area: "Coast" }],
])("%s is new", (_title, change) => {
  expect(merge(KNOWN, [change]).newIds).toEqual([change.id ?? "a"]);
});

test("two ids with the same text in one report are one warning", () => {
  expect(merge([], [RAIN, { id: "b" }])).toMatchObject({ newIds: ["a"], visibleIds: ["a"] });
});

test("a warning listed beside its replacement is dropped", () => {
  expect(merge([], [RAIN, UPDATE])).toMatchObject({ newIds: ["b"], visibleIds: ["b"] });
});

test("a warning that replaces itself is kept", () => {
  expect(merge([], [{ replaces: ["a"] }]).visibleIds).toEqual(["a"]);
});

test("an id that comes back after one refresh without it is not new", () => {
  expect(merge(merge(KNOWN, []).warnings, [RAIN])).toMatchObject({ newIds: [], visibleIds: ["a"] });
});

test("the text of an ended warning under another id is new", () => {
  expect(merge(merge(KNOWN, []).warnings, [{ id: "b" }]).newIds).toEqual(["b"]);
});

test("a warning that has already expired is ignored", () => {
  expect(merge([], [RAIN], { now: HOUR_MS }).warnings).toEqual([]);
});

test("an incomplete report ends no warning by omission", () => {
  expect(merge(KNOWN, [], { isComplete: false }).visibleIds).toEqual(["a"]);
});

test("an incomplete report still ends the warning that it replaces", () => {
  expect(merge(KNOWN, [UPDATE], { isComplete: false }).visibleIds).toEqual(["b"]);
});

test("a record is deleted a day after its expiry", () => {
  expect(merge(KNOWN, [], { now: 25 * HOUR_MS }).warnings).toEqual([]);
});

test("a severity that falls and rises again is new, although it replaces the first warning too", () => {
  const first = merge([], [{ severity: "severe" }]);
  const second = merge(first.warnings, [UPDATE]);

  const third = merge(second.warnings, [{ id: "c", severity: "severe", replaces: ["a", "b"] }]);

  expect(third.newIds).toEqual(["c"]);
});
