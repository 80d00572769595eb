import { DAY_MS, HOUR_MS, MINUTE_MS } from "@sillwatch/contract";
import { describe, expect, it } from "vitest";
import { setUpHome } from "../harness";
import { getIsoTime, getOwnerPushes } from "./alarm-helpers";

const setUpWatchedHome = () => setUpHome({ sensor: { watchOver: true, watchOverHours: 2 } });

function requestPause({ owner, homeId }, until) {
  return owner.request("POST /homes/:homeId/watch-over-pause", { homeId, until });
}

describe("inactivity", () => {
  it("alerts only once the period is exceeded", async () => {
    const { server, home } = await setUpWatchedHome();

    await server.jumpTime(2 * HOUR_MS);
    expect(await home.getEvents("inactivity")).toHaveLength(0);
    await server.jumpTime(1);
    expect(await home.getEvents("inactivity")).toHaveLength(1);
  });

  it("alerts once although check-ins continue", async () => {
    const fixture = await setUpWatchedHome();

    for (let hour = 0; hour < 6; hour += 1) await fixture.server.jumpTime(HOUR_MS);

    expect(await getOwnerPushes(fixture)).toMatchObject([{ type: "inactivity", urgent: true }]);
  });

  it("does not repeat after restarts", async () => {
    const { server, home } = await setUpWatchedHome();
    await server.jumpTime(3 * HOUR_MS);

    await server.restart();
    await server.restart();
    await server.jumpTime(3 * HOUR_MS);

    expect(await home.getEvents("inactivity")).toHaveLength(1);
  });

  it("alerts again after activity and another quiet period", async () => {
    const { server, home, sensor } = await setUpWatchedHome();
    await server.jumpTime(3 * HOUR_MS);
    await sensor.open();

    await server.jumpTime(3 * HOUR_MS);

    expect(await home.getEvents("inactivity")).toHaveLength(2);
  });

  it("counts from the moment watch-over was switched on", async () => {
    const fixture = await setUpHome();
    await fixture.sensor.open();
    await fixture.server.jumpTime(3 * DAY_MS);

    await fixture.home.updateSensor(fixture.sensor.id, { watchOver: true });

    const { inactivityDueAt } = await fixture.home.getSensor(fixture.sensor.id);
    expect(inactivityDueAt).toBe(getIsoTime(fixture, DAY_MS));
  });

  it("says that activity is unknown while the gateway is offline", async () => {
    const { server, home, gateway } = await setUpWatchedHome();
    gateway.isLinkUp = false;
    await server.advanceTime(5 * MINUTE_MS);

    await server.jumpTime(2 * HOUR_MS);

    expect(await home.getEvents("inactivity")).toMatchObject([
      { details: { equipmentUnreachable: true } },
    ]);
  });
});

describe("resumed activity", () => {
  it("is recorded once after an alert", async () => {
    const { server, home, sensor } = await setUpWatchedHome();
    await server.jumpTime(3 * HOUR_MS);

    await sensor.open();
    await sensor.close();

    expect(await home.getEvents("activityResumed")).toHaveLength(1);
  });

  it("is not implied by a backlog that is itself older than the period", async () => {
    const fixture = await setUpWatchedHome();
    const ts = getIsoTime(fixture, HOUR_MS);
    await fixture.server.jumpTime(5 * HOUR_MS);

    await fixture.rawGateway.postEvents({ type: "open", sensor: fixture.sensor.serial, ts });
    await fixture.server.sweep();

    expect(await fixture.home.getEvents()).toMatchObject([
      { type: "inactivity" },
      { type: "open" },
    ]);
  });
});

describe("a pause", () => {
  it("restarts every period when another sensor's report is the first to find it expired", async () => {
    const fixture = await setUpWatchedHome();
    const { server, home, sensor, rawGateway } = fixture;
    const otherSensor = await home.addSensor({ name: "Hall window" });
    const { body } = await requestPause(fixture, "2026-03-02");
    server.clock.advance(Date.parse(body.watchOverPausedUntil) - server.clock.now());

    await rawGateway.postEvents({ type: "open", sensor: otherSensor.serial });

    expect(await home.getSensor(sensor.id)).toMatchObject({
      inactivityDueAt: "2026-03-02T17:00:00.000Z",
    });
  });

  it("lasts through the chosen day in the home's zone", async () => {
    const response = await requestPause(await setUpWatchedHome(), "2026-03-04");

    expect(response.body.watchOverPausedUntil).toBe("2026-03-04T15:00:00.000Z");
  });

  it("suppresses alerts, ends by itself and restarts the period", async () => {
    const fixture = await setUpWatchedHome();
    const { body } = await requestPause(fixture, "2026-03-04");
    const pauseMs = Date.parse(body.watchOverPausedUntil) - fixture.server.clock.now();

    await fixture.server.jumpTime(pauseMs - HOUR_MS);
    await fixture.server.jumpTime(3 * HOUR_MS);
    expect(await fixture.home.getEvents()).toMatchObject([
      { type: "watchOverResumed", userId: null },
      { type: "watchOverPaused", userName: "Owner" },
    ]);
    await fixture.server.jumpTime(MINUTE_MS);
    expect(await fixture.home.getEvents("inactivity")).toHaveLength(1);
  });

  it("can be ended early by the owner", async () => {
    const fixture = await setUpWatchedHome();
    await requestPause(fixture, "2026-03-04");
    await fixture.server.jumpTime(5 * HOUR_MS);

    await fixture.owner.call("DELETE /homes/:homeId/watch-over-pause", { homeId: fixture.homeId });

    const { inactivityDueAt } = await fixture.home.getSensor(fixture.sensor.id);
    expect(inactivityDueAt).toBe(getIsoTime(fixture, 2 * HOUR_MS));
  });

  it.each(["2026-03-01", "2027-03-03"])("refuses the date %s", async (until) => {
    const response = await requestPause(await setUpWatchedHome(), until);

    expect(response).toMatchObject({ status: 400, body: { field: "until" } });
  });
});
