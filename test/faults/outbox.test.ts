import { MINUTE_MS } from "@sillwatch/contract";
import { expect, test } from "vitest";
import { setUpArmedHome } from "../api/alarm-helpers";
import { getNoticeMails, getPushTypes } from "../api/delivery-helpers";
import { runWithLock } from "../harness/home-lock";
import { createImpact, createIsolatedWriter } from "./isolated-writer";

/** Commits an alarm as a process would that dies before it pushes. */
async function setUpAbandonedAlarm() {
  const fixture = await setUpArmedHome({ isEmailVerified: true });
  await fixture.server.sweep();
  await createIsolatedWriter(fixture.server).commitBatch(createImpact(fixture));
  return fixture;
}

/** The outbox follows PostgreSQL's time, so its rows are aged instead of the clock. */
async function recoverOutbox({ server }) {
  await server.database.query("update notice_outbox set created_at = now() - interval '1 minute'");
  await server.sweep();
  await server.waitForJobs();
}

test("an abandoned alarm gets the same push as a relayed one", async () => {
  const fixture = await setUpAbandonedAlarm();
  const [abandoned] = await fixture.home.getEvents("impact");

  await recoverOutbox(fixture);
  await fixture.sensor.strike();
  await fixture.server.waitForJobs();

  const [recoveredPush, relayedPush] = fixture.server.push.getPayloadsFor(fixture.owner.id);
  expect(recoveredPush).toEqual({ ...relayedPush, eventId: abandoned.id });
});

test("an abandoned alarm is mailed", async () => {
  const fixture = await setUpAbandonedAlarm();

  await recoverOutbox(fixture);

  expect(await getNoticeMails(fixture, fixture.owner)).toMatchObject([
    { subject: "Impact alarm · Apartment" },
  ]);
});

test("an abandoned alarm of a deleted home is dropped", async () => {
  const fixture = await setUpAbandonedAlarm();
  await fixture.owner.call("DELETE /homes/:homeId", { homeId: fixture.homeId });

  await recoverOutbox(fixture);

  expect(await getPushTypes(fixture, fixture.owner)).toEqual([]);
});

test("an entry delay that ended only in a refused decision is not pushed", async () => {
  const fixture = await setUpArmedHome({ sensor: { entryDoor: true } });
  const { server, sensor } = fixture;
  await server.advanceTime(3 * MINUTE_MS);
  await sensor.open();
  const clock = { now: () => server.clock.now() + 3 * MINUTE_MS };
  const writer = createIsolatedWriter({ database: server.database, clock });

  await runWithLock(fixture, () => writer.commitBatch(createImpact(fixture)));
  await recoverOutbox(fixture);

  expect(await getPushTypes(fixture, fixture.owner)).toEqual([]);
});
