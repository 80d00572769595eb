import { SECOND_MS } from "@sillwatch/contract";
import { describe, expect, it } from "vitest";
import { connectSocket, setUpHome } from "../harness";
import { getGateway, getIsoTime, getOwnerPushes, setUpArmedHome } from "./alarm-helpers";

async function setUpSoundingAlarm() {
  const fixture = await setUpArmedHome();
  await fixture.sensor.strike();
  const [{ id: alertId }] = await fixture.home.getEvents("impact");
  const silenceAlarm = () => fixture.owner.call("POST /alerts/:alertId/silence", { alertId });
  return { ...fixture, silenceAlarm };
}

describe("detections", () => {
  it.each(["vibration", "impact", "open"])("an armed %s is an alarm", async (type) => {
    const fixture = await setUpArmedHome();

    await fixture.rawGateway.postEvents({ type, sensor: fixture.sensor.serial });

    expect(await fixture.home.getEvents(type)).toMatchObject([{ alarm: true, delayed: false }]);
    expect(await getGateway(fixture)).toMatchObject({
      sirenActive: true,
      sirenUntil: getIsoTime(fixture, 120 * SECOND_MS),
    });
    expect(await getOwnerPushes(fixture)).toMatchObject([{ type, urgent: true }]);
  });

  it.each([
    ["a disarmed vibration", () => setUpHome(), "vibration"],
    ["an armed close", () => setUpArmedHome(), "close"],
    [
      "an armed impact on a watch-over sensor",
      () => setUpArmedHome({ sensor: { watchOver: true } }),
      "impact",
    ],
  ])("%s is only recorded", async (_description, setUp, type) => {
    const fixture = await setUp();

    await fixture.rawGateway.postEvents({ type, sensor: fixture.sensor.serial });

    expect(await fixture.home.getEvents(type)).toMatchObject([{ alarm: false }]);
    expect(await getGateway(fixture)).toMatchObject({ sirenActive: false });
    expect(await getOwnerPushes(fixture)).toEqual([]);
  });

  it("an alarm reaches the home's room with the siren and the sensor's readings", async () => {
    const { server, owner, homeId, sensor } = await setUpArmedHome();
    const socket = await connectSocket(server, owner, homeId);

    await sensor.strike(5);

    expect(await socket.waitForMessage("event:new")).toMatchObject({ alarm: true, level: 5 });
    expect(await socket.waitForMessage("gateway:status")).toMatchObject({ sirenActive: true });
    expect(await socket.waitForMessage("sensor:update")).toMatchObject({ lastLevel: 5 });
  });

  it("the home stays armed across a restart", async () => {
    const fixture = await setUpArmedHome();
    await fixture.server.restart();

    await fixture.sensor.strike();

    expect(await getGateway(fixture)).toMatchObject({ sirenActive: true });
    expect(await getOwnerPushes(fixture)).toHaveLength(1);
  });
});

describe("the siren", () => {
  it("ends on time across a restart, with no second push", async () => {
    const fixture = await setUpSoundingAlarm();
    await fixture.server.advanceTime(30 * SECOND_MS);
    await fixture.server.waitForJobs();
    await fixture.server.restart();

    await fixture.server.advanceTime(89 * SECOND_MS);
    expect(await getGateway(fixture)).toMatchObject({ sirenActive: true });
    await fixture.server.advanceTime(SECOND_MS);
    expect(await getGateway(fixture)).toMatchObject({ sirenActive: false });
    expect(await getOwnerPushes(fixture)).toHaveLength(1);
  });

  it("tells the room when it times out", async () => {
    const { server, owner, homeId, gateway } = await setUpSoundingAlarm();
    const socket = await connectSocket(server, owner, homeId);
    gateway.isLinkUp = false;

    await server.advanceTime(120 * SECOND_MS);

    expect(await socket.waitForMessage("gateway:status")).toMatchObject({ sirenActive: false });
  });

  it("sounds again for an impact after its timeout", async () => {
    const fixture = await setUpSoundingAlarm();
    await fixture.server.advanceTime(121 * SECOND_MS);
    expect(await fixture.home.getDashboard()).toMatchObject({
      home: { armState: "armed" },
      gateway: { sirenActive: false },
    });

    await fixture.sensor.strike();

    expect(await getGateway(fixture)).toMatchObject({ sirenActive: true });
  });

  it("restarts its time with each alarm", async () => {
    const fixture = await setUpSoundingAlarm();
    await fixture.server.advanceTime(100 * SECOND_MS);

    await fixture.sensor.shake();

    expect((await getGateway(fixture)).sirenUntil).toBe(getIsoTime(fixture, 120 * SECOND_MS));
  });

  it("groups the alarms of one sounding into one incident", async () => {
    const { home, sensor, silenceAlarm } = await setUpSoundingAlarm();
    await sensor.strike();
    await silenceAlarm();

    await sensor.strike();

    const [third, second, first] = await home.getEvents("impact");
    expect(second.incidentId).toBe(first.incidentId);
    expect(third.incidentId).not.toBe(first.incidentId);
  });
});

describe("silence", () => {
  it("stops the siren and leaves the home armed", async () => {
    const { home, gateway, silenceAlarm } = await setUpSoundingAlarm();

    await silenceAlarm();
    await gateway.sync();

    expect(gateway.isSirenSounding).toBe(false);
    expect(await home.getDashboard()).toMatchObject({
      home: { armState: "armed" },
      gateway: { sirenActive: false, silencePendingSince: null },
    });
  });

  it("makes one event when repeated", async () => {
    const { home, silenceAlarm } = await setUpSoundingAlarm();

    await Promise.all([silenceAlarm(), silenceAlarm()]);

    expect(await home.getEvents("sirenSilenced")).toMatchObject([{ userName: "Owner" }]);
  });

  it("is withdrawn by a new alarm", async () => {
    const { sensor, rawGateway, silenceAlarm } = await setUpSoundingAlarm();
    await silenceAlarm();

    await sensor.strike();

    expect(await rawGateway.getCommands()).toEqual([]);
  });

  it("expires when the siren would have ended", async () => {
    const { server, rawGateway, silenceAlarm } = await setUpSoundingAlarm();
    await silenceAlarm();
    expect(await rawGateway.getCommands()).toMatchObject([{ cmd: "silence" }]);

    server.clock.advance(120 * SECOND_MS);

    expect(await rawGateway.getCommands()).toEqual([]);
  });

  it("follows from a disarm, which stays pending without an acknowledgement", async () => {
    const { home, homeId, owner } = await setUpSoundingAlarm();

    await owner.call("POST /homes/:homeId/disarm", { homeId });

    expect(await home.getDashboard()).toMatchObject({
      home: { armState: "disarmed", armPending: true },
      gateway: { sirenActive: false },
    });
  });

  it("is sent when an arm supersedes the disarm that would have stopped the siren", async () => {
    const { homeId, owner, rawGateway } = await setUpSoundingAlarm();
    await owner.call("POST /homes/:homeId/disarm", { homeId });

    await owner.call("POST /homes/:homeId/arm", { homeId });

    expect(await rawGateway.getCommands()).toMatchObject([{ cmd: "silence" }, { cmd: "arm" }]);
  });
});
