import { readFile } from "node:fs/promises";
import { GATEWAY_OFFLINE_AFTER_MS } from "@sillwatch/contract";
import { expect, onTestFinished, test } from "vitest";
import { FrozenClock } from "../../dev/stand-ins/clocks";
import { migrateDatabase } from "../../server/infrastructure/postgres/migrate";
import { waitForEmptyQueue } from "../faults/job-helpers";
import { connectSocket, createEmptyDatabase, RawGateway, startTestServer } from "../harness";
import release from "./1.0.0/expected.json";

const { homeId } = release;

/** Starts the current server on the schema and data of release 1.0.0. */
async function startUpgradedServer() {
  const database = await createEmptyDatabase();
  onTestFinished(() => database.drop());
  await migrateDatabase(database.url, "006-invites");
  await database.query(await readFile(new URL("1.0.0/data.sql", import.meta.url), "utf8"));
  // The dump's retry is scheduled in PostgreSQL's time, which may be ahead of this machine's.
  await database.query("update graphile_worker._private_jobs set run_at = now()");
  const clock = new FrozenClock(Date.parse(release.dashboard.serverTime));
  const server = await startTestServer({ database, clock });
  return { server, owner: server.createClient().withToken(release.owner.token) };
}

test("the dashboard and history read as they did in the release", async () => {
  const { owner } = await startUpgradedServer();
  const { home, gateway, sensors, alerts } = release.dashboard;

  const dashboard = await owner.call("GET /homes/:homeId", { homeId });
  const { events } = await owner.call("GET /homes/:homeId/events", { homeId });

  expect(dashboard).toMatchObject({ home, gateway, sensors, alerts });
  expect(events).toMatchObject(release.events);
});

test("a push that the release had queued is sent", async () => {
  const { server } = await startUpgradedServer();

  await waitForEmptyQueue(server);

  expect(server.push.getPayloadsFor(release.owner.id)).toMatchObject([{ type: "impact" }]);
});

test("a new alarm joins the release's incident", async () => {
  const { server } = await startUpgradedServer();
  const socket = await connectSocket(server, release.owner, homeId);
  const gateway = new RawGateway(server.url, release.gateway, server.clock);

  await gateway.postEvents({ type: "open", sensor: release.sensorSerial });

  const { incidentId } = release.dashboard.alerts[0];
  expect(await socket.waitForMessage("event:new")).toMatchObject({ type: "open", incidentId });
});

test("a gateway last seen by the release goes offline on time", async () => {
  const { server, owner } = await startUpgradedServer();

  await server.advanceTime(GATEWAY_OFFLINE_AFTER_MS);

  const { gateway } = await owner.call("GET /homes/:homeId", { homeId });
  expect(gateway.status).toBe("offline");
});
