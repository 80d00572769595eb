import { MINUTE_MS, SECOND_MS } from "@sillwatch/contract";
import { describe, expect, it } from "vitest";
import { setUpHome } from "../harness";
import { getGateway, getIsoTime, getOwnerPushes, setUpArmedHome } from "./alarm-helpers";

const ENTRY_DOOR = { sensor: { name: "Front door", entryDoor: true } };

async function setUpHomeAfterExitDelay() {
  const fixture = await setUpArmedHome(ENTRY_DOOR);
  await fixture.server.advanceTime(MINUTE_MS);
  return fixture;
}

describe("the exit delay", () => {
  it("reaches the gateway in the arm command", async () => {
    const fixture = await setUpHome(ENTRY_DOOR);
    await fixture.home.updateSettings({ exitDelaySeconds: 90, entryDelaySeconds: 45 });

    await fixture.owner.call("POST /homes/:homeId/arm", { homeId: fixture.homeId });

    expect(await fixture.rawGateway.getCommands()).toMatchObject([
      {
        exitDelaySeconds: 90,
        entryDelaySeconds: 45,
        exitDelayUntil: getIsoTime(fixture, 90 * SECOND_MS),
      },
    ]);
  });

  it("lets the user open and slam the entry door", async () => {
    const fixture = await setUpArmedHome(ENTRY_DOOR);
    await fixture.server.advanceTime(59 * SECOND_MS);

    await fixture.sensor.open();
    await fixture.sensor.strike();
    await fixture.server.advanceTime(MINUTE_MS);

    expect(await getOwnerPushes(fixture)).toEqual([]);
    expect(fixture.gateway.isSirenSounding).toBe(false);
  });

  it("does not apply to a window", async () => {
    const fixture = await setUpArmedHome(ENTRY_DOOR);
    const windowSensor = await fixture.home.addSensor();

    await windowSensor.open();

    expect(await fixture.home.getEvents("open")).toMatchObject([{ alarm: true }]);
  });

  it("covers an opening that arrives after a later disarm", async () => {
    const fixture = await setUpArmedHome(ENTRY_DOOR);
    const ts = getIsoTime(fixture, 20 * SECOND_MS);
    await fixture.server.advanceTime(10 * MINUTE_MS);
    await fixture.home.disarm();

    await fixture.rawGateway.postEvents({ type: "open", sensor: fixture.sensor.serial, ts });

    expect(await fixture.home.getEvents("open")).toMatchObject([{ alarm: false }]);
  });
});

describe("the entry delay", () => {
  it("ends without an alarm at a disarm in time", async () => {
    const fixture = await setUpHomeAfterExitDelay();
    await fixture.sensor.open();
    await fixture.server.advanceTime(29 * SECOND_MS);

    await fixture.home.disarm();
    await fixture.server.advanceTime(MINUTE_MS);

    expect(await fixture.home.getEvents("open")).toMatchObject([{ alarm: false }]);
    expect(await getOwnerPushes(fixture)).toEqual([]);
  });

  it("becomes an alarm with the gateway unplugged and the server restarted", async () => {
    const fixture = await setUpHomeAfterExitDelay();
    await fixture.sensor.open();
    fixture.gateway.setPluggedIn(false);
    await fixture.server.restart();

    await fixture.server.advanceTime(30 * SECOND_MS);

    const events = await fixture.home.getEvents("open");
    expect(events).toMatchObject([{ alarm: true }]);
    expect(await getOwnerPushes(fixture)).toMatchObject([{ eventId: events[0].id, urgent: true }]);
    expect((await getGateway(fixture)).sirenUntil).toBe(getIsoTime(fixture, 120 * SECOND_MS));
  });

  it("becomes an alarm when a late disarm precedes the sweep", async () => {
    const fixture = await setUpHomeAfterExitDelay();
    await fixture.sensor.open();
    fixture.server.clock.advance(31 * SECOND_MS);

    await fixture.home.disarm();

    expect(await getOwnerPushes(fixture)).toMatchObject([{ type: "open" }]);
  });

  it("is not extended by a second detection", async () => {
    const fixture = await setUpHomeAfterExitDelay();
    await fixture.sensor.shake();
    await fixture.server.advanceTime(20 * SECOND_MS);

    await fixture.sensor.open();

    const { home } = await fixture.home.getDashboard();
    expect(home.entryDelayUntil).toBe(getIsoTime(fixture, 10 * SECOND_MS));
  });

  it("does not apply to an impact", async () => {
    const fixture = await setUpHomeAfterExitDelay();

    await fixture.sensor.strike();

    expect(await getGateway(fixture)).toMatchObject({ sirenActive: true });
  });

  it("alarms at once when set to zero", async () => {
    const fixture = await setUpHomeAfterExitDelay();
    await fixture.home.updateSettings({ entryDelaySeconds: 0 });

    await fixture.sensor.open();

    expect(await getGateway(fixture)).toMatchObject({ sirenActive: true });
  });
});

it("lists the alarm of an opening that was reviewed during its entry delay", async () => {
  const { server, home, owner, sensor } = await setUpHomeAfterExitDelay();
  await sensor.open();
  const [opening] = await home.getEvents("open");
  await owner.call("POST /alerts/:alertId/review", { alertId: opening.id, note: "Me" });

  await server.advanceTime(MINUTE_MS);

  expect((await home.getDashboard()).alerts).toMatchObject([
    { id: opening.id, reviewedBy: null, reviewNote: null },
  ]);
});
