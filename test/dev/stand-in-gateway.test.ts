import { HOUR_MS, MINUTE_MS } from "@sillwatch/contract";
import { expect, test } from "vitest";
import { connectSocket, setUpHome, waitUntil } from "../harness";

test("an armed impact reaches the gateway's siren, the socket and the push sender", async () => {
  const { server, home, owner, gateway, sensor } = await setUpHome();
  const socket = await connectSocket(server, owner, home.id);
  await home.arm();

  await sensor.strike();

  expect(gateway.isSirenSounding).toBe(true);
  const event = await socket.waitForMessage("event:new", ({ alarm }) => alarm);
  await server.waitForJobs();
  expect(server.push.getPayloadsFor(owner.id)).toMatchObject([{ eventId: event.id }]);
});

test("advancing time keeps the gateway online and its sensor checking in", async () => {
  const { server, home } = await setUpHome();

  await server.advanceTime(2 * HOUR_MS);

  const { gateway, sensors, serverTime } = await home.getDashboard();
  expect(gateway).toMatchObject({ status: "online", lastSeenAt: serverTime });
  expect(sensors).toMatchObject([{ lastReportAt: serverTime }]);
});

test("detections wait in the backlog while the link is down", async () => {
  const { server, home, gateway, sensor } = await setUpHome();
  await home.arm();
  gateway.isLinkUp = false;
  await sensor.strike();
  await server.advanceTime(3 * MINUTE_MS);
  expect(await home.getEvents("impact")).toEqual([]);

  gateway.isLinkUp = true;
  await gateway.sync();

  expect(await home.getEvents("impact")).toMatchObject([{ alarm: true, delayed: true }]);
});

test("a gateway that lost power is armed again by the server", async () => {
  const { home, gateway } = await setUpHome();
  await home.arm();
  gateway.setPluggedIn(false);
  gateway.setPluggedIn(true);
  expect(gateway.isArmed).toBe(false);

  await gateway.sync();

  expect(gateway.isArmed).toBe(true);
});

test("a started gateway acknowledges commands by itself, also after a server restart", async () => {
  const { server, home, homeId, owner, gateway } = await setUpHome();
  gateway.start();
  await server.restart();

  await owner.call("POST /homes/:homeId/arm", { homeId });

  await waitUntil(async () => !(await home.getDashboard()).home.armPending);
  expect(gateway.isArmed).toBe(true);
});
