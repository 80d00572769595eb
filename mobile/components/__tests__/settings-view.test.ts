import { EVENT_TYPES } from "@sillwatch/contract";
import { expect, test } from "vitest";
import { listDurationOptions } from "@/components/settings/duration-settings";
import { NOTIFICATION_GROUPS } from "@/components/settings/notification-view";

test("the notification groups hold each event type once", () => {
  const groupedTypes = NOTIFICATION_GROUPS.flatMap(({ types }) => types);
  expect(groupedTypes.toSorted()).toEqual(EVENT_TYPES.toSorted());
});

test("the siren's options span 30 to 300 seconds", () => {
  expect(listDurationOptions("sirenSeconds", 120)).toEqual([30, 45, 60, 90, 120, 180, 240, 300]);
});

test("a current value between two presets is an option", () => {
  expect(listDurationOptions("entryDelaySeconds", 20)).toEqual([0, 15, 20, 30, 45, 60, 90, 120]);
});
