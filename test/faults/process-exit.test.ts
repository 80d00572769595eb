import { expect, test } from "vitest";
import { waitUntil } from "../harness";
import { expectNoLostAlarm, startLoadedDeployment } from "./alarm-accounting";

test("kill -9, twice, loses no acknowledged alarm", async () => {
  const deployment = await startLoadedDeployment();
  const { server, load, adapters } = deployment;

  await server.stop("SIGKILL");
  await server.restart();
  await load.waitForProgress();

  // The second kill is certain to interrupt push jobs that the process has locked.
  adapters.pushFault = { action: "hang" };
  await waitUntil(() => adapters.failedCallCount > 0);
  await server.stop("SIGKILL");
  adapters.pushFault = null;
  await server.restart();

  await expectNoLostAlarm(deployment);
});

test("SIGTERM under load fails no request and loses no alarm", async () => {
  const deployment = await startLoadedDeployment();
  const { server, load } = deployment;

  expect(await server.stop("SIGTERM")).toBe(0);
  await server.restart();
  await load.waitForProgress();

  await expectNoLostAlarm(deployment);
  expect(load.statuses).toEqual(new Set([200]));
});
