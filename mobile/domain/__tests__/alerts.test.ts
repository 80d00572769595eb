import { expect, test } from "vitest";
import { getSirenState, groupByIncident } from "@/domain/alerts";
import {
  createAlert,
  createEvent,
  createEventAt,
  createGateway,
  createHome,
  NOW_MS,
  toIsoTime,
} from "../../../test/app/fixtures";

const createAlarm = (seconds, fields = {}) => ({
  ...createAlert(createEventAt(seconds, { alarm: true })),
  sirenActive: false,
  sirenSeconds: 120,
  ...fields,
});

test("a cached siren ends at its deadline", () => {
  const alert = createAlarm(-120, { sirenActive: true, sirenUntil: toIsoTime(0) });
  expect(getSirenState(alert, undefined, NOW_MS - 1)).toBe("sounding");
  expect(getSirenState(alert, undefined, NOW_MS)).toBe("ended");
});

test("an unacknowledged disarm has not stopped the siren", () => {
  const home = createHome({ armState: "disarmed", armPendingSince: toIsoTime(-1) });
  expect(getSirenState(createAlarm(-10), home, NOW_MS)).toBe("stopping");
});

test("a pending silence does not apply to an earlier incident", () => {
  const gateway = createGateway({ silencePendingSince: toIsoTime(-1) });
  expect(getSirenState(createAlarm(-3600, { gateway }), undefined, NOW_MS)).toBe("ended");
});

test("alarms group by incident, and other alerts stay separate", () => {
  const groups = groupByIncident([
    createEvent({ id: "e", incidentId: "a", sensorName: "Door" }),
    createEvent({ id: "d" }),
    createEvent({ id: "c" }),
    createEvent({ id: "b", incidentId: "a", sensorName: "Window" }),
    createEvent({ id: "a", incidentId: "a", sensorName: "Door" }),
  ]);
  expect(groups).toMatchObject([
    { latestEvent: { id: "e" }, sensorNames: ["Door", "Window"] },
    { id: "d" },
    { id: "c" },
  ]);
});
