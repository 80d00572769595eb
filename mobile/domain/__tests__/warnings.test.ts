import { expect, test } from "vitest";
import { getActiveWarnings } from "@/domain/warnings";
import { NOW_MS, toIsoTime } from "../../../test/app/fixtures";

test("the most severe unexpired warning comes first", () => {
  const warnings = [
    { severity: "minor", expires: toIsoTime(60) },
    { severity: "extreme", expires: toIsoTime(0) },
    { severity: "severe", expires: toIsoTime(60) },
  ];
  const severities = getActiveWarnings(warnings, NOW_MS).map(({ severity }) => severity);
  expect(severities).toEqual(["severe", "minor"]);
});
