import { expect, test } from "vitest";
import { getArmStatusView } from "@/components/dashboard/arm-status-view";
import { createTranslator } from "@/i18n/create-translator";
import { TimeFormat } from "@/i18n/TimeFormat";
import { createHome, NOW_MS, toIsoTime } from "../../../test/app/fixtures";

const timeFormat = new TimeFormat(createTranslator("en").t, "Asia/Tokyo", "Asia/Tokyo");

const getView = (fields, isLive = true) =>
  getArmStatusView(createHome({ armChangedAt: toIsoTime(-60), armPendingSince: null, ...fields }), {
    securitySensorCount: 2,
    isLive,
    timeFormat,
    nowMs: NOW_MS,
  });

test("an armed, acknowledged and guarded home is green", () => {
  expect(getView({}).tone).toBe("green");
});

test("cached data is never green", () => {
  expect(getView({}, false).tone).toBeUndefined();
});

test.each([
  { armPending: true },
  { armPending: true, armError: "siren fault" },
  { gatewayStatus: "offline" },
  { gatewayStatus: "pairing" },
  { gatewayStatus: null },
  { guardingSensorCount: 0 },
  { openSensorCount: 1 },
  { sirenUntil: toIsoTime(1) },
  { entryDelayUntil: toIsoTime(1) },
  { entryDelayUntil: toIsoTime(-1) },
])("an armed home with %o is not green", (fields) => {
  expect(getView(fields).tone).not.toBe("green");
});

test.each([
  [14, "amber"],
  [15, "red"],
])("a command that is unacknowledged for %i s is %s", (seconds, expectedTone) => {
  const view = getView({ armPending: true, armPendingSince: toIsoTime(-seconds) });
  expect(view.tone).toBe(expectedTone);
});
