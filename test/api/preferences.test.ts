import { expect, test } from "vitest";
import { createHome, setUpHome } from "../harness";
import { setUpArmedHome } from "./alarm-helpers";
import { getNoticeMails, getPushTypes, removeMember, setPreferences } from "./delivery-helpers";

const ROUTE = "GET /homes/:homeId/preferences";

function listEnabledTypes(switches: Record<string, boolean>) {
  return Object.keys(switches)
    .filter((type) => switches[type])
    .sort();
}

test("alarms, inactivity and equipment faults are on by default", async () => {
  const { owner, homeId } = await setUpHome();
  const { push, mail } = await owner.call(ROUTE, { homeId });

  const mailedTypes = [
    "activityResumed",
    "gatewayOffline",
    "impact",
    "inactivity",
    "open",
    "sensorLost",
    "vibration",
  ];
  expect(listEnabledTypes(mail)).toEqual(mailedTypes);
  expect(listEnabledTypes(push)).toEqual(
    [...mailedTypes, "gatewayOnline", "lowBattery", "weatherWarning"].sort(),
  );
});

test("concurrent changes of different switches all persist", async () => {
  const fixture = await setUpHome();
  const { owner, homeId } = fixture;
  const changes = [
    { push: { impact: false } },
    { push: { armed: true } },
    { mail: { open: false } },
    {},
  ];
  await Promise.all(changes.map((change) => setPreferences(fixture, owner, change)));

  expect(await owner.call(ROUTE, { homeId })).toMatchObject({
    push: { impact: false, armed: true, open: true },
    mail: { open: false, impact: true },
  });
});

test("a switch affects one member on one channel", async () => {
  const fixture = await setUpArmedHome({ memberCount: 1, isEmailVerified: true });
  const [member] = fixture.members;
  await setPreferences(fixture, member, { push: { impact: false } });
  await fixture.sensor.strike();

  expect(await getPushTypes(fixture, member)).toEqual([]);
  expect(await getNoticeMails(fixture, member)).toHaveLength(1);
  expect(await getPushTypes(fixture, fixture.owner)).toEqual(["impact"]);
});

test("a switch does not affect the user's other homes", async () => {
  const fixture = await setUpHome();
  const { server, owner } = fixture;
  const { homeId } = await createHome(server, { owner });
  await setPreferences(fixture, owner, { push: { impact: false } });

  expect((await owner.call(ROUTE, { homeId })).push.impact).toBe(true);
});

test("a member who switches arming on is told who armed", async () => {
  const fixture = await setUpHome({ memberCount: 1 });
  const [member] = fixture.members;
  await setPreferences(fixture, member, { push: { armed: true } });
  await fixture.home.arm();
  await fixture.server.waitForJobs();

  expect(fixture.server.push.sent).toMatchObject([
    {
      userIds: [member.id],
      payload: { body: "Security was armed by Owner at 10:00.", urgent: false },
    },
  ]);
});

test("a member who rejoins starts from the defaults", async () => {
  const fixture = await setUpHome({ memberCount: 1 });
  const { owner, homeId } = fixture;
  const [member] = fixture.members;
  await setPreferences(fixture, member, { push: { impact: false } });
  await removeMember(fixture, member);
  const { code } = await owner.call("POST /invites", { homeId, email: member.email });
  await member.call("POST /invites/accept", { code });

  expect((await member.call(ROUTE, { homeId })).push.impact).toBe(true);
});

test("a member is reachable on the channels that have an address and an alarm switched on", async () => {
  const fixture = await setUpHome({ isEmailVerified: true });
  const { home, owner, homeId } = fixture;
  const unregisteredMember = await home.addMember({ hasPushToken: false });
  const mutedMember = await home.addMember({ isEmailVerified: true });
  await setPreferences(fixture, mutedMember, {
    push: { vibration: false, impact: false, open: false },
  });

  const { members } = await owner.call("GET /homes/:homeId/members", { homeId });
  expect(
    Object.fromEntries(members.map(({ userId, reachableBy }) => [userId, reachableBy])),
  ).toEqual({
    [owner.id]: ["push", "mail"],
    [unregisteredMember.id]: [],
    [mutedMember.id]: ["mail"],
  });
});
