import { expect, test } from "vitest";
import { getEventView } from "@/components/events/event-view";
import { createTranslator } from "@/i18n/create-translator";
import { joinTexts } from "@/i18n/keys";
import { TimeFormat } from "@/i18n/TimeFormat";
import { createEvent, toIsoTime } from "../../../test/app/fixtures";

const { t } = createTranslator("en");
const timeFormat = new TimeFormat(t, "Asia/Tokyo", "Asia/Tokyo");

test.each([
  [{ type: "open", sensorName: "Front door" }, "quiet | Opened | Front door"],
  [
    { type: "impact", alarm: true, sensorName: "Window", reviewedAt: toIsoTime(1) },
    "red | Impact · alarm | Window · reviewed",
  ],
  [{ type: "armed", userId: "user-1", userName: "Owner" }, "green | Armed | By you"],
  [
    { type: "disarmed", userName: "$t(common.back) <b>" },
    "quiet | Disarmed | By $t(common.back) <b>",
  ],
  [{ type: "lowBattery", details: { batteryPct: 0 } }, "amber | Low battery | 0%"],
  [
    { type: "gatewayOnline", details: { offlineSeconds: 420 } },
    "quiet | Gateway online | After 7 min offline",
  ],
  [
    { type: "inactivity", details: { quietHours: 2, equipmentUnreachable: true } },
    "red | Activity unknown | equipment unreachable",
  ],
  [
    { type: "watchOverPaused", details: { pausedUntil: "2027-03-05T15:00:00.000Z" } },
    "sand | Watch-over paused | through Mar 5",
  ],
])("%o reads as %s", (fields, expected) => {
  const { tone, title, subline } = getEventView(createEvent(fields), "user-1", timeFormat);
  expect([tone, joinTexts(t, title), joinTexts(t, subline)].join(" | ")).toBe(expected);
});
