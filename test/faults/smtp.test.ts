import { expect, test } from "vitest";
import { waitUntil } from "../harness";
import { startDeployment } from "../harness/process/deployment";
import { LOAD_HOME_COUNT } from "./AlarmLoad";
import { expectNoLostAlarm, startAlarmLoad, UNDELAYED_PUSH_TIMEOUT_MS } from "./alarm-accounting";

test.each(["refuse", "blackHole"] as const)(
  "SMTP fault %s delays no push, and the mail follows after it",
  async (fault) => {
    const deployment = await startDeployment(LOAD_HOME_COUNT);
    const { server, smtpProxy, mailbox, homes } = deployment;

    smtpProxy.startFault(fault);
    const load = await startAlarmLoad(homes);
    await waitUntil(() => smtpProxy.failedConnectionCount > 0);
    await load.waitForProgress();
    await expectNoLostAlarm({ ...deployment, load }, UNDELAYED_PUSH_TIMEOUT_MS);

    smtpProxy.endFault();
    smtpProxy.cutConnections();
    for (const { email } of homes.flatMap(({ owner, members }) => [owner, ...members])) {
      await waitUntil(() =>
        mailbox.getMessagesTo(email).some(({ text }) => /\/alerts\//.test(text)),
      );
    }
    expect(server.isRunning).toBe(true);
  },
);
