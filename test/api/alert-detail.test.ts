import { MINUTE_MS } from "@sillwatch/contract";
import { expect, test } from "vitest";
import { connectSocket, START_TIME, setUpHome } from "../harness";
import { seedEvents } from "./seed-events";

const REVIEW_ROUTE = "POST /alerts/:alertId/review";

async function setUpAlarm() {
  const fixture = await setUpHome();
  const member = await fixture.home.addMember();
  await fixture.home.arm();
  await fixture.sensor.strike();
  const [alarm] = (await fixture.home.getDashboard()).alerts;
  return { ...fixture, member, alertId: alarm?.id ?? "" };
}

test("an alert shows its home, sensor, siren and the alarms of its incident", async () => {
  const { member, sensor, alertId } = await setUpAlarm();
  await sensor.open();

  expect(await member.call("GET /alerts/:alertId", { alertId })).toMatchObject({
    homeName: "Apartment",
    sensor: { id: sensor.id },
    sirenActive: true,
    incidentEvents: [{ type: "open" }, { type: "impact" }],
  });
});

test("an earlier incident's alert is not sounding while a later one is", async () => {
  const { server, owner, sensor, alertId } = await setUpAlarm();
  await server.advanceTime(3 * MINUTE_MS);
  await sensor.strike();

  const alert = await owner.call("GET /alerts/:alertId", { alertId });

  expect(alert).toMatchObject({ sirenActive: false, gateway: { sirenActive: true } });
});

test("an event that is not an alarm can be read as an alert", async () => {
  const { owner, home } = await setUpAlarm();
  const [event] = await home.getEvents("armed");

  const alert = await owner.call("GET /alerts/:alertId", { alertId: event?.id ?? "" });

  expect(alert).toMatchObject({ type: "armed", sirenActive: false, incidentEvents: [] });
});

test("silencing twice stops the siren and records one event", async () => {
  const { member, home, alertId } = await setUpAlarm();

  await member.call("POST /alerts/:alertId/silence", { alertId });
  const alert = await member.call("POST /alerts/:alertId/silence", { alertId });

  expect(alert.sirenActive).toBe(false);
  expect(await home.getEvents("sirenSilenced")).toMatchObject([{ userName: "Member" }]);
});

test("the dashboard holds a bounded number of unreviewed alerts", async () => {
  const fixture = await setUpAlarm();
  await seedEvents(fixture, [
    { type: "impact", at: START_TIME, count: 50, incidentId: fixture.alertId },
  ]);

  expect((await fixture.home.getDashboard()).alerts).toHaveLength(20);
});

test("a review covers every alarm of the incident so far, and no later one", async () => {
  const fixture = await setUpAlarm();
  const { member, home, sensor, alertId } = fixture;
  await seedEvents(fixture, [{ type: "impact", at: START_TIME, count: 250, incidentId: alertId }]);

  await member.call(REVIEW_ROUTE, { alertId });
  await sensor.open();

  expect((await home.getDashboard()).alerts).toMatchObject([{ type: "open", incidentId: alertId }]);
});

test("the other members receive the review and its note", async () => {
  const { server, owner, member, homeId, alertId } = await setUpAlarm();
  const socket = await connectSocket(server, owner, homeId);

  await member.call(REVIEW_ROUTE, { alertId, note: "A football" });

  expect(await socket.waitForMessage("event:update")).toMatchObject({
    id: alertId,
    reviewedByName: "Member",
    reviewNote: "A football",
  });
});

test("the first review stands", async () => {
  const { owner, member, alertId } = await setUpAlarm();
  await member.call(REVIEW_ROUTE, { alertId, note: "A football" });

  const alert = await owner.call(REVIEW_ROUTE, { alertId });

  expect(alert).toMatchObject({ reviewedBy: member.id, reviewNote: "A football" });
});

test("a retried review succeeds", async () => {
  const { member, alertId } = await setUpAlarm();
  await member.call(REVIEW_ROUTE, { alertId, note: "A football" });

  expect((await member.request(REVIEW_ROUTE, { alertId, note: "A football" })).status).toBe(200);
});

test("of two simultaneous notes, the one that is not saved is refused", async () => {
  const { owner, member, alertId } = await setUpAlarm();

  const responses = await Promise.all([
    member.request(REVIEW_ROUTE, { alertId, note: "A football" }),
    owner.request(REVIEW_ROUTE, { alertId, note: "On my way" }),
  ]);

  expect(responses.sort((left, right) => left.status - right.status)).toMatchObject([
    { status: 200 },
    { status: 409, body: { code: "alreadyReviewed", field: "note" } },
  ]);
});
