import { HOUR_MS, MINUTE_MS } from "@sillwatch/contract";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { createPool } from "../../server/infrastructure/postgres/pool";
import { readRecipients } from "../../server/infrastructure/postgres/queries/recipients";
import { createHome, setUpHome, signUp, startTestServer } from "../harness";
import { getOwnerPushes, setUpArmedHome } from "./alarm-helpers";
import {
  getDeliveries,
  getNoticeMails,
  getPushTypes,
  removeMember,
  setPreferences,
} from "./delivery-helpers";

const WATCH_OVER_SENSOR = { name: "Bedroom door", watchOver: true, watchOverHours: 1 };

test("an alarm's push names the sensor, the home and the time in the home's zone", async () => {
  const fixture = await setUpArmedHome({ timezone: "America/New_York" });
  await fixture.sensor.strike();

  const [event] = await fixture.home.getEvents("impact");
  expect(await getOwnerPushes(fixture)).toEqual([
    {
      eventId: event.id,
      homeId: fixture.homeId,
      type: "impact",
      title: "Impact alarm · Apartment",
      body: "Kitchen window detected an impact at 20:00.",
      urgent: true,
      collapseKey: event.incidentId,
    },
  ]);
});

test("each member is pushed in their own language", async () => {
  const { server, home, owner, sensor } = await setUpArmedHome();
  const member = await home.addMember({ language: "ja" });
  await sensor.strike();
  await server.waitForJobs();

  expect(server.push.getPayloadsFor(owner.id)[0].body).toContain("detected an impact");
  expect(server.push.getPayloadsFor(member.id)[0].body).toContain("衝撃を検知");
});

test("a removed member gets no push and no mail", async () => {
  const fixture = await setUpArmedHome({ memberCount: 1, isEmailVerified: true });
  const [member] = fixture.members;
  await removeMember(fixture, member);
  await fixture.sensor.strike();

  expect(await getPushTypes(fixture, member)).toEqual([]);
  expect(await getNoticeMails(fixture, member)).toEqual([]);
});

test("the adapter host returns each user's own tokens until they are forgotten", async () => {
  const adapters = vi.fn(() => ({}));
  const server = await startTestServer({ adapters });
  const [host] = adapters.mock.calls[0];
  const users = [await signUp(server), await signUp(server), await signUp(server)];
  const [{ token }] = await host.pushTokensOf([users[1].id]);
  await host.forgetPushToken(token);

  expect(await Promise.all(users.map(({ id }) => host.pushTokensOf([id])))).toMatchObject([
    [{ userId: users[0].id, platform: "android" }],
    [],
    [{ userId: users[2].id }],
  ]);
});

describe("resumed activity", () => {
  test("is told once on each channel that carried the alert", async () => {
    const fixture = await setUpHome({ sensor: WATCH_OVER_SENSOR, isEmailVerified: true });
    await fixture.server.jumpTime(HOUR_MS + MINUTE_MS);
    await fixture.server.waitForJobs();
    await fixture.sensor.open();
    await fixture.sensor.close();

    expect(await getPushTypes(fixture, fixture.owner)).toEqual(["inactivity", "activityResumed"]);
    expect(await getNoticeMails(fixture, fixture.owner)).toMatchObject([
      { subject: "No activity for 1 hour · Apartment" },
      { subject: "Activity resumed · Apartment" },
    ]);
  });

  test("is not told to members who were not alerted", async () => {
    const fixture = await setUpHome({ sensor: WATCH_OVER_SENSOR });
    await setPreferences(fixture, fixture.owner, { push: { inactivity: false } });
    await fixture.server.jumpTime(HOUR_MS + MINUTE_MS);
    await fixture.server.waitForJobs();
    await setPreferences(fixture, fixture.owner, { push: { inactivity: true } });
    const newMember = await fixture.home.addMember();
    await fixture.sensor.open();

    expect(await getPushTypes(fixture, fixture.owner)).toEqual([]);
    expect(await getPushTypes(fixture, newMember)).toEqual([]);
  });
});

describe("the record of who was notified", () => {
  test("has each member's result on each channel", async () => {
    const fixture = await setUpArmedHome({ isEmailVerified: true });
    const member = await fixture.home.addMember({ hasPushToken: false });
    const mutedMember = await fixture.home.addMember({ displayName: "Member 2" });
    await setPreferences(fixture, mutedMember, {
      push: { impact: false },
      mail: { impact: false },
    });
    await fixture.sensor.strike();

    expect(await getDeliveries(fixture, "impact")).toEqual([
      { userId: member.id, userName: "Member", push: "unregistered", mail: "unregistered" },
      { userId: mutedMember.id, userName: "Member 2", push: "disabled", mail: "disabled" },
      { userId: fixture.owner.id, userName: "Owner", push: "sent", mail: "sent" },
    ]);
    expect(await getPushTypes(fixture, member)).toEqual(["impact"]);
  });

  test("keeps an incident as sent when its next alarm is switched off", async () => {
    const fixture = await setUpArmedHome({ isEmailVerified: true });
    await setPreferences(fixture, fixture.owner, { push: { open: false }, mail: { open: false } });
    await fixture.sensor.strike();
    await fixture.sensor.open();

    expect(await getDeliveries(fixture, "open")).toMatchObject([{ push: "sent", mail: "sent" }]);
  });

  test("says that push is unavailable on a server without a sender", async () => {
    const server = await startTestServer({ adapters: () => ({}) });
    const fixture = await createHome(server, { isEmailVerified: true });
    await fixture.home.arm();
    await fixture.sensor.strike();

    expect(await getDeliveries(fixture, "impact")).toMatchObject([
      { push: "unavailable", mail: "sent" },
    ]);
  });

  test.each([
    ["with its home", ({ owner, homeId }) => owner.call("DELETE /homes/:homeId", { homeId })],
    ["after 13 months", ({ server }) => server.clock.advance(400 * 24 * HOUR_MS)],
  ])("is deleted %s", async (_title, endRetention) => {
    const fixture = await setUpArmedHome();
    await fixture.sensor.strike();
    expect(await getDeliveries(fixture, "impact")).toHaveLength(1);
    const [alarm] = await fixture.home.getEvents("impact");
    await endRetention(fixture);
    await fixture.server.sweep();

    const query = "select from deliveries where alert_id = $1";
    expect(await fixture.server.database.query(query, [alarm.id])).toEqual([]);
  });
});

test("a recipients query that was planned on small tables stays a lookup once they grow", async () => {
  const { server, homeId } = await setUpHome({ memberCount: 2 });
  const pool = createPool(server.database.url, {
    max: 1,
    options: "-c plan_cache_mode=force_generic_plan",
  });
  onTestFinished(() => pool.end());
  await readRecipients(pool, [homeId]);
  await pool.query(`insert into users (id, email, display_name, language, created_at)
    select gen_random_uuid(), 'bulk' || number || '@example.com', 'User', 'en', 0
    from generate_series(1, 5000) as number`);

  const { rows } = await pool.query(`explain execute "readRecipients"('{${homeId}}')`);
  expect(JSON.stringify(rows)).not.toContain("Seq Scan");
});
