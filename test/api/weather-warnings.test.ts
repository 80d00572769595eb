import { HOUR_MS } from "@sillwatch/contract";
import { expect, test } from "vitest";
import {
  connectSocket,
  createGateway,
  createHome,
  setUpHome,
  signUp,
  startTestServer,
  type TestServer,
} from "../harness";

async function refreshWeather(server: TestServer) {
  server.weather.notifyWatchers();
  await server.sweep();
  await server.waitForJobs();
}

async function setUpWarning() {
  const fixture = await setUpHome();
  const warning = fixture.server.weather.issueWarning();
  await refreshWeather(fixture.server);
  return { ...fixture, warning };
}

test("a new warning is shown, recorded, pushed and announced once", async () => {
  const { server, owner, home, gateway, warning } = await setUpWarning();
  await gateway.sync();
  await refreshWeather(server);
  await gateway.sync();

  expect((await home.getDashboard()).warnings).toEqual([
    { ...warning, homeId: home.id, area: "Setagaya, Tokyo", announced: true },
  ]);
  expect(await home.getEvents("weatherWarning")).toMatchObject([
    { details: { headline: warning.headline, warningSeverity: "severe" } },
  ]);
  expect(server.push.getPayloadsFor(owner.id)).toMatchObject([
    { type: "weatherWarning", urgent: true },
  ]);
  expect(gateway.state.announcements).toHaveLength(1);
});

test("a warning that comes again under a new id notifies each of two homes once", async () => {
  const first = await setUpWarning();
  const { server } = first;
  const second = await createHome(server);
  await refreshWeather(server);
  await Promise.all([first.gateway.sync(), second.gateway.sync()]);

  server.weather.endWarnings();
  server.weather.issueWarning();
  await refreshWeather(server);

  for (const { owner, gateway } of [first, second]) {
    await gateway.sync();
    expect(server.push.getPayloadsFor(owner.id)).toHaveLength(1);
    expect(gateway.state.announcements).toHaveLength(1);
  }
});

test("the announcement is in the owner's language", async () => {
  const server = await startTestServer();
  const owner = await signUp(server, { language: "ja" });
  const { rawGateway } = await createHome(server, { owner });

  server.weather.issueWarning({ headline: "大雨警報", area: "世田谷区" });
  await refreshWeather(server);

  expect(await rawGateway.getCommands()).toMatchObject([
    { cmd: "announce", language: "ja", text: "世田谷区の防災情報です。大雨警報" },
  ]);
});

test("nothing is announced with voice warnings off", async () => {
  const { server, home, rawGateway } = await setUpHome();
  await home.updateSettings({ voiceWarnings: false });

  server.weather.issueWarning();
  await refreshWeather(server);

  expect(await rawGateway.getCommands()).toEqual([]);
  expect((await home.getDashboard()).warnings).toMatchObject([{ announced: false }]);
});

test("a warning from before the home had a gateway is announced once it has one", async () => {
  const { server, owner, homeId } = await setUpHome();
  await owner.call("DELETE /homes/:homeId/gateway", { homeId });
  server.weather.issueWarning();
  await refreshWeather(server);

  const gateway = await createGateway(server);
  await owner.call("POST /homes/:homeId/gateway", { homeId, ...gateway.credentials });
  await server.sweep();
  await gateway.sync();

  expect(gateway.state.announcements).toHaveLength(1);
});

test("a warning missing from a good refresh ends, with its announcement", async () => {
  const { server, home, rawGateway } = await setUpWarning();

  server.weather.endWarnings();
  await refreshWeather(server);

  expect((await home.getDashboard()).warnings).toEqual([]);
  expect(await rawGateway.getCommands()).toEqual([]);
});

test("a warning and its announcement expire on time while the source is failing", async () => {
  const { server, home, rawGateway } = await setUpWarning();
  server.weather.fault = "throw";

  server.clock.advance(6 * HOUR_MS);

  expect((await home.getDashboard()).warnings).toEqual([]);
  expect(await rawGateway.getCommands()).toEqual([]);
});

test("an unacknowledged announcement follows its warning's new expiry", async () => {
  const { server, rawGateway, warning } = await setUpWarning();
  const [command] = await rawGateway.getCommands();
  warning.expires = new Date(server.clock.now() + 9 * HOUR_MS).toISOString();
  await refreshWeather(server);

  server.clock.advance(7 * HOUR_MS);

  expect(await rawGateway.getCommands()).toEqual([command]);
});

test("removing the position discards the weather, warnings and announcement", async () => {
  const { owner, home, homeId, rawGateway } = await setUpWarning();

  await owner.call("PATCH /homes/:homeId", { homeId, lat: null, lon: null });

  expect(await home.getDashboard()).toMatchObject({ weather: null, warnings: [] });
  expect(await rawGateway.getCommands()).toEqual([]);
});

test("a warning with oversized and unstorable text still reaches the room", async () => {
  const { server, owner, homeId } = await setUpHome();
  const socket = await connectSocket(server, owner, homeId);
  const text = `\0\ud800${"🌧".repeat(10_000)}`;

  server.weather.issueWarning({
    id: text,
    headline: text,
    event: text,
    area: text,
    severity: text,
  });
  await refreshWeather(server);

  expect((await socket.waitForMessage("warning:new")).headline).toMatch(/^🌧+$/u);
});
