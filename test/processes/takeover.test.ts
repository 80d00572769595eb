import { expect, onTestFinished, test } from "vitest";
import { Mailbox } from "../../dev/stand-ins/Mailbox";
import { LOAD_HOME_COUNT } from "../faults/AlarmLoad";
import { expectNoLostAlarm, startAlarmLoad } from "../faults/alarm-accounting";
import { createEmptyDatabase, RawGateway, waitUntil } from "../harness";
import { startDeployment, startServerProcess } from "../harness/process/deployment";

test("two processes that start together on an empty database migrate it once", async () => {
  const database = await createEmptyDatabase();
  const mailbox = await Mailbox.start();
  onTestFinished(() => mailbox.close());
  const env = { DATABASE_URL: database.url, SMTP_URL: mailbox.url };

  const servers = await Promise.all([startServerProcess({ env }), startServerProcess({ env })]);

  expect(servers.map(({ isRunning }) => isRunning)).toEqual([true, true]);
  expect(await database.query("select from sweep_state")).toHaveLength(1);
});

test("the other process sends the pushes of one that is killed and never returns", async () => {
  const deployment = await startDeployment(LOAD_HOME_COUNT);
  const { server, adapters, homes } = deployment;
  await deployment.startSecondServer();
  adapters.pushFault = { action: "hang" };
  const load = await startAlarmLoad(homes);
  await load.finish();
  await waitUntil(() => adapters.failedCallCount > 0);

  await server.stop("SIGKILL");
  adapters.pushFault = null;

  await expectNoLostAlarm({ ...deployment, load });
});

test("gateways that post to both processes at once lose no alarm", async () => {
  const deployment = await startDeployment(LOAD_HOME_COUNT);
  const second = await deployment.startSecondServer();
  const redirectedHomes = deployment.homes.map(({ gateway, sensor }) => ({
    rawGateway: new RawGateway(second.url, gateway.credentials, Date),
    sensor,
  }));

  const load = await startAlarmLoad([...deployment.homes, ...redirectedHomes]);
  await load.waitForProgress(750);

  await expectNoLostAlarm({ ...deployment, load });
  expect(load.statuses).toEqual(new Set([200]));
});
