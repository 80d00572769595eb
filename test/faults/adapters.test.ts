import { expect, test } from "vitest";
import { waitUntil } from "../harness";
import type { AdapterBehavior } from "../harness/process/AdapterBackend";
import { startDeployment } from "../harness/process/deployment";
import {
  expectNoLostAlarm,
  startLoadedDeployment,
  UNDELAYED_PUSH_TIMEOUT_MS,
} from "./alarm-accounting";

const FAULTS: [string, AdapterBehavior][] = [
  ["throws", { action: "throwError", value: { message: "The provider is down" } }],
  ["hangs", { action: "hang" }],
];

test.each<[string, AdapterBehavior]>([
  ...FAULTS,
  ["rejects with null", { action: "throwValue", value: null }],
])("a push sender that %s loses no alarm", async (_, fault) => {
  const deployment = await startLoadedDeployment();
  const { server, load, adapters } = deployment;

  adapters.pushFault = fault;
  await load.waitForProgress(500);
  await waitUntil(() => adapters.failedCallCount > 0);
  adapters.pushFault = null;

  await expectNoLostAlarm(deployment);
  expect(load.statuses).toEqual(new Set([200]));
  expect(server.isRunning).toBe(true);
});

test.each<[string, AdapterBehavior]>([
  ...FAULTS,
  ["returns nonsense", { action: "return", value: { current: 7, warnings: [null, { id: {} }] } }],
])("a weather source that %s delays no push and keeps the last forecast", async (_, fault) => {
  const deployment = await startLoadedDeployment();
  const { server, load, adapters, homes } = deployment;
  const { weather } = await homes[0].home.getDashboard();

  adapters.weatherFault = fault;
  server.sendSignal("SIGUSR2");
  await waitUntil(() => adapters.failedCallCount > 0);
  await load.waitForProgress();

  await expectNoLostAlarm(deployment, UNDELAYED_PUSH_TIMEOUT_MS);
  expect(weather).toMatchObject(adapters.weather.forecast);
  expect((await homes[0].home.getDashboard()).weather).toEqual(weather);
});

test("a rejection that an adapter leaves unhandled is logged and ends no process", async () => {
  const { server, adapters, homes } = await startDeployment(1);

  adapters.pushFault = { action: "leakRejection" };
  await homes[0].sensor.strike();
  await waitUntil(() => server.output.includes("Unhandled rejection"));

  expect(await homes[0].sensor.strike()).toBe("delivered");
});
