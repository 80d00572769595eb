import { HOUR_MS } from "@sillwatch/contract";
import { expect, test } from "vitest";
import { type HomeFixture, setUpHome, type TestUser } from "../harness";
import { getNoticeMails, setPreferences } from "./delivery-helpers";

const CREATE_ROUTE = "POST /homes/:homeId/test-alerts";
const READ_ROUTE = "GET /homes/:homeId/test-alerts/:testAlertId";

async function runTestAlert({ server, homeId }: HomeFixture, user: TestUser) {
  const { id } = await user.call(CREATE_ROUTE, { homeId });
  await server.waitForJobs();
  return user.call(READ_ROUTE, { homeId, testAlertId: id });
}

test("a test alert reaches only the caller, on both channels, and stays out of History", async () => {
  const fixture = await setUpHome({ memberCount: 1, isEmailVerified: true });
  const [member] = fixture.members;
  const result = await runTestAlert(fixture, member);

  expect(result).toMatchObject({ push: "sent", mail: "sent" });
  expect(fixture.server.push.sent).toMatchObject([
    { userIds: [member.id], payload: { eventId: result.id, type: "test", urgent: true } },
  ]);
  expect(await getNoticeMails(fixture, member)).toMatchObject([
    { subject: "Test alert · Apartment" },
  ]);
  expect(await getNoticeMails(fixture, fixture.owner)).toEqual([]);
  expect(await fixture.home.getEvents()).toEqual([]);
});

test("it reports a missing push token and an unconfirmed address", async () => {
  const fixture = await setUpHome();
  const member = await fixture.home.addMember({ hasPushToken: false });

  expect(await runTestAlert(fixture, member)).toMatchObject({
    push: "unregistered",
    mail: "unregistered",
  });
});

test("it reports a channel as disabled only when no alarm or inactivity would use it", async () => {
  const fixture = await setUpHome({ isEmailVerified: true });
  const alarmsOff = { vibration: false, impact: false, open: false };
  await setPreferences(fixture, fixture.owner, {
    push: { ...alarmsOff, inactivity: false },
    mail: alarmsOff,
  });

  expect(await runTestAlert(fixture, fixture.owner)).toMatchObject({
    push: "disabled",
    mail: "sent",
  });
});

test("a failed test alert is reported and not retried", async () => {
  const fixture = await setUpHome({ isEmailVerified: true });
  fixture.server.push.fault = "throw";
  await fixture.server.mailbox.close();

  expect(await runTestAlert(fixture, fixture.owner)).toMatchObject({
    push: "failed",
    mail: "failed",
  });
  expect(await fixture.server.database.query("select from graphile_worker.jobs")).toEqual([]);
});

test("another member's test alert, or a malformed id, is not found", async () => {
  const fixture = await setUpHome({ memberCount: 1 });
  const { owner, homeId, members } = fixture;
  const { id } = await runTestAlert(fixture, members[0]);

  for (const testAlertId of [id, "not-an-id"]) {
    expect((await owner.request(READ_ROUTE, { homeId, testAlertId })).status).toBe(404);
  }
});

test("a user can send ten test alerts an hour", async () => {
  const { server, owner, homeId } = await setUpHome();
  const responses = await Promise.all(
    Array.from({ length: 11 }, () => owner.request(CREATE_ROUTE, { homeId })),
  );
  expect(responses.filter(({ status }) => status !== 200)).toMatchObject([
    { status: 429, body: { code: "tooManyTestAlerts" } },
  ]);

  server.clock.advance(HOUR_MS);
  expect((await owner.request(CREATE_ROUTE, { homeId })).status).toBe(200);
});
