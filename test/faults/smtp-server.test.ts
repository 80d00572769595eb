import { once } from "node:events";
import { MINUTE_MS } from "@sillwatch/contract";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { SMTP_CONNECTION_COUNT } from "../../server/infrastructure/mail/Mailer";
import { getDeliveries, removeMember } from "../api/delivery-helpers";
import { createHome, signUp, startTestServer, waitUntil } from "../harness";
import { countJobs, measureDurationMs, waitForEmptyQueue } from "./job-helpers";

/** An SMTP server that answers a recipient with the code in `faults`, or never for "hang". */
async function startFaultySmtpServer() {
  const faults = new Map<string, number | "hang">();
  const attemptedAddresses: string[] = [];
  const deliveredAddresses: string[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, callback) {
      attemptedAddresses.push(address);
      const responseCode = faults.get(address);
      if (responseCode === "hang") return;
      callback(responseCode ? Object.assign(new Error("Refused"), { responseCode }) : null);
    },
    onData(stream, { envelope }, callback) {
      stream.resume().on("end", () => {
        deliveredAddresses.push(envelope.rcptTo[0].address);
        callback();
      });
    },
  });
  smtp.on("error", () => {});
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  const smtpUrl = `smtp://127.0.0.1:${smtp.server.address().port}`;
  return { smtpUrl, faults, attemptedAddresses, deliveredAddresses };
}

/** An armed home with two confirmed addresses, and no mail on record. */
async function setUpMailedHome() {
  const smtp = await startFaultySmtpServer();
  const server = await startTestServer({ env: { SMTP_URL: smtp.smtpUrl } });
  const fixture = await createHome(server, { memberCount: 1 });
  await server.database.query("update users set email_verified_at = created_at");
  await fixture.home.arm();
  await server.waitForJobs();
  smtp.attemptedAddresses.length = 0;
  smtp.deliveredAddresses.length = 0;
  return { ...fixture, ...smtp, member: fixture.members[0] };
}

test("a temporary refusal is retried for that member alone", async () => {
  const { server, owner, member, sensor, faults, deliveredAddresses } = await setUpMailedHome();
  faults.set(member.email, 451);
  await sensor.strike();
  await server.waitForJobs();
  faults.clear();
  await waitForEmptyQueue(server);

  expect(deliveredAddresses).toEqual([owner.email, member.email]);
});

test("a permanent rejection is recorded and not retried", async () => {
  const fixture = await setUpMailedHome();
  fixture.faults.set(fixture.member.email, 550);
  await fixture.sensor.strike();

  expect(await getDeliveries(fixture, "impact")).toMatchObject([
    { mail: "failed" },
    { mail: "sent" },
  ]);
  expect(await countJobs(fixture.server)).toBe(0);
});

test("a mail refused for a missing SMTP login is kept until the operator fixes it", async () => {
  const { server, member, sensor, faults, deliveredAddresses } = await setUpMailedHome();
  faults.set(member.email, 530);
  await sensor.strike();
  await server.waitForJobs();
  faults.clear();
  await waitForEmptyQueue(server);

  expect(deliveredAddresses).toContain(member.email);
});

test("a member who is removed before the retry is not mailed", async () => {
  const fixture = await setUpMailedHome();
  const { server, owner, member, sensor, faults, deliveredAddresses } = fixture;
  faults.set(member.email, 451);
  await sensor.strike();
  await server.waitForJobs();
  await removeMember(fixture, member);
  faults.clear();
  await waitForEmptyQueue(server);

  expect(deliveredAddresses).toEqual([owner.email]);
});

test.each([
  [9, 1],
  [10, 0],
])(
  "after an outage of %i minutes, a sign-in code is mailed %i times",
  async (minutes, mailCount) => {
    const { server, owner, faults, deliveredAddresses } = await setUpMailedHome();
    faults.set(owner.email, 451);
    await server.createClient().call("POST /auth/magic", { email: owner.email });
    await server.waitForJobs();
    await server.jumpTime(minutes * MINUTE_MS);
    faults.clear();
    await waitForEmptyQueue(server);

    expect(deliveredAddresses).toHaveLength(mailCount);
  },
);

test("an alarm is pushed while every SMTP connection hangs", async () => {
  const { server, owner, sensor, faults, attemptedAddresses } = await setUpMailedHome();
  for (let index = 0; index <= 2 * SMTP_CONNECTION_COUNT; index += 1) {
    const email = `hanging${index}@example.com`;
    faults.set(email, "hang");
    await signUp(server, { email });
  }
  await waitUntil(() => attemptedAddresses.length === SMTP_CONNECTION_COUNT);
  await sensor.strike();
  await waitUntil(() => server.push.getPayloadsFor(owner.id).length === 1);

  expect(attemptedAddresses).toHaveLength(SMTP_CONNECTION_COUNT);
});

test("the server closes quickly during a hanging mail, and repeats only that mail later", async () => {
  const { server, owner, member, sensor, faults, deliveredAddresses } = await setUpMailedHome();
  faults.set(member.email, "hang");
  await sensor.strike();
  await waitUntil(() => deliveredAddresses.includes(owner.email));
  expect(await measureDurationMs(() => server.stop())).toBeLessThan(4_000);

  faults.clear();
  await server.restart();
  await waitForEmptyQueue(server);
  expect(deliveredAddresses).toEqual([owner.email, member.email]);
});
