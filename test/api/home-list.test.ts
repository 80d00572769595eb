import { describe, expect, it } from "vitest";
import { connectSocket, createHome, setUpHome } from "../harness";
import { setUpArmedHome } from "./alarm-helpers";

async function getSummary({ owner }) {
  return (await owner.call("GET /homes")).homes[0];
}

describe("the home list", () => {
  it("counts neither watch-over nor pairing sensors as guarding", async () => {
    const fixture = await setUpHome();
    const { home, homeId, owner } = fixture;
    await home.addSensor();
    await home.addSensor({ watchOver: true });
    await owner.call("POST /homes/:homeId/sensors", {
      homeId,
      serial: "SN0000000001",
      name: "New",
    });

    expect(await getSummary(fixture)).toMatchObject({ guardingSensorCount: 2 });
  });

  it("counts an open security sensor but not an open watch-over sensor", async () => {
    const fixture = await setUpHome();
    const watchOverSensor = await fixture.home.addSensor({ watchOver: true });

    await fixture.sensor.open();
    await watchOverSensor.open();

    expect(await getSummary(fixture)).toMatchObject({ guardingSensorCount: 1, openSensorCount: 1 });
  });

  it("flags an alarm until it is reviewed", async () => {
    const fixture = await setUpArmedHome();
    await fixture.sensor.strike();
    expect(await getSummary(fixture)).toMatchObject({ hasUnreviewedAlerts: true });

    const [alarm] = await fixture.home.getEvents("impact");
    await fixture.owner.call("POST /alerts/:alertId/review", { alertId: alarm.id });

    expect(await getSummary(fixture)).toMatchObject({ hasUnreviewedAlerts: false });
  });
});

describe("home:join with an array", () => {
  it("joins every home", async () => {
    const first = await setUpHome();
    const second = await createHome(first.server, { owner: first.owner });
    const socket = await connectSocket(first.server, first.owner);

    expect(await socket.joinHome([first.homeId, second.homeId])).toEqual({ ok: true });

    for (const { sensor, homeId } of [first, second]) {
      await sensor.open();
      await socket.waitForMessage("event:new", (event) => event.homeId === homeId);
    }
  });

  it("is refused if one home is another user's", async () => {
    const own = await setUpHome();
    const foreign = await createHome(own.server);
    const socket = await connectSocket(own.server, own.owner);

    expect(await socket.joinHome([own.homeId, foreign.homeId])).toEqual({ ok: false });
  });
});
