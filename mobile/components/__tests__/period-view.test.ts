import { expect, test } from "vitest";
import { getAlertCountText, getPeriodAdvice, PERIOD_HOURS } from "@/components/sensors/period-view";

const createActivity = (gapHours, hasEnoughHistory = true) => ({
  hasEnoughHistory,
  historyDays: 14,
  alertsByHours: Object.fromEntries(
    PERIOD_HOURS.map((hours) => [hours, gapHours.filter((gap) => gap > hours).length]),
  ),
});

test("the advice names the shortest period that would have raised no alert", () => {
  expect(getPeriodAdvice(createActivity([9, 10.5]), 8)).toEqual({
    key: "devices.period.noisyAdvice",
    values: { days: 14, hours: 8, alertCount: 2, quietHours: 11 },
  });
});

test("a gap over 72 hours leaves no period to recommend", () => {
  expect(getPeriodAdvice(createActivity([80]), 24).key).toBe("devices.period.alwaysAlerts");
});

test("a short history gives no counts", () => {
  expect(getAlertCountText(createActivity([9], false), 8)).toBeNull();
});
