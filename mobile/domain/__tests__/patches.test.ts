import { expect, test } from "vitest";
import { patchAlert } from "@/domain/patches/patch-alert";
import { patchDashboard } from "@/domain/patches/patch-dashboard";
import {
  createAlert,
  createDashboard,
  createEventAt,
  createGateway,
  createSensor,
  toIsoTime,
} from "../../../test/app/fixtures";

const createAlarm = (second, fields = {}) =>
  createEventAt(second, {
    alarm: true,
    incidentId: "incident-1",
    receivedAt: toIsoTime(second),
    ...fields,
  });

const createSirenMessage = (sirenAlertId) => ({
  name: "gateway:status",
  payload: createGateway({ sirenActive: true, sirenAlertId, sirenUntil: toIsoTime(120) }),
});

test("another home's message leaves the dashboard unchanged", () => {
  const dashboard = createDashboard();
  const message = { name: "sensor:update", payload: createSensor({ homeId: "home-2" }) };
  expect(patchDashboard(dashboard, message)).toBe(dashboard);
});

test("an opening joins the dashboard's alerts only once it becomes an alarm", () => {
  const opened = patchDashboard(createDashboard(), {
    name: "event:new",
    payload: createEventAt(1),
  });
  const alarmed = patchDashboard(opened, { name: "event:update", payload: createAlarm(1) });
  expect(opened.alerts).toEqual([]);
  expect(alarmed.alerts).toEqual([createAlarm(1)]);
});

test("a review clears its incident's earlier alarms and keeps later ones", () => {
  const dashboard = createDashboard({ alerts: [createAlarm(9), createAlarm(2), createAlarm(1)] });
  const message = { name: "event:update", payload: createAlarm(1, { reviewedAt: toIsoTime(5) }) };
  expect(patchDashboard(dashboard, message).alerts).toEqual([createAlarm(9)]);
});

test("an alert keeps sounding through its incident's next alarm, in either message order", () => {
  const messages = [{ name: "event:new", payload: createAlarm(2) }, createSirenMessage("at-2")];
  for (const orderedMessages of [messages, messages.toReversed()]) {
    const alert = orderedMessages.reduce(patchAlert, createAlert(createAlarm(1)));
    expect(alert).toMatchObject({ sirenActive: true, sirenUntil: toIsoTime(120) });
  }
});

test("an alert does not sound for another incident's siren", () => {
  const alert = patchAlert(createAlert(createAlarm(1)), createSirenMessage("other-alarm"));
  expect(alert.sirenActive).toBe(false);
});
