import { expect, test } from "vitest";
import { waitUntil } from "../harness";
import { expectNoLostAlarm, startLoadedDeployment } from "./alarm-accounting";

test("database connections cut five times lose no alarm", async () => {
  const deployment = await startLoadedDeployment();
  const { server, load, databaseProxy } = deployment;

  for (let cutCount = 0; cutCount < 5; cutCount += 1) {
    databaseProxy.cutConnections();
    await load.waitForProgress(180);
  }

  await expectNoLostAlarm(deployment);
  expect([200, 503]).toEqual(expect.arrayContaining([...load.statuses]));
  expect(server.isRunning).toBe(true);
});

test.each(["refuse", "blackHole"] as const)(
  "database fault %s answers 503 and loses no alarm",
  async (fault) => {
    const deployment = await startLoadedDeployment();
    const { server, load, databaseProxy, homes } = deployment;
    const { owner } = homes[0];

    databaseProxy.startFault(fault);
    const appResponse = await owner.request("GET /homes");
    await waitUntil(() => load.statuses.has(503) && databaseProxy.failedConnectionCount >= 3);
    await waitUntil(async () => (await owner.send("GET", "/readyz")).status === 503);
    const healthResponse = await owner.send("GET", "/healthz");
    databaseProxy.endFault();

    await expectNoLostAlarm(deployment);
    await server.waitUntilReady();
    expect(appResponse).toMatchObject({ status: 503, body: { code: "databaseUnavailable" } });
    expect(appResponse.headers.get("retry-after")).toBe("1");
    expect(healthResponse.status).toBe(200);
    expect(load.statuses).toEqual(new Set([200, 503]));
  },
);

test("a long database outage logs each failure once and loses no alarm", async () => {
  const deployment = await startLoadedDeployment();
  const { server, databaseProxy } = deployment;

  databaseProxy.startFault("refuse");
  await waitUntil(() => databaseProxy.failedConnectionCount >= 200);
  databaseProxy.endFault();
  await expectNoLostAlarm(deployment);

  const lines = server.output.trim().split("\n");
  const warnings = lines.map((line) => JSON.parse(line)).filter(({ level }) => level >= 40);
  const messages = warnings.map(({ msg }) => msg);
  expect(messages).toContain("Database connection lost");
  expect(messages).toEqual([...new Set(messages)]);
  expect(lines.length).toBeLessThan(30);
});
