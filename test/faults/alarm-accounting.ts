import { expect, onTestFinished } from "vitest";
import { waitUntil } from "../harness";
import { type Deployment, startDeployment } from "../harness/process/deployment";
import { AlarmLoad, LOAD_HOME_COUNT } from "./AlarmLoad";

const RECIPIENTS_PER_HOME = 2;
const RECOVERY_TIMEOUT_MS = 20_000;

/** Shorter than the timeouts of SMTP and the weather source, so a push cannot have waited for one. */
export const UNDELAYED_PUSH_TIMEOUT_MS = 4_000;

export type LoadedDeployment = Deployment & { load: AlarmLoad };

export async function startLoadedDeployment(): Promise<LoadedDeployment> {
  const deployment = await startDeployment(LOAD_HOME_COUNT);
  return { ...deployment, load: await startAlarmLoad(deployment.homes) };
}

export async function startAlarmLoad(
  homes: ConstructorParameters<typeof AlarmLoad>[0],
): Promise<AlarmLoad> {
  const load = new AlarmLoad(homes);
  onTestFinished(() => load.abort());
  await load.waitForProgress();
  return load;
}

/** Ends the load, and expects each acknowledged message stored once and pushed to every member. */
export async function expectNoLostAlarm(
  { load, database, adapters }: LoadedDeployment,
  timeoutMs: number = RECOVERY_TIMEOUT_MS,
) {
  const startedAt = performance.now();
  await load.finish();
  const events = await database.query<{ id: string; messageId: string }>(
    `select id, split_part(deduplication_key, '"', 2) as "messageId"
     from events where type = 'impact'`,
  );
  expect(events.map(({ messageId }) => messageId).sort()).toEqual(load.acknowledgedIds.toSorted());

  function countPushedEvents(): number {
    const recipients = new Map(events.map(({ id }) => [id, new Set<string>()]));
    for (const { userIds, payload } of adapters.pushes) {
      for (const userId of userIds) recipients.get(payload.eventId)?.add(userId);
    }
    return [...recipients.values()].filter(({ size }) => size === RECIPIENTS_PER_HOME).length;
  }

  try {
    await waitUntil(() => countPushedEvents() === events.length, "every push", timeoutMs);
  } finally {
    const alarmPushes = adapters.pushes.filter(({ payload }) => payload.type === "impact");
    const sendCount = alarmPushes.flatMap(({ userIds }) => userIds).length / RECIPIENTS_PER_HOME;
    const counts = [
      `acknowledged ${load.acknowledgedIds.length}`,
      `stored ${events.length}`,
      `pushed ${countPushedEvents()} (${sendCount} with repeats)`,
      `last push after ${Math.round(performance.now() - startedAt)} ms`,
    ];
    process.stdout.write(`${expect.getState().currentTestName}: ${counts.join(", ")}\n`);
  }
}
