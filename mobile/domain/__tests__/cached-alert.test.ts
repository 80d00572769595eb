import { expect, test } from "vitest";
import { findCachedAlert } from "@/domain/cached-alert";
import {
  createDashboard,
  createEventAt,
  createGateway,
  toIsoTime,
} from "../../../test/app/fixtures";

const firstAlarm = createEventAt(0, { alarm: true, incidentId: "incident-1" });
const secondAlarm = createEventAt(5, { alarm: true, incidentId: "incident-1" });
const earlierAlarm = createEventAt(-900, { alarm: true, incidentId: "incident-0" });
const dashboard = createDashboard({
  alerts: [secondAlarm],
  gateway: createGateway({
    sirenActive: true,
    sirenUntil: toIsoTime(125),
    sirenAlertId: secondAlarm.id,
  }),
});

test("a cached alert has the events and the siren of its incident", () => {
  expect(
    findCachedAlert(firstAlarm.id, dashboard, [secondAlarm, firstAlarm, earlierAlarm]),
  ).toMatchObject({
    sirenActive: true,
    incidentEvents: [secondAlarm, firstAlarm],
  });
});

test("a cached alert does not have the siren of another incident", () => {
  expect(findCachedAlert(earlierAlarm.id, dashboard, [earlierAlarm]).sirenActive).toBe(false);
});

test("a detection that was cached before it became an alarm is not used", () => {
  const opening = createEventAt(10);
  expect(findCachedAlert(opening.id, dashboard, [opening])).toBeUndefined();
});
