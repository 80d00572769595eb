import { expect, test } from "vitest";
import { createHome, START_TIME, setUpHome } from "../harness";
import { seedEvents } from "./seed-events";

test("a sweep deletes every event older than 13 calendar months", async () => {
  const fixture = await setUpHome();
  await seedEvents(fixture, [
    { type: "open", at: "2025-02-02T01:00:00.000Z" },
    { type: "open", at: "2025-02-02T00:59:59.999Z", count: 2_500, intervalMs: 1_000 },
  ]);

  await fixture.server.sweep();

  expect(await fixture.home.getEvents("open")).toMatchObject([
    { occurredAt: "2025-02-02T01:00:00.000Z" },
  ]);
});

test("a sweep deletes the events of a deleted home, and no other home's", async () => {
  const deleted = await setUpHome();
  const { server, owner, homeId } = deleted;
  const kept = await createHome(server);
  await kept.sensor.open();
  await seedEvents(deleted, [{ type: "open", at: START_TIME, count: 2_500 }]);

  await owner.call("DELETE /homes/:homeId", { homeId });
  await server.sweep();

  const rows = await server.database.query("select home_id from events union table deleted_homes");
  expect(rows).toEqual([{ home_id: kept.homeId }]);
});
