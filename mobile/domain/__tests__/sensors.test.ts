import { expect, test } from "vitest";
import { findArmProblems, getWalkTestResult } from "@/domain/sensors";
import { createSensor, toIsoTime } from "../../../test/app/fixtures";

test.each([
  [{ isOpen: true }, ["open"]],
  [{ isOpen: true, status: "lost" }, ["lost"]],
  [{ status: "pairing" }, ["pairing"]],
  [{ isOpen: false, status: "lowBattery" }, []],
  [{ isOpen: true, watchOver: true }, []],
])("a sensor with %o has the arm problems %o", (fields, expectedKinds) => {
  expect(findArmProblems([createSensor(fields)]).map(({ kind }) => kind)).toEqual(expectedKinds);
});

test.each([
  [-1, -1, "waiting"],
  [-1, 1, "tooWeak"],
  [1, 2, "passed"],
])("activity at %i s and a level at %i s into a walk test is %s", (activity, level, expected) => {
  const sensor = createSensor({
    lastActivityAt: toIsoTime(activity),
    lastLevel: 2,
    lastLevelAt: toIsoTime(level),
  });
  expect(getWalkTestResult(sensor, toIsoTime(0))).toBe(expected);
});
