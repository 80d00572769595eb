import { describe, expect, it } from "vitest";
import { connectSocket, setUpHome } from "../harness";
import { setUpArmedHome } from "./alarm-helpers";

describe("arm and disarm", () => {
  it("stay pending until the gateway acknowledges", async () => {
    const { server, homeId, owner, gateway } = await setUpHome();
    const socket = await connectSocket(server, owner, homeId);

    await owner.call("POST /homes/:homeId/arm", { homeId });
    await gateway.sync();

    await socket.waitForMessage("arm:changed", (home) => !home.armPending);
    expect(socket.getPayloads("arm:changed")).toMatchObject([
      { armState: "armed", armPending: true },
      { armState: "armed", armPending: false },
    ]);
  });

  it("make one event when repeated", async () => {
    const { home } = await setUpArmedHome();

    await home.arm();

    expect(await home.getEvents("armed")).toHaveLength(1);
  });

  it("supersede an unacknowledged command", async () => {
    const { homeId, owner, rawGateway } = await setUpHome();
    await owner.call("POST /homes/:homeId/arm", { homeId });

    await owner.call("POST /homes/:homeId/disarm", { homeId });

    expect(await rawGateway.getCommands()).toMatchObject([{ cmd: "disarm" }]);
  });

  it("send a changed siren duration to an armed gateway", async () => {
    const { homeId, owner, rawGateway } = await setUpArmedHome();

    await owner.call("PATCH /homes/:homeId", { homeId, sirenSeconds: 30 });

    expect(await rawGateway.getCommands()).toMatchObject([{ cmd: "arm", sirenSeconds: 30 }]);
  });
});

describe("an acknowledgement with an error", () => {
  async function setUpFailedArm() {
    const fixture = await setUpHome();
    await fixture.owner.call("POST /homes/:homeId/arm", { homeId: fixture.homeId });
    const [{ id: commandId }] = await fixture.rawGateway.getCommands();
    await fixture.rawGateway.postEvents({ type: "ack", commandId, error: "speaker fault" });
    return fixture;
  }

  it("never shows the home as confirmed", async () => {
    const { home } = await setUpFailedArm();

    expect((await home.getDashboard()).home).toMatchObject({
      armPending: true,
      armError: "speaker fault",
    });
  });

  it("stops the command until the user repeats the call", async () => {
    const { homeId, owner, rawGateway } = await setUpFailedArm();
    expect(await rawGateway.getCommands()).toEqual([]);

    await owner.call("POST /homes/:homeId/arm", { homeId });

    expect(await rawGateway.getCommands()).toMatchObject([{ cmd: "arm" }]);
  });
});

describe("sensor settings", () => {
  it("stay pending until the gateway acknowledges", async () => {
    const { home, owner, gateway, sensor } = await setUpHome();

    const changed = await owner.call("PATCH /sensors/:sensorId", {
      sensorId: sensor.id,
      sensitivity: 1,
    });
    await gateway.sync();

    expect(changed).toMatchObject({ sensitivity: 1, appliedSensitivity: 3, pending: true });
    expect(await home.getSensor(sensor.id)).toMatchObject({
      appliedSensitivity: 1,
      pending: false,
    });
  });

  it("ignore the acknowledgement of a superseded command", async () => {
    const { home, owner, rawGateway, sensor } = await setUpHome();
    await owner.call("PATCH /sensors/:sensorId", { sensorId: sensor.id, sensitivity: 1 });
    const [{ id: commandId }] = await rawGateway.getCommands();
    await owner.call("PATCH /sensors/:sensorId", { sensorId: sensor.id, sensitivity: 5 });

    await rawGateway.postEvents({ type: "ack", commandId });

    expect(await home.getSensor(sensor.id)).toMatchObject({ sensitivity: 5, pending: true });
  });

  it("send no command for a rename", async () => {
    const { owner, rawGateway, sensor } = await setUpHome();

    await owner.call("PATCH /sensors/:sensorId", { sensorId: sensor.id, name: "Hall window" });

    expect(await rawGateway.getCommands()).toEqual([]);
  });

  it("are sent again with the arm state after a new bootId", async () => {
    const { rawGateway, sensor } = await setUpArmedHome({ sensor: { sensitivity: 1 } });

    await rawGateway.postEvents({ type: "heartbeat", bootId: "second boot" });

    expect(await rawGateway.getCommands()).toMatchObject([
      { cmd: "arm", sirenSeconds: 120 },
      { cmd: "setSensor", sensor: sensor.serial, sensitivity: 1, paired: true },
    ]);
  });
});

describe("a long poll", () => {
  it("answers as soon as a command is queued", async () => {
    const { homeId, owner, rawGateway } = await setUpHome();
    const poll = rawGateway.pollCommands(55);

    await owner.call("POST /homes/:homeId/arm", { homeId });

    expect((await poll).body.commands).toMatchObject([{ cmd: "arm" }]);
  });

  it("answers as soon as its home is deleted", async () => {
    const { homeId, owner, rawGateway } = await setUpHome();
    const poll = rawGateway.pollCommands(55);
    await rawGateway.getCommands();

    await owner.call("DELETE /homes/:homeId", { homeId });

    expect((await poll).body).toEqual({ commands: [], pairingId: null });
  });

  it("answers with no commands at its timeout", async () => {
    const { rawGateway } = await setUpHome();

    expect(await rawGateway.pollCommands(0.05)).toMatchObject({
      status: 200,
      body: { commands: [] },
    });
  });

  it("refuses a wait above 55 seconds", async () => {
    const { rawGateway } = await setUpHome();

    expect(await rawGateway.pollCommands(56)).toMatchObject({
      status: 400,
      body: { message: "wait must be from 0 to 55 seconds" },
    });
  });
});
