import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@sillwatch/contract";
import { describe, expect, it } from "vitest";
import { createHome, setUpHome, waitUntil } from "../harness";
import { getGateway, getOwnerPushes, setUpArmedHome } from "./alarm-helpers";

async function disconnectGateway({ server, gateway }) {
  gateway.isLinkUp = false;
  await server.advanceTime(5 * MINUTE_MS);
}

async function countOwnerMails({ server, owner }, subjectPattern) {
  await server.waitForJobs();
  const mails = server.mailbox.getMessagesTo(owner.email);
  return mails.filter(({ subject }) => subjectPattern.test(subject)).length;
}

describe("a gateway without heartbeats", () => {
  // The sweep's index groups the times of heartbeats into periods of three minutes.
  it.each([0, 61_000, 179_999])(
    "goes offline exactly five minutes after one at %i ms",
    async (offsetMs) => {
      const fixture = await setUpHome();
      fixture.server.clock.advance(offsetMs);
      await fixture.rawGateway.postEvents({ type: "heartbeat" });
      await fixture.server.sweep();
      fixture.gateway.isLinkUp = false;

      await fixture.server.advanceTime(5 * MINUTE_MS - SECOND_MS);
      expect(await getGateway(fixture)).toMatchObject({ status: "online" });
      await fixture.server.advanceTime(SECOND_MS);
      expect(await getGateway(fixture)).toMatchObject({ status: "offline" });
    },
  );

  it("pushes once when it goes offline and once when it returns", async () => {
    const fixture = await setUpHome();
    await disconnectGateway(fixture);
    await fixture.server.advanceTime(2 * MINUTE_MS);

    await fixture.rawGateway.postEvents({ type: "heartbeat" });

    expect(await getOwnerPushes(fixture)).toMatchObject([
      { type: "gatewayOffline" },
      { type: "gatewayOnline" },
    ]);
  });

  it.each(["arm", "disarm"])("refuses %s with 409", async (action) => {
    const fixture = await setUpHome();
    await disconnectGateway(fixture);

    const response = await fixture.owner.send("POST", `/homes/${fixture.homeId}/${action}`);

    expect(response).toMatchObject({ status: 409, body: { message: "Gateway offline" } });
  });

  it("still alarms, and stays offline", async () => {
    const fixture = await setUpArmedHome();
    await disconnectGateway(fixture);

    await fixture.rawGateway.postEvents({ type: "impact", sensor: fixture.sensor.serial });

    expect(await getGateway(fixture)).toMatchObject({ status: "offline", sirenActive: true });
  });

  it("still takes a silence", async () => {
    const fixture = await setUpArmedHome();
    await disconnectGateway(fixture);
    await fixture.rawGateway.postEvents({ type: "impact", sensor: fixture.sensor.serial });
    const { sirenAlertId: alertId } = await getGateway(fixture);

    await fixture.owner.call("POST /alerts/:alertId/silence", { alertId });

    expect(await fixture.rawGateway.getCommands()).toMatchObject([{ cmd: "silence" }]);
  });
});

describe("a flapping gateway", () => {
  async function setUpSecondOutage() {
    const fixture = await setUpHome({ isEmailVerified: true });
    await disconnectGateway(fixture);
    await fixture.rawGateway.postEvents({ type: "heartbeat" });
    await disconnectGateway(fixture);
    return fixture;
  }

  it("mails once for two short outages in an hour", async () => {
    const fixture = await setUpSecondOutage();
    fixture.gateway.isLinkUp = true;

    await fixture.server.jumpTime(HOUR_MS);

    expect(await countOwnerMails(fixture, /offline/i)).toBe(1);
  });

  it("mails the second outage once it has outlasted the hour", async () => {
    const fixture = await setUpSecondOutage();
    expect(await countOwnerMails(fixture, /offline/i)).toBe(1);

    await fixture.server.jumpTime(HOUR_MS);

    expect(await countOwnerMails(fixture, /offline/i)).toBe(2);
  });
});

