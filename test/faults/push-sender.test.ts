import { setTimeout as sleep } from "node:timers/promises";
import { DAY_MS } from "@sillwatch/contract";
import { expect, test } from "vitest";
import {
  PUSH_TIMEOUT_MS,
  PUSH_WORKER_COUNT,
} from "../../server/services/notifications/PushDispatcher";
import { getDeliveries, removeMember } from "../api/delivery-helpers";
import { createHome, startTestServer, waitUntil } from "../harness";
import { countJobs, measureDurationMs, waitForEmptyQueue } from "./job-helpers";

const METRICS_TOKEN = "metrics-token-for-tests";

const FAULTS = {
  throws: () => {
    throw new Error("The push network refused the request");
  },
  "rejects with undefined": () => Promise.reject(undefined),
  hangs: () => new Promise(() => {}),
};

/** An armed home whose push sender first runs the fault that `faults` holds for the recipient. */
async function setUpFaultySender() {
  const faults = new Map<string, () => unknown>();
  const attemptedUserIds: string[] = [];
  const sentUserIds: string[] = [];
  const send = async ([userId]: string[]) => {
    attemptedUserIds.push(userId);
    await faults.get(userId)?.();
    sentUserIds.push(userId);
  };
  const server = await startTestServer({
    adapters: () => ({ push: { send } }),
    env: { METRICS_TOKEN },
  });
  const fixture = await createHome(server, { memberCount: 1 });
  await fixture.home.arm();
  return { ...fixture, member: fixture.members[0], faults, attemptedUserIds, sentUserIds };
}

test.each(Object.entries(FAULTS))(
  "a send that %s is retried alone within seconds of recovery",
  async (_name, fault) => {
    const fixture = await setUpFaultySender();
    const { server, owner, member, sensor, faults, attemptedUserIds, sentUserIds } = fixture;
    faults.set(member.id, fault);
    await sensor.strike();
    await waitUntil(() => sentUserIds.includes(owner.id));
    faults.clear();

    expect(await measureDurationMs(() => waitForEmptyQueue(server))).toBeLessThan(8_000);
    expect(sentUserIds).toEqual([owner.id, member.id]);
    expect(attemptedUserIds).toHaveLength(3);
    expect(await getDeliveries(fixture, "impact")).toMatchObject([
      { push: "sent" },
      { push: "sent" },
    ]);
  },
);

test("more hanging jobs than workers do not delay another home's alarm", async () => {
  const { server, member, sensor, rawGateway, faults, sentUserIds } = await setUpFaultySender();
  const otherHome = await createHome(server);
  await otherHome.home.arm();
  faults.set(member.id, FAULTS.hangs);
  for (let index = 0; index < 5 * PUSH_WORKER_COUNT; index += 1) {
    await rawGateway.postEvents({ id: `impact-${index}`, type: "impact", sensor: sensor.serial });
  }
  await otherHome.sensor.strike();

  const durationMs = await measureDurationMs(() =>
    waitUntil(() => sentUserIds.includes(otherHome.owner.id)),
  );
  expect(durationMs).toBeLessThan(PUSH_TIMEOUT_MS / 2);
});

test.each([
  ["within", PUSH_TIMEOUT_MS / 2],
  ["just after", PUSH_TIMEOUT_MS + 200],
])("a slow send that succeeds %s its timeout is not repeated", async (_name, latencyMs) => {
  const fixture = await setUpFaultySender();
  fixture.faults.set(fixture.member.id, () => sleep(latencyMs));
  await fixture.sensor.strike();
  await waitForEmptyQueue(fixture.server);

  expect(fixture.attemptedUserIds).toHaveLength(2);
  expect(await getDeliveries(fixture, "impact")).toMatchObject([
    { push: "sent" },
    { push: "sent" },
  ]);
});

test("a member who is removed before the retry is not pushed", async () => {
  const fixture = await setUpFaultySender();
  const { server, owner, member, sensor, faults, sentUserIds } = fixture;
  faults.set(member.id, FAULTS.throws);
  await sensor.strike();
  await server.waitForJobs();
  await removeMember(fixture, member);
  faults.clear();
  await waitForEmptyQueue(server);

  expect(sentUserIds).toEqual([owner.id]);
});

test("an alarm's push is given up after seven days, and recorded as failed", async () => {
  const fixture = await setUpFaultySender();
  fixture.faults.set(fixture.member.id, FAULTS.throws);
  await fixture.sensor.strike();
  await fixture.server.waitForJobs();
  expect(await countJobs(fixture.server)).toBeGreaterThan(0);
  await fixture.server.jumpTime(7 * DAY_MS);
  await waitUntil(async () => {
    const query = "select from graphile_worker._private_jobs where payload::text like '%impact%'";
    return (await fixture.server.database.query(query)).length === 0;
  });

  expect(await getDeliveries(fixture, "impact")).toMatchObject([
    { push: "failed" },
    { push: "sent" },
  ]);
});

test("the server closes quickly during a hanging send, and repeats only that send later", async () => {
  const { server, owner, member, sensor, faults, sentUserIds } = await setUpFaultySender();
  faults.set(member.id, FAULTS.hangs);
  await sensor.strike();
  await waitUntil(() => sentUserIds.includes(owner.id));
  expect(await measureDurationMs(() => server.stop())).toBeLessThan(PUSH_TIMEOUT_MS - 500);

  faults.clear();
  await server.restart();
  await waitForEmptyQueue(server);
  expect(sentUserIds).toEqual([owner.id, member.id]);
});

test("the metrics count outcomes, and age an unsent notice across its retries", async () => {
  const { server, member, sensor, faults, attemptedUserIds } = await setUpFaultySender();
  faults.set(member.id, FAULTS.throws);
  await sensor.strike();
  await waitUntil(() => attemptedUserIds.length >= 3);
  await server.waitForJobs();

  const response = await fetch(`${server.url}/metrics`, {
    headers: { authorization: `Bearer ${METRICS_TOKEN}` },
  });
  const text = await response.text();
  expect(text).toContain("sillwatch_alarm_to_push_seconds_count 1\n");
  expect(text).toContain('sillwatch_sends_total{channel="push",outcome="sent"} 1\n');
  expect(text).toMatch(/sillwatch_sends_total\{channel="push",outcome="failed"\} [2-9]/);
  expect(text).toMatch(/sillwatch_oldest_unsent_notice_seconds\{channel="push"\} [1-9]\d?\./);
});
