import { expect, test } from "vitest";
import { createHome, START_TIME, setUpHome } from "../harness";
import { seedEvents } from "./seed-events";

const ROUTE = "GET /homes/:homeId/events";

test("pages return each event once, newest first, even when times are equal", async () => {
  const fixture = await setUpHome();
  const { owner, homeId, sensor } = fixture;
  await seedEvents(fixture, [
    { type: "open", at: START_TIME, count: 60, sensor },
    { type: "close", at: START_TIME, count: 40, intervalMs: 1, sensor },
  ]);

  const first = await owner.call(ROUTE, { homeId, sensor: sensor.id });
  const second = await owner.call(ROUTE, {
    homeId,
    sensor: sensor.id,
    cursor: first.nextCursor ?? "",
  });

  const keys = [...first.events, ...second.events].map(({ occurredAt, id }) => occurredAt + id);
  expect(new Set(keys).size).toBe(100);
  expect(keys).toEqual([...keys].sort().reverse());
  expect(second.nextCursor).toBeNull();
});

test("every combination of filters returns exactly the matching events", async () => {
  const fixture = await setUpHome({ timezone: "UTC", memberCount: 1 });
  const { owner, members, home, homeId, sensor } = fixture;
  const door = await home.addSensor({ name: "Door" });
  for (const at of ["2026-02-01T12:00Z", "2026-02-02T12:00Z", "2026-02-03T12:00Z"]) {
    await seedEvents(fixture, [
      { type: "open", at, sensor },
      { type: "impact", at, sensor },
      { type: "open", at, sensor: door },
      { type: "armed", at, userId: owner.id },
      { type: "disarmed", at, userId: owner.id },
      { type: "armed", at, userId: members[0]?.id },
    ]);
  }
  const allEvents = await home.getEvents();
  const options = {
    type: ["open", "armed"],
    sensor: [sensor.id],
    member: [owner.id],
    from: ["2026-02-02"],
    to: ["2026-02-02"],
  };
  let filters: Record<string, string>[] = [{}];
  for (const [name, values] of Object.entries(options)) {
    filters = filters.flatMap((filter) => [
      filter,
      ...values.map((value) => ({ ...filter, [name]: value })),
    ]);
  }

  for (const filter of filters) {
    const expected = allEvents.filter(
      (event) =>
        (!filter.type || event.type === filter.type) &&
        (!filter.sensor || event.sensorId === filter.sensor) &&
        (!filter.member || event.userId === filter.member) &&
        (!filter.from || event.occurredAt >= filter.from) &&
        (!filter.to || event.occurredAt.slice(0, 10) <= filter.to),
    );
    const { events } = await owner.call(ROUTE, { homeId, ...filter });
    expect(events, JSON.stringify(filter)).toEqual(expected);
  }
});

test("the day the clocks go back has all 25 hours of the home's zone", async () => {
  const fixture = await setUpHome({ timezone: "America/New_York" });
  const times = [
    "2025-11-03T05:00:00.000Z",
    "2025-11-03T04:59:59.999Z",
    "2025-11-02T04:00:00.000Z",
    "2025-11-02T03:59:59.999Z",
  ];
  await seedEvents(
    fixture,
    times.map((at) => ({ type: "open", at })),
  );

  const query = { homeId: fixture.homeId, from: "2025-11-02", to: "2025-11-02" };
  const { events } = await fixture.owner.call(ROUTE, query);

  expect(events.map(({ occurredAt }) => occurredAt)).toEqual(times.slice(1, 3));
});

test("the widest date range returns the whole history", async () => {
  const { owner, home, homeId, sensor } = await setUpHome();
  await sensor.open();

  const { events } = await owner.call(ROUTE, { homeId, from: "0000-01-01", to: "9999-12-31" });

  expect(events).toEqual(await home.getEvents());
});

test("a malformed cursor is refused at its field", async () => {
  const { owner, homeId } = await setUpHome();

  for (const cursor of ["abc", "1_2", `_${homeId}`, `${"9".repeat(30)}_${homeId}`, "\0"]) {
    const response = await owner.request(ROUTE, { homeId, cursor });
    expect(response, cursor).toMatchObject({ status: 400, body: { field: "cursor" } });
  }
});

test("filtering by another home's sensor returns nothing", async () => {
  const { server, owner, homeId } = await setUpHome();
  const { sensor } = await createHome(server);
  await sensor.open();

  expect((await owner.call(ROUTE, { homeId, sensor: sensor.id })).events).toEqual([]);
});

test("a removed sensor keeps its name", async () => {
  const { owner, home, sensor } = await setUpHome();
  await sensor.open();

  await owner.call("DELETE /sensors/:sensorId", { sensorId: sensor.id });

  expect(await home.getEvents("open")).toMatchObject([{ sensorName: sensor.name }]);
});

test("a removed member keeps their name", async () => {
  const { owner, home, homeId } = await setUpHome();
  const member = await home.addMember();
  await member.call("POST /homes/:homeId/arm", { homeId });

  await owner.call("DELETE /homes/:homeId/members/:userId", { homeId, userId: member.id });

  expect(await home.getEvents("armed")).toMatchObject([{ userName: "Member" }]);
});

test.each([
  ["en", "Former member"],
  ["ja", "元メンバー"],
])("a deleted account is named in %s", async (language, userName) => {
  const { owner, home, homeId } = await setUpHome();
  const member = await home.addMember();
  await member.call("POST /homes/:homeId/arm", { homeId });

  await member.call("DELETE /me");

  const client = owner.withHeaders({ "accept-language": language });
  expect((await client.call(ROUTE, { homeId, type: "armed" })).events).toMatchObject([
    { userName },
  ]);
});
