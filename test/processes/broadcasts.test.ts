import { LIMITS } from "@sillwatch/contract";
import { expect, test } from "vitest";
import {
  connectSocket,
  createHome,
  signUp,
  TEST_PASSWORD,
  type TestUser,
  waitUntil,
} from "../harness";
import { redirectClient, useTwoProcesses } from "./two-processes";

const cluster = useTwoProcesses();

function connectToSecondProcess(user: TestUser, homeId: string) {
  const { first, second } = cluster;
  return connectSocket({ url: second.url, addCleanup: first.addCleanup.bind(first) }, user, homeId);
}

function getPushes(homeId: string, type: string) {
  return cluster.adapters.pushes.filter(
    ({ payload }) => payload.homeId === homeId && payload.type === type,
  );
}

test("a detection on one process reaches a socket on the other, and is pushed once", async () => {
  const { home, homeId, owner, sensor } = await createHome(cluster.first);
  const socket = await connectToSecondProcess(owner, homeId);

  await home.arm();
  await sensor.strike();

  await socket.waitForMessage("event:new", ({ type, alarm }) => type === "impact" && alarm);
  await cluster.first.waitForJobs();
  expect(getPushes(homeId, "impact")).toHaveLength(1);
});

test("a socket keeps its events when the home's last socket on the other process leaves", async () => {
  const { homeId, owner, sensor } = await createHome(cluster.first);
  const socket = await connectToSecondProcess(owner, homeId);
  (await connectSocket(cluster.first, owner, homeId)).client.close();
  const query = "select from homes where id = $1 and cardinality(subscriber_pids) = 1";
  await waitUntil(async () => (await cluster.first.database.query(query, [homeId])).length);

  await sensor.open();

  expect(await socket.waitForMessage("event:new")).toMatchObject({ type: "open" });
});

test("a socket that joins on one process gets the rest of a burst on the other", async () => {
  const { homeId, owner, sensor } = await createHome(cluster.first);
  await sensor.open();
  const socket = await connectToSecondProcess(owner, homeId);

  await sensor.close();

  expect(await socket.waitForMessage("event:new")).toMatchObject({ type: "close" });
});

test("arming on one process wakes a poll held by the other", async () => {
  const { homeId, owner, rawGateway } = await createHome(cluster.first);
  const heldPoll = rawGateway.pollCommands(LIMITS.commandWaitSeconds);
  expect(await rawGateway.getCommands()).toEqual([]);

  await redirectClient(owner, cluster.second).call("POST /homes/:homeId/arm", { homeId });

  expect((await heldPoll).body.commands).toMatchObject([{ cmd: "arm" }]);
});

test("a member removed on one process gets no event or push from the other", async () => {
  const { home, homeId, owner, sensor } = await createHome(cluster.first);
  const member = await home.addMember();
  await home.arm();
  const memberSocket = await connectToSecondProcess(member, homeId);
  const ownerSocket = await connectToSecondProcess(owner, homeId);

  await owner.call("DELETE /homes/:homeId/members/:userId", { homeId, userId: member.id });
  await sensor.strike();

  await ownerSocket.waitForMessage("event:new", ({ type }) => type === "impact");
  await cluster.first.waitForJobs();
  expect(await memberSocket.joinHome(homeId)).toEqual({ ok: false });
  expect(memberSocket.getPayloads("home:removed")).toEqual([{ homeId }]);
  expect(memberSocket.getPayloads("event:new")).toEqual([]);
  expect(getPushes(homeId, "impact").flatMap(({ userIds }) => userIds)).toEqual([owner.id]);
});

test("signing out on one process ends the token and its socket on the other", async () => {
  const { homeId, owner } = await createHome(cluster.first);
  const socket = await connectToSecondProcess(owner, homeId);

  await owner.call("POST /auth/logout");

  expect((await redirectClient(owner, cluster.second).request("GET /me")).status).toBe(401);
  await waitUntil(() => socket.client.disconnected);
});

test("two sweeping processes report a silent gateway once", async () => {
  const { home, homeId } = await createHome(cluster.first);
  const { database } = cluster.first;

  // These processes run on the real clock, so the last heartbeat is moved back instead.
  await database.query("update sweep_state set downtimes = '[]'");
  await database.query(
    "update gateways set last_seen_at = last_seen_at - 360000 where home_id = $1",
    [homeId],
  );
  const bothSweptAt = Date.now() + 1_500;
  await waitUntil(async () => {
    const rows = await database.query("select from sweep_state where last_sweep_at > $1", [
      bothSweptAt,
    ]);
    return rows.length > 0;
  });

  await waitUntil(() => getPushes(homeId, "gatewayOffline").length > 0);
  await cluster.first.waitForJobs();
  expect(await home.getEvents("gatewayOffline")).toHaveLength(1);
  expect(getPushes(homeId, "gatewayOffline")).toHaveLength(1);
});

test("a warning that both processes refresh is pushed and announced once", async () => {
  const { home, homeId, rawGateway } = await createHome(cluster.first);
  const { weather } = cluster.adapters;
  weather.issueWarning();

  for (const temperatureC of [30, 31]) {
    weather.forecast.current.temperatureC = temperatureC;
    for (const server of cluster.processes) server.sendSignal("SIGUSR2");
    await waitUntil(
      async () => (await home.getDashboard()).weather?.current.temperatureC === temperatureC,
    );
  }

  await cluster.first.waitForJobs();
  expect(await rawGateway.getCommands()).toMatchObject([{ cmd: "announce" }]);
  expect(await home.getEvents("weatherWarning")).toHaveLength(1);
  expect(getPushes(homeId, "weatherWarning")).toHaveLength(1);
  weather.endWarnings();
});

test("wrong passwords are counted across processes", async () => {
  const user = await signUp(cluster.first);
  const clients = [user, redirectClient(user, cluster.second)];
  const { email } = user;

  for (let index = 0; index < LIMITS.failedAttempts; index += 1) {
    await clients[index % 2].request("POST /auth/login", { email, password: "wrong-password" });
  }

  for (const client of clients) {
    const response = await client.request("POST /auth/login", { email, password: TEST_PASSWORD });
    expect(response).toMatchObject({ status: 429, body: { code: "tooManyAttempts" } });
  }
});
