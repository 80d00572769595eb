import { HOUR_MS } from "@sillwatch/contract";
import { expect, onTestFinished, test } from "vitest";
import { ApiClient } from "../../dev/ApiClient";
import { getDatabaseUrl } from "../../dev/database";
import { startEnvironment } from "../../dev/environment/start-environment";
import type { Snapshot } from "../../dev/workbench/protocol";
import { createDatabaseName, dropDatabase } from "../harness/databases";
import { signInAsSampleOwner } from "./sample-owner";

const EXAMPLE_MESSAGE =
  '{"serial":"GW7K2M9Q1A4B","sensor":"SN4X8P2L0C7D","type":"impact","level":4,"battery":82,"rssi":-61,"ts":"2025-03-02T01:14:09Z"}';

async function startOn(databaseName = createDatabaseName()) {
  const databaseUrl = getDatabaseUrl(databaseName);
  const environment = await startEnvironment({ databaseUrl, webAppUrl: "" });
  let closing: Promise<void> | undefined;
  function close() {
    closing ??= environment.close();
    return closing;
  }
  onTestFinished(close);

  const workbench = new ApiClient(environment.workbenchUrl);
  const getSnapshot = async () => (await workbench.send<Snapshot>("GET", "/api/snapshot")).body;
  const sample = await signInAsSampleOwner(environment);
  return { ...environment, ...sample, databaseName, workbench, getSnapshot, close };
}

test("the first run creates the database and a working sample home", async () => {
  const { getDashboard } = await startOn();
  const { gateway, sensors } = await getDashboard();
  expect(gateway?.status).toBe("online");
  expect(sensors.map(({ status }) => status)).toEqual(["ok", "ok", "ok"]);
});

test("the protocol's example message raises an alarm in the armed sample home", async () => {
  const { serverUrl, armHome, getDashboard, getSnapshot } = await startOn();
  await armHome();
  const { secret } = (await getSnapshot()).gateways[0].credentials;

  await new ApiClient(serverUrl).withToken(secret).send("POST", "/gateway/events", EXAMPLE_MESSAGE);

  expect((await getDashboard()).gateway?.sirenActive).toBe(true);
});

test("skipping an hour raises the watch-over alert and keeps the gateway online", async () => {
  const { workbench, getDashboard, owner, homeId } = await startOn();
  const [{ id: sensorId }] = (await getDashboard()).sensors.filter(({ watchOver }) => watchOver);
  await owner.call("PATCH /sensors/:sensorId", { sensorId, watchOverHours: 1 });

  await workbench.send("POST", "/api/clock/60");

  expect((await getDashboard()).alerts).toMatchObject([{ type: "inactivity" }]);
  const query = { homeId, type: "gatewayOffline" } as const;
  expect((await owner.call("GET /homes/:homeId/events", query)).events).toEqual([]);
});

test("a second run finds the home, the devices and the clock as they were left", async () => {
  const first = await startOn();
  await first.armHome();
  await first.workbench.send("POST", "/api/sensors/SN4X8P2L0C7D/drainBattery");
  await first.workbench.send("POST", "/api/clock/60");
  await first.workbench.send("POST", "/api/gateways/GW7K2M9Q1A4B/cutLink");
  await first.workbench.send("POST", "/api/sensors/SN4X8P2L0C7D/open");
  const { gateways, sensors } = await first.getSnapshot();
  await first.close();

  const second = await startOn(first.databaseName);

  expect(second.homes).toMatchObject([{ id: first.homeId, armState: "armed" }]);
  expect(await second.getSnapshot()).toMatchObject({ gateways, sensors, clockOffsetMs: HOUR_MS });
});

test("a run after the database was dropped starts from the beginning", async () => {
  const first = await startOn();
  await first.workbench.send("POST", "/api/clock/5");
  await first.close();
  await dropDatabase(first.databaseName);

  const second = await startOn(first.databaseName);

  expect((await second.getDashboard()).gateway?.status).toBe("online");
  expect((await second.getSnapshot()).clockOffsetMs).toBe(0);
});

test("a second environment on the same database is refused", async () => {
  const { databaseName } = await startOn();
  await expect(startOn(databaseName)).rejects.toThrow('Another "npm run dev"');
});

test("the workbench refuses a call from another site", async () => {
  const { workbench } = await startOn();
  const otherSite = workbench.withHeaders({ origin: "https://other.example" });
  expect((await otherSite.send("GET", "/api/snapshot")).status).toBe(403);
});
