import { expect, onTestFinished, test } from "vitest";
import {
  connectSocket,
  createHome,
  createMigratedDatabase,
  setUpHome,
  startTestServer,
  waitUntil,
} from "../harness";

/** A home whose subscription fails until `allowSubscriptions`, as on a read-only database. */
async function setUpFailingSubscription() {
  const database = await createMigratedDatabase();
  onTestFinished(() => database.drop());
  const fixture = await createHome(await startTestServer({ database }));
  await database.query("alter table homes add constraint refusal check (subscriber_pids = '{}')");
  const socket = await connectSocket(fixture.server, fixture.owner);
  const allowSubscriptions = () => database.query("alter table homes drop constraint refusal");
  return { ...fixture, socket, allowSubscriptions };
}

test("a join whose subscription fails is not acknowledged as live", async () => {
  const { socket, homeId } = await setUpFailingSubscription();

  expect(await socket.joinHome(homeId)).toEqual({ ok: false });
});

test("a socket that cannot be subscribed again is disconnected, and not told to refetch", async () => {
  const { socket, homeId } = await setUpFailingSubscription();
  const disconnection = new Promise((resolve) => socket.client.once("disconnect", resolve));

  await socket.joinHome(homeId);

  expect(await disconnection).toBe("transport close");
  expect(socket.getPayloads("cache:invalidate")).toEqual([]);
});

test("a socket gets events again once subscriptions succeed", async () => {
  const { socket, homeId, sensor, allowSubscriptions } = await setUpFailingSubscription();
  const reconnection = new Promise((resolve) => socket.client.once("connect", resolve));
  await socket.joinHome(homeId);
  await reconnection;

  await allowSubscriptions();
  await waitUntil(async () => (await socket.joinHome(homeId)).ok);
  await sensor.open();

  expect(await socket.waitForMessage("event:new")).toMatchObject({ type: "open" });
});

test("a removal whose broadcast is unreadable is still applied", async () => {
  const { server, homeId, members } = await setUpHome({ memberCount: 1 });
  const socket = await connectSocket(server, members[0], homeId);

  await server.database.query(
    "delete from memberships where role = 'member'; notify sillwatch, '?'",
  );

  expect(await socket.waitForMessage("home:removed")).toEqual({ homeId });
});
