import { describe, expect, it } from "vitest";
import { createHome, RawGateway, registerGateway, setUpHome, startTestServer } from "../harness";
import { getOwnerPushes, setUpArmedHome } from "./alarm-helpers";

describe("authentication", () => {
  it("refuses a wrong secret on both routes", async () => {
    const { server, home, gateway, sensor } = await setUpHome();
    const credentials = { ...gateway.credentials, secret: `${gateway.credentials.secret}x` };
    const client = new RawGateway(server.url, credentials, server.clock);

    expect((await client.postEvents({ type: "open", sensor: sensor.serial })).status).toBe(401);
    expect((await client.pollCommands()).status).toBe(401);
    expect(await home.getEvents("open")).toEqual([]);
  });

  it("refuses another gateway's serial", async () => {
    const { server, rawGateway } = await setUpHome();
    const { serial } = await registerGateway(server);

    expect((await rawGateway.postEvents({ type: "heartbeat", serial })).status).toBe(401);
  });

  it("tells an unclaimed gateway that it has no pairing", async () => {
    const server = await startTestServer();
    const client = new RawGateway(server.url, await registerGateway(server), server.clock);

    const response = await client.postEvents({ type: "heartbeat" });

    expect(response).toMatchObject({ status: 200, body: { pairingId: null, rejected: [] } });
  });

  it("counts a sensor's reports only from its own gateway", async () => {
    const { server, home, sensor } = await setUpArmedHome();
    const otherHome = await createHome(server);

    const response = await otherHome.rawGateway.postEvents({
      type: "impact",
      sensor: sensor.serial,
    });

    expect(response.body.rejected).toEqual([
      { index: 0, message: "sensor is not paired with this gateway" },
    ]);
    expect(await home.getEvents("impact")).toEqual([]);
  });
});

describe("repeats", () => {
  it("stores concurrent copies of one message once", async () => {
    const fixture = await setUpArmedHome();
    const message = { type: "impact", sensor: fixture.sensor.serial, level: 4 };

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => fixture.rawGateway.postEvents([message, message])),
    );

    expect(responses.map(({ status }) => status)).toEqual(Array(10).fill(200));
    expect(await fixture.home.getEvents("impact")).toHaveLength(1);
    expect(await getOwnerPushes(fixture)).toHaveLength(1);
  });

  it.each([
    ["the same id and another ts", { id: "a" }, { id: "a", ts: "2026-03-02T01:00:01Z" }, 1],
    ["different ids", { id: "a" }, { id: "b" }, 2],
    ["no id and different levels", { level: 3 }, { level: 4 }, 2],
    ["no id and no ts", { ts: undefined }, { ts: undefined }, 2],
  ])("compares two messages with %s", async (_description, first, second, expectedCount) => {
    const { home, rawGateway, sensor } = await setUpHome();

    await rawGateway.postEvents({ type: "impact", sensor: sensor.serial, ...first });
    await rawGateway.postEvents({ type: "impact", sensor: sensor.serial, ...second });

    expect(await home.getEvents("impact")).toHaveLength(expectedCount);
  });
});

describe("invalid input", () => {
  it("keeps a detection whose optional fields are invalid or unknown", async () => {
    const { home, rawGateway, sensor } = await setUpArmedHome();
    const invalidFields = {
      level: 9,
      battery: "full",
      rssi: [],
      ts: "now",
      id: "\u0000",
      extra: 1,
    };

    await rawGateway.postEvents({ type: "impact", sensor: sensor.serial, ...invalidFields });

    expect(await home.getEvents("impact")).toMatchObject([{ alarm: true, level: null }]);
    expect(await home.getSensor(sensor.id)).toMatchObject({ batteryPct: 82, rssi: -61 });
  });

  it("refuses a single invalid message with 400", async () => {
    const { rawGateway } = await setUpHome();

    const response = await rawGateway.postEvents({ type: "impact" });

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining("sensor") },
    });
  });

  it("lists an array's invalid message and keeps the rest", async () => {
    const { home, rawGateway, sensor } = await setUpHome();

    const response = await rawGateway.postEvents([
      { type: "open", sensor: sensor.serial },
      { type: "unknown" },
      { type: "close", sensor: sensor.serial },
    ]);

    expect(response.body.rejected).toEqual([
      { index: 1, message: expect.stringContaining("type") },
    ]);
    expect(await home.getEvents()).toMatchObject([{ type: "close" }, { type: "open" }]);
  });

  it("refuses an array of more than 200 messages", async () => {
    const { rawGateway } = await setUpHome();

    const response = await rawGateway.postEvents(Array(201).fill({ type: "heartbeat" }));

    expect(response).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining("200") },
    });
  });
});
