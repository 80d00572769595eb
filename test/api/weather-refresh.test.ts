import { MINUTE_MS, WEATHER_REFRESH_INTERVAL_MS } from "@sillwatch/contract";
import { expect, test } from "vitest";
import { MAX_CONCURRENT_FETCHES, RETRY_DELAY_MS } from "../../server/services/weather/RefreshRound";
import {
  createHome,
  HOME_INPUT,
  START_TIME,
  setUpHome,
  signUp,
  startTestServer,
  type TestServer,
  waitUntil,
} from "../harness";

/** Holds each fetch for HOME_INPUT's position, with the report of that moment, until `release`. */
function holdFetches({ weather }: TestServer) {
  let release = () => {};
  const released = new Promise<void>((resolve) => {
    release = resolve;
  });
  const fetchReport = weather.fetch.bind(weather);
  weather.fetch = async (position) => {
    const report = await fetchReport(position);
    if (position.lat === HOME_INPUT.lat) await released;
    return report;
  };
  return { release };
}

async function setUpFetchedHome() {
  const fixture = await setUpHome();
  await fixture.server.sweep();
  return fixture;
}

test("a home gets its weather by itself once it has a position", async () => {
  const { server, home } = await setUpHome({ lat: null, lon: null });

  await home.updateSettings({ lat: 43, lon: 141 });

  const weather = await waitUntil(async () => (await home.getDashboard()).weather);
  expect(weather).toEqual({ ...server.weather.forecast, fetchedAt: START_TIME });
  expect(server.weather.fetchedPositions).toEqual([{ lat: 43, lon: 141 }]);
});

test("the next fetch comes after 30 minutes", async () => {
  const { server } = await setUpFetchedHome();

  await server.jumpTime(29 * MINUTE_MS);
  expect(server.weather.fetchedPositions).toHaveLength(1);
  await server.jumpTime(MINUTE_MS);
  expect(server.weather.fetchedPositions).toHaveLength(2);
});

test("a burst of requests from the source costs one fetch", async () => {
  const { server } = await setUpFetchedHome();

  for (let index = 0; index < 100; index += 1) server.weather.notifyWatchers();
  await server.sweep();

  expect(server.weather.fetchedPositions).toHaveLength(2);
});

test("two processes fetch once, and either one's sweep ends after the commit", async () => {
  const { server, home } = await setUpFetchedHome();
  const { database, clock, weather } = server;
  const other = await startTestServer({ database, clock, adapters: () => ({ weather }) });
  weather.issueWarning();

  clock.advance(WEATHER_REFRESH_INTERVAL_MS);
  await Promise.race([server.sweep(), other.sweep()]);

  expect(await home.getEvents("weatherWarning")).toHaveLength(1);
  expect(weather.fetchedPositions).toHaveLength(2);
});

test.each([
  ["throws", () => Promise.reject(new Error("Source failure"))],
  ["hangs", () => new Promise<never>(() => {})],
  ["returns null", async () => null as never],
  ["returns no forecast", async () => ({ warnings: [] }) as never],
])("a source that %s leaves the last data in place", async (_fault, fetchReport) => {
  const server = await startTestServer();
  const { id } = server.weather.issueWarning();
  const { home } = await createHome(server);
  await server.sweep();

  server.weather.fetch = fetchReport;
  await server.jumpTime(WEATHER_REFRESH_INTERVAL_MS);

  expect(await home.getDashboard()).toMatchObject({
    weather: { fetchedAt: START_TIME },
    warnings: [{ id }],
  });
});

test("a failed fetch is retried before the next interval", async () => {
  const server = await startTestServer();
  server.weather.fault = "throw";
  const { home } = await createHome(server);
  await server.sweep();

  server.weather.fault = null;
  await server.jumpTime(RETRY_DELAY_MS);

  expect((await home.getDashboard()).weather).not.toBeNull();
});

test("the number of concurrent fetches is bounded", async () => {
  const server = await startTestServer();
  const { fetchedPositions } = server.weather;
  const { release } = holdFetches(server);
  const owner = await signUp(server);
  const homeCount = MAX_CONCURRENT_FETCHES + 20;
  for (let index = 0; index < homeCount; index += 1) await owner.call("POST /homes", HOME_INPUT);

  await waitUntil(() => fetchedPositions.length >= MAX_CONCURRENT_FETCHES);
  expect(fetchedPositions).toHaveLength(MAX_CONCURRENT_FETCHES);

  release();
  await server.sweep();
  expect(fetchedPositions).toHaveLength(homeCount);
});

test("a move discards the fetch in flight for the old position", async () => {
  const { server, home } = await setUpFetchedHome();
  const { release } = holdFetches(server);
  server.weather.issueWarning();
  server.weather.notifyWatchers();
  await waitUntil(() => server.weather.fetchedPositions.length === 2);
  server.weather.endWarnings();

  await home.updateSettings({ lat: 43, lon: 141 });
  await waitUntil(async () => (await home.getDashboard()).weather);
  release();
  await server.sweep();

  expect(await home.getEvents("weatherWarning")).toEqual([]);
});

test("a fetch that a shutdown interrupts is repeated at the next start", async () => {
  const server = await startTestServer();
  server.weather.fault = "hang";
  const { home } = await createHome(server);
  await waitUntil(() => server.weather.fetchedPositions.length === 1);

  server.weather.fault = null;
  await server.restart();
  await server.sweep();

  expect((await home.getDashboard()).weather).not.toBeNull();
});

test("the dashboard says when the server has no weather source", async () => {
  const { server, home } = await createHome(await startTestServer({ adapters: () => ({}) }));
  await server.sweep();

  expect(await home.getDashboard()).toMatchObject({
    weather: null,
    capabilities: { weather: false },
  });
});

test("a source whose watch throws is still fetched", async () => {
  const server = await startTestServer();
  server.weather.watch = () => {
    throw new Error("Subscription failure");
  };
  await server.restart();

  const { home } = await createHome(server);
  await server.sweep();

  expect((await home.getDashboard()).weather).not.toBeNull();
});
