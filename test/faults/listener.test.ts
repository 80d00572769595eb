import { expect, onTestFinished, test } from "vitest";
import {
  connectSocket,
  createHome,
  createMigratedDatabase,
  setUpHome,
  startTestServer,
} from "../harness";

/** A home whose subscription fails until `allowSubscriptions`, as on a read-only database. */
async function setUpFailingSubscription() {
  const database = await createMigratedDatabase();
  onTestFinished(() => database.drop());
  const fixture = await createHome(await startTestServer({ database }));
  await database.query("alter table homes add constraint refusal check (subscriber_pids = '{}')");
  const socket = await connectSocket(fixture.server, fixture.owner);
  const allowSubscriptions = () => database.query("alter table homes drop constraint refusal");
  return { ...fixture, database, socket, allowSubscriptions };
}

test("a join whose subscription fails is not acknowledged as live", async () => {
  const { socket, homeId } = await setUpFailingSubscription();

  expect(await socket.joinHome(homeId)).toEqual({ ok: false });
});

test("a client refetches only once its subscription has succeeded", async () => {
  const { socket, homeId, sensor, allowSubscriptions } = await setUpFailingSubscription();
  for (let count = 0; count < 20; count += 1) await socket.joinHome(homeId);

  await allowSubscriptions();
  await socket.waitForMessage("cache:invalidate");
  await sensor.open();

  await socket.waitForMessage("event:new");
  expect(socket.getPayloads("cache:invalidate")).toHaveLength(1);
});

test("a removal whose broadcast is unreadable is still applied", async () => {
  const { server, homeId, members } = await setUpHome({ memberCount: 1 });
  const socket = await connectSocket(server, members[0], homeId);

  await server.database.query(
    "delete from memberships where role = 'member'; notify sillwatch, '?'",
  );

  expect(await socket.waitForMessage("home:removed")).toEqual({ homeId });
});
