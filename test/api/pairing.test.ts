import { LIMITS } from "@sillwatch/contract";
import { describe, expect, it } from "vitest";
import {
  createGateway,
  HOME_INPUT,
  registerGateway,
  setUpHome,
  signUp,
  startTestServer,
} from "../harness";
import { setUpArmedHome } from "./alarm-helpers";

async function createEmptyHome(server) {
  const owner = await signUp(server);
  const { id: homeId } = await owner.call("POST /homes", HOME_INPUT);
  return { server, owner, homeId };
}

function claimGateway({ owner, homeId }, { serial, type, pairingCode }) {
  return owner.request("POST /homes/:homeId/gateway", { homeId, serial, type, pairingCode });
}

function addSensor({ owner, homeId }, serial) {
  return owner.request("POST /homes/:homeId/sensors", { homeId, serial, name: "Window" });
}

describe("claiming a gateway", () => {
  it("is safe to retry", async () => {
    const fixture = await setUpHome();
    const { gateway } = await fixture.home.getDashboard();

    const response = await claimGateway(fixture, fixture.gateway.credentials);

    expect(response.body).toEqual(gateway);
  });

  it.each([
    ["an unknown serial", { serial: "GW0000000000" }, "pairingCode"],
    ["the wrong type", { type: "sim" }, "type"],
  ])("refuses %s at the field", async (_description, override, field) => {
    const home = await createEmptyHome(await startTestServer());
    const credentials = await registerGateway(home.server);

    const response = await claimGateway(home, { ...credentials, ...override });

    expect(response).toMatchObject({ status: 400, body: { field } });
  });

  it("refuses a gateway that works in another home", async () => {
    const { server, gateway } = await setUpHome();

    const response = await claimGateway(await createEmptyHome(server), gateway.credentials);

    expect(response).toMatchObject({ status: 409, body: { code: "gatewayInUse" } });
  });

  it("refuses a second gateway for a home", async () => {
    const fixture = await setUpHome();

    const response = await claimGateway(fixture, await registerGateway(fixture.server));

    expect(response).toMatchObject({ status: 409, body: { code: "homeHasGateway" } });
  });

  it("takes over another home's claim that never came online", async () => {
    const first = await createEmptyHome(await startTestServer());
    const credentials = await registerGateway(first.server);
    await claimGateway(first, credentials);

    const response = await claimGateway(await createEmptyHome(first.server), credentials);

    expect(response.body).toMatchObject({ serial: credentials.serial, status: "pairing" });
    const dashboard = await first.owner.call("GET /homes/:homeId", { homeId: first.homeId });
    expect(dashboard.gateway).toBeNull();
  });

  it("replaces the home's own claim that never came online", async () => {
    const home = await createEmptyHome(await startTestServer());
    await claimGateway(home, await registerGateway(home.server));
    const replacement = await registerGateway(home.server);

    const response = await claimGateway(home, replacement);

    expect(response.body).toMatchObject({ serial: replacement.serial });
  });
});

describe("removing a gateway", () => {
  it("disarms the home and the device", async () => {
    const { home, homeId, owner, gateway } = await setUpArmedHome();

    await owner.call("DELETE /homes/:homeId/gateway", { homeId });
    await gateway.sync();

    expect(await home.getDashboard()).toMatchObject({
      home: { armState: "disarmed" },
      gateway: null,
    });
    expect(gateway.isArmed).toBe(false);
  });

  it("keeps the history and the sensors for its replacement", async () => {
    const fixture = await setUpHome({ sensor: { sensitivity: 5 } });
    const { server, home, homeId, owner, sensor } = fixture;
    await sensor.open();
    await owner.call("DELETE /homes/:homeId/gateway", { homeId });
    const replacement = await createGateway(server, { sensorDevices: [sensor.device] });

    await claimGateway(fixture, replacement.credentials);
    await replacement.sync();

    expect(await home.getSensor(sensor.id)).toMatchObject({ status: "ok", appliedSensitivity: 5 });
    expect(await home.getEvents("open")).toHaveLength(1);
  });
});

describe("sensors", () => {
  it("start as pairing with the default settings", async () => {
    const response = await addSensor(await setUpHome(), "sn4x-8p2l 0c7d");

    expect(response.body).toMatchObject({
      serial: "SN4X8P2L0C7D",
      status: "pairing",
      sensitivity: 3,
      watchOver: false,
      watchOverHours: 24,
      entryDoor: false,
      batteryPct: null,
    });
  });

  it("can be added again while pairing", async () => {
    const fixture = await setUpHome();
    const first = await addSensor(fixture, "SN4X8P2L0C7D");

    const second = await addSensor(fixture, "SN4X8P2L0C7D");

    expect(second.body.id).toBe(first.body.id);
  });

  it("cannot be added again once paired", async () => {
    const fixture = await setUpHome();

    const response = await addSensor(fixture, fixture.sensor.serial);

    expect(response).toMatchObject({ status: 409, body: { code: "sensorExists" } });
  });

  it("are limited to 100 a home", async () => {
    const fixture = await setUpHome();
    for (let index = 1; index < LIMITS.sensorsPerHome; index += 1) {
      await addSensor(fixture, `SN${String(index).padStart(10, "0")}`);
    }

    const response = await addSensor(fixture, "SN4X8P2L0C7D");

    expect(response).toMatchObject({
      status: 409,
      body: { message: expect.stringContaining("100") },
    });
  });

  it("are unpaired from the gateway when removed", async () => {
    const { owner, rawGateway, sensor } = await setUpHome();

    await owner.call("DELETE /sensors/:sensorId", { sensorId: sensor.id });

    expect(await rawGateway.getCommands()).toMatchObject([
      { sensor: sensor.serial, paired: false },
    ]);
  });

  it("keep their names in history when removed", async () => {
    const { home, owner, sensor } = await setUpHome();
    await sensor.open();

    await owner.call("DELETE /sensors/:sensorId", { sensorId: sensor.id });

    expect(await home.getEvents("open")).toMatchObject([{ sensorName: sensor.name }]);
  });
});

describe("a walk test", () => {
  it("reports a vibration below the threshold without recording an event", async () => {
    const { home, homeId, owner, gateway, sensor } = await setUpHome();
    await owner.call("POST /homes/:homeId/walk-test", { homeId });
    await gateway.sync();

    await sensor.shake(1);

    expect(await home.getSensor(sensor.id)).toMatchObject({ lastLevel: 1, lastActivityAt: null });
    expect(await home.getEvents()).toEqual([]);
  });

  it("is refused while armed", async () => {
    const { homeId, owner } = await setUpArmedHome();

    const response = await owner.request("POST /homes/:homeId/walk-test", { homeId });

    expect(response).toMatchObject({ status: 409, body: { code: "homeArmed" } });
  });
});
