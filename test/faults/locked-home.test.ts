import { GATEWAY_OFFLINE_AFTER_MS, MINUTE_MS } from "@sillwatch/contract";
import { describe, expect, it } from "vitest";
import { connectSocket, createHome, setUpHome, waitUntil } from "../harness";
import { runWithLock } from "../harness/home-lock";
import { RawGateway } from "../harness/RawGateway";

async function setUpTwoHomes() {
  const locked = await setUpHome();
  return { server: locked.server, locked, other: await createHome(locked.server) };
}

function postOpening({ rawGateway, sensor }) {
  return rawGateway.postEvents({ type: "open", sensor: sensor.serial });
}

describe("while one home is locked", () => {
  it("another home's detection is answered first, and its own once the lock is released", async () => {
    const { locked, other } = await setUpTwoHomes();

    const { waitingResponse } = await runWithLock(locked, async () => {
      const waitingResponse = postOpening(locked);
      await locked.home.getDashboard();
      await postOpening(other);
      expect(await locked.home.getEvents("open")).toEqual([]);
      return { waitingResponse };
    });

    expect((await waitingResponse).status).toBe(200);
    expect(await locked.home.getEvents("open")).toHaveLength(1);
  });

  it("its detections, heartbeats and app writes time out with 503", async () => {
    const fixture = await setUpHome();

    const responses = await runWithLock(fixture, () =>
      Promise.all([
        postOpening(fixture),
        fixture.rawGateway.postEvents({ type: "heartbeat" }),
        fixture.owner.request("POST /homes/:homeId/arm", { homeId: fixture.homeId }),
      ]),
    );

    expect(responses.map(({ status }) => status)).toEqual([503, 503, 503]);
  });

  it("a wrong secret for its gateway is refused without waiting for the lock", async () => {
    const fixture = await setUpHome();
    const { server, sensor, gateway } = fixture;
    const credentials = { ...gateway.credentials, secret: `${gateway.credentials.serial}.wrong` };
    const rawGateway = new RawGateway(server.url, credentials, server.clock);

    const response = await runWithLock(fixture, () => postOpening({ rawGateway, sensor }));

    expect(response.status).toBe(401);
  });

  it("a socket's join is acknowledged after the release, and then gets its events", async () => {
    const { server, locked, other } = await setUpTwoHomes();
    const socket = await connectSocket(server, locked.owner);

    const { joining } = await runWithLock(locked, async () => {
      const joining = socket.joinHome(locked.homeId);
      await connectSocket(server, other.owner, other.homeId);
      expect(await Promise.race([joining, "pending"])).toBe("pending");
      return { joining };
    });
    await joining;
    await postOpening(locked);

    expect(await socket.waitForMessage("event:new")).toMatchObject({ type: "open" });
  });

  it("the sweep applies another home's deadline", async () => {
    const { server, locked, other } = await setUpTwoHomes();
    for (const { gateway } of [locked, other]) gateway.isLinkUp = false;
    await server.advanceTime(GATEWAY_OFFLINE_AFTER_MS - MINUTE_MS);

    await runWithLock(locked, async () => {
      server.clock.advance(MINUTE_MS);
      await waitUntil(async () => (await other.home.getEvents("gatewayOffline")).length > 0);
      expect(await locked.home.getEvents("gatewayOffline")).toEqual([]);
    });
  });

  it("a weather warning reaches another home, and its own once the lock is released", async () => {
    const { server, locked, other } = await setUpTwoHomes();
    await server.sweep();

    await runWithLock(locked, async () => {
      server.weather.issueWarning();
      server.weather.notifyWatchers();
      await waitUntil(async () => (await other.home.getEvents("weatherWarning")).length > 0);
    });
    await server.sweep();

    expect(await locked.home.getEvents("weatherWarning")).toHaveLength(1);
  });
});