describe("after a day of server downtime", () => {
  it("the server's own sweep waits for the backlog before it reports a sensor", async () => {
    const { server, home, homeId, owner } = await setUpHome();
    await owner.call("POST /homes/:homeId/watch-over-pause", { homeId, until: "2026-03-02" });
    await server.sweep();
    await server.stop();
    server.clock.advance(DAY_MS + HOUR_MS);

    await server.restart();

    // The end of the pause shows that the server's own sweep has visited the home.
    await waitUntil(async () => (await home.getEvents("watchOverResumed")).length > 0);
    expect(await home.getEvents("sensorLost")).toEqual([]);
  });
});

describe("after ten minutes of server downtime", () => {
  it("only a gateway that stays silent goes offline", async () => {
    const working = await setUpHome();
    const { server } = working;
    const unplugged = await createHome(server);
    await server.sweep();
    await server.stop();
    unplugged.gateway.setPluggedIn(false);
    server.clock.advance(10 * MINUTE_MS);
    await server.restart();
    await server.sweep();

    await server.advanceTime(5 * MINUTE_MS);

    expect(await working.home.getEvents()).toEqual([]);
    expect(await unplugged.home.getEvents()).toMatchObject([{ type: "gatewayOffline" }]);
  });
});

describe("a low battery", () => {
  it.each([
    [[20], 0],
    [[20, 19, 24, 18, 31, 17], 1],
    [[20, 19, 24, 18, 31, 17, 100, 19], 2],
  ])("pushes for the readings %j a total of %i times", async (readings, expectedCount) => {
    const fixture = await setUpHome();

    for (const batteryPct of readings) await fixture.sensor.reportBattery(batteryPct);

    const pushTypes = (await getOwnerPushes(fixture)).map(({ type }) => type);
    expect(pushTypes).toEqual(Array(expectedCount).fill("lowBattery"));
  });

  it("is not implied by a missing reading", async () => {
    const { home, rawGateway, sensor } = await setUpHome();

    await rawGateway.postEvents({ type: "status", sensor: sensor.serial, battery: null });

    expect(await home.getSensor(sensor.id)).toMatchObject({ status: "ok", batteryPct: 82 });
  });
});

describe("a sensor without reports", () => {
  it("is lost after 24 hours, with one push", async () => {
    const fixture = await setUpHome();
    fixture.sensor.device.isInRange = false;

    await fixture.server.jumpTime(DAY_MS - SECOND_MS);
    expect(await fixture.home.getSensor(fixture.sensor.id)).toMatchObject({ status: "ok" });
    await fixture.server.jumpTime(SECOND_MS);
    expect(await fixture.home.getSensor(fixture.sensor.id)).toMatchObject({ status: "lost" });
    await fixture.server.jumpTime(HOUR_MS);
    expect(await getOwnerPushes(fixture)).toMatchObject([{ type: "sensorLost" }]);
  });

  it("is recorded but not pushed while the gateway is offline", async () => {
    const fixture = await setUpHome();
    await disconnectGateway(fixture);

    await fixture.server.jumpTime(DAY_MS);

    expect(await fixture.home.getEvents("sensorLost")).toHaveLength(1);
    expect(await getOwnerPushes(fixture)).toMatchObject([{ type: "gatewayOffline" }]);
  });

  it("is mailed as lost", async () => {
    const fixture = await setUpHome({ isEmailVerified: true });
    fixture.sensor.device.isInRange = false;

    await fixture.server.jumpTime(DAY_MS);

    expect(await countOwnerMails(fixture, /lost/i)).toBe(1);
  });

  it("is pushed once if it stays silent after the gateway's return", async () => {
    const fixture = await setUpHome();
    fixture.sensor.device.isInRange = false;
    await disconnectGateway(fixture);
    await fixture.server.jumpTime(DAY_MS);
    fixture.gateway.isLinkUp = true;

    for (let step = 0; step < 3; step += 1) await fixture.server.jumpTime(2 * HOUR_MS);

    const pushes = await getOwnerPushes(fixture);
    expect(pushes.filter(({ type }) => type === "sensorLost")).toHaveLength(1);
  });

  it("recovers with its next check-in", async () => {
    const { server, home, rawGateway, sensor } = await setUpHome();
    sensor.device.isInRange = false;
    await server.jumpTime(DAY_MS);

    await rawGateway.postEvents({ type: "status", sensor: sensor.serial });

    expect(await home.getSensor(sensor.id)).toMatchObject({ status: "ok", lastActivityAt: null });
  });
});
