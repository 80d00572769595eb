import { SECOND_MS } from "@sillwatch/contract";
import { describe, expect, it } from "vitest";
import { connectSocket, createHome, setUpHome } from "../harness";
import { RawGateway } from "../harness/RawGateway";
import { getIsoTime } from "./alarm-helpers";

// A lone heartbeat is recorded by one statement, and several in a request go through the rules.
describe.each([
  ["alone", 1],
  ["twice in one request", 2],
])("a heartbeat sent %s", (_, messageCount) => {
  function postHeartbeat(rawGateway, fields = {}) {
    return rawGateway.postEvents(Array(messageCount).fill({ type: "heartbeat", ...fields }));
  }

  it("updates lastSeenAt", async () => {
    const { server, home, rawGateway } = await setUpHome();
    server.clock.advance(10 * SECOND_MS);

    await postHeartbeat(rawGateway);

    expect((await home.getDashboard()).gateway.lastSeenAt).toBe(getIsoTime({ server }));
  });

  it("is answered with its own gateway's pairingId", async () => {
    const first = await setUpHome();
    const fixtures = [first, await createHome(first.server), first, first];

    const responses = await Promise.all(
      fixtures.map(({ rawGateway }) => postHeartbeat(rawGateway)),
    );

    const dashboards = await Promise.all(fixtures.map(({ home }) => home.getDashboard()));
    expect(responses.map(({ body }) => body.pairingId)).toEqual(
      dashboards.map(({ gateway }) => gateway.id),
    );
  });

  it("stores a new firmware version", async () => {
    const { home, rawGateway } = await setUpHome();

    await postHeartbeat(rawGateway, { firmware: "9.9.9" });

    expect((await home.getDashboard()).gateway.firmware).toBe("9.9.9");
  });

  it("sends sockets the dashboard's gateway, with its sounding siren", async () => {
    const { server, home, homeId, owner, sensor, rawGateway } = await setUpHome();
    await home.arm();
    await sensor.strike();
    const socket = await connectSocket(server, owner, homeId);
    server.clock.advance(10 * SECOND_MS);

    await postHeartbeat(rawGateway);

    const { gateway } = await home.getDashboard();
    const isCurrent = ({ lastSeenAt }) => lastSeenAt === gateway.lastSeenAt;
    expect(await socket.waitForMessage("gateway:status", isCurrent)).toEqual({
      ...gateway,
      sirenActive: true,
    });
  });

  it("changes nothing with a wrong secret for the right serial", async () => {
    const { server, home, rawGateway } = await setUpHome();
    const { gateway } = await home.getDashboard();
    const credentials = { ...rawGateway.credentials, secret: `${gateway.serial}.wrong` };
    server.clock.advance(10 * SECOND_MS);

    const response = await postHeartbeat(new RawGateway(server.url, credentials, server.clock));

    expect(response.status).toBe(401);
    expect((await home.getDashboard()).gateway).toEqual(gateway);
  });

  it("sets the offset that corrects later detections", async () => {
    const fixture = await setUpHome();
    const { server, home, sensor, rawGateway } = fixture;
    server.clock.advance(60 * SECOND_MS);

    await postHeartbeat(rawGateway, { ts: getIsoTime(fixture, -20 * SECOND_MS) });

    const ts = getIsoTime(fixture, -30 * SECOND_MS);
    await rawGateway.postEvents({ type: "open", sensor: sensor.serial, ts });
    expect(await home.getEvents("open")).toMatchObject([
      { occurredAt: getIsoTime(fixture, -10 * SECOND_MS) },
    ]);
  });

  it("resends the settings after a reboot", async () => {
    const { rawGateway } = await setUpHome();

    await postHeartbeat(rawGateway, { bootId: "second boot" });

    expect(await rawGateway.getCommands()).toMatchObject([{ cmd: "disarm" }, { cmd: "setSensor" }]);
  });
});
