import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { setUpHome } from "../harness";
import { seedEvents } from "./seed-events";

const ROUTE = "GET /homes/:homeId/entry-records";

async function setUpShop() {
  const fixture = await setUpHome({ timezone: "America/New_York" });
  const { owner, home } = fixture;
  const member = await home.addMember({ displayName: "=Member" });
  await seedEvents(fixture, [
    { type: "open", at: "2025-11-01T23:59-04:00" },
    { type: "open", at: "2025-11-02T00:00-04:00" },
    { type: "impact", at: "2025-11-02T03:00-05:00", incidentId: randomUUID() },
    { type: "disarmed", at: "2025-11-02T08:30-05:00", userId: member.id },
    { type: "impact", at: "2025-11-02T09:00-05:00" },
    { type: "armed", at: "2025-11-02T12:00-05:00", userId: member.id },
    { type: "disarmed", at: "2025-11-02T13:00-05:00", userId: owner.id },
    { type: "open", at: "2025-11-02T23:30-05:00" },
    { type: "armed", at: "2025-11-02T23:45-05:00", userId: owner.id },
  ]);
  return fixture;
}

test("a day has its first disarm, last arm, openings and alarms in the home's zone", async () => {
  const { owner, homeId } = await setUpShop();

  const { days } = await owner.call(ROUTE, { homeId, month: "2025-11" });

  expect(days).toHaveLength(30);
  expect(days[1]).toMatchObject({
    date: "2025-11-02",
    firstDisarm: { occurredAt: "2025-11-02T13:30:00.000Z", userName: "=Member" },
    lastArm: { occurredAt: "2025-11-03T04:45:00.000Z", userName: "Owner" },
    openingCount: 2,
    alarmCount: 1,
  });
});

test("the CSV has one row a day", async () => {
  const { owner, homeId } = await setUpShop();

  const csv = await owner.call("GET /homes/:homeId/entry-records.csv", {
    homeId,
    month: "2025-11",
  });

  expect(csv.split("\r\n").slice(1, 3)).toEqual([
    "2025-11-01,,,,,,,1,0",
    "2025-11-02,2025-11-02 08:30:00,UTC-05:00,'=Member,2025-11-02 23:45:00,UTC-05:00,Owner,2,1",
  ]);
});

test("the default is the current month up to the home's today", async () => {
  const { owner, homeId } = await setUpHome({ timezone: "America/New_York" });

  expect(await owner.call(ROUTE, { homeId })).toMatchObject({
    month: "2026-03",
    days: [{ date: "2026-03-01" }],
  });
});

test("a future month has no days", async () => {
  const { owner, homeId } = await setUpHome();

  expect((await owner.call(ROUTE, { homeId, month: "9999-12" })).days).toEqual([]);
});

test("days that retention has cut are left out instead of shown as quiet", async () => {
  const { owner, homeId } = await setUpHome();

  expect((await owner.call(ROUTE, { homeId, month: "2025-02" })).days[0]?.date).toBe("2025-02-03");
});
