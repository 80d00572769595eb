import { DAY_MS, HOUR_MS } from "@sillwatch/contract";
import { expect, test } from "vitest";
import { type HomeFixture, setUpHome } from "../harness";
import { seedEvents } from "./seed-events";

function getActivity({ owner, sensor }: HomeFixture) {
  return owner.call("GET /sensors/:sensorId/activity", { sensorId: sensor.id });
}

async function setUpRoutine() {
  const fixture = await setUpHome();
  const daily = { sensor: fixture.sensor, count: 30, intervalMs: DAY_MS };
  await seedEvents(fixture, [
    { type: "open", at: "2026-03-02T07:10+09:00", ...daily },
    { type: "close", at: "2026-03-01T17:10+09:00", ...daily },
    { type: "lowBattery", at: "2026-03-01T23:00+09:00", ...daily },
  ]);
  return fixture;
}

test("alertsByHours counts the gaps between detections in the last 14 days", async () => {
  const activity = await getActivity(await setUpRoutine());

  expect(activity).toMatchObject({ longestGapHours: 14, historyDays: 14, hasEnoughHistory: true });
  expect(activity.alertsByHours).toMatchObject({ 9: 27, 10: 14, 13: 14, 14: 0, 72: 0 });
});

test("today's first activity is given beside the usual time", async () => {
  expect(await getActivity(await setUpRoutine())).toMatchObject({
    firstActivityTodayAt: "2026-03-01T22:10:00.000Z",
    usualFirstActivityTime: "07:10",
  });
});

test("the chart follows local hours in a zone with a 45-minute offset", async () => {
  const fixture = await setUpHome({ timezone: "Asia/Kathmandu" });
  await seedEvents(fixture, [
    { type: "open", at: "2026-02-24T00:59+05:45", sensor: fixture.sensor, count: 3 },
    { type: "open", at: "2026-02-24T01:00+05:45", sensor: fixture.sensor },
  ]);

  const { days } = await getActivity(fixture);

  expect(days).toHaveLength(7);
  expect(days[0]).toEqual({ date: "2026-02-24", countsByHour: [3, 1, ...Array(22).fill(0)] });
});

test("a sensor that has never been active has no gaps", async () => {
  const fixture = await setUpHome();
  fixture.server.clock.advance(2 * DAY_MS);

  const activity = await getActivity(fixture);

  expect(activity).toMatchObject({ longestGapHours: null, hasEnoughHistory: false });
  expect(Object.values(activity.alertsByHours)).toEqual(Array(72).fill(0));
});

test("paused time is not a gap", async () => {
  const fixture = await setUpHome({ sensor: { watchOver: true } });
  const { server, owner, homeId, sensor } = fixture;
  await sensor.open();
  server.clock.advance(2 * HOUR_MS);
  await owner.call("POST /homes/:homeId/watch-over-pause", { homeId, until: "2026-03-10" });
  server.clock.advance(3 * DAY_MS);

  expect((await getActivity(fixture)).longestGapHours).toBe(2);
});
