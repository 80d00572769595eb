import fc from "fast-check";
import { expect, test } from "vitest";
import { parseReport } from "../parse-report";

const FORECAST = { condition: "rain", highC: 21, lowC: 0, precipitationPct: 0 };
const WEATHER = {
  current: { condition: "Hail", temperatureC: 0 },
  today: FORECAST,
  tomorrow: FORECAST,
};
const WARNING = {
  id: "a",
  headline: "Heavy rain warning",
  event: "Heavy rain",
  severity: "SEVERE",
  effective: "2026-03-02T01:00:00Z",
  expires: "2026-03-02T16:00:00+09:00",
};

test("a known keyword is lower-cased, and any other stays as it came", () => {
  expect(parseReport({ ...WEATHER, warnings: [WARNING] })).toMatchObject({
    weather: WEATHER,
    warnings: [{ severity: "severe" }],
    isComplete: true,
  });
});

test.each([null, "<html>", 7, WEATHER])("a report without a warning list is rejected", (value) => {
  expect(() => parseReport(value)).toThrow("report.warnings is not an array");
});

test("an invalid forecast does not cost a valid warning", () => {
  const today = { ...FORECAST, highC: Number.NaN };

  expect(parseReport({ ...WEATHER, today, warnings: [WARNING] })).toMatchObject({
    weather: null,
    warnings: [{ id: "a" }],
    isComplete: false,
  });
});

test("an invalid warning does not cost a valid one", () => {
  const invalidWarning = fc.oneof(
    fc.anything(),
    fc
      .constantFrom(...Object.keys(WARNING))
      .map((field) => ({ ...WARNING, id: "b", [field]: " " })),
  );
  fc.assert(
    fc.property(invalidWarning, (value) => {
      const report = parseReport({ ...WEATHER, warnings: [value, WARNING] });
      expect(report).toMatchObject({ warnings: [{ id: "a" }], isComplete: false });
    }),
    { seed: 1 },
  );
});
