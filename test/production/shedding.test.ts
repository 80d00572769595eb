import { Pool } from "undici";
import { expect, test } from "vitest";
import { MIN_SHEDDING_REQUEST_COUNT } from "../../server/api/load-shedding";
import { waitUntil } from "../harness";
import { startDeployment } from "../harness/process/deployment";

const STALL_MODULE_URL = new URL("event-loop-stall.js", import.meta.url).href;
const MAX_LOAD_ROUND_COUNT = 100;

/** Keeps requests in flight on open connections. Returns the function that stops them. */
async function startLoad(serverUrl: string) {
  const pool = new Pool(serverUrl, { connections: MIN_SHEDDING_REQUEST_COUNT / 2 });
  const sendRequest = async () =>
    (await pool.request({ method: "GET", path: "/healthz" })).body.dump();
  const sendRound = () =>
    Promise.all(Array.from({ length: MIN_SHEDDING_REQUEST_COUNT }, sendRequest));
  await sendRound();
  let isRunning = true;
  const finished = (async () => {
    for (let round = 0; isRunning && round < MAX_LOAD_ROUND_COUNT; round += 1) await sendRound();
    await pool.close();
  })();
  return () => {
    isRunning = false;
    return finished;
  };
}

test("a stalled process with few requests sheds nothing", async () => {
  const { server, homes } = await startDeployment(1, ["--import", STALL_MODULE_URL]);
  const statuses = new Set();

  server.sendSignal("SIGUSR2");
  for (let index = 0; index < 5; index += 1) {
    statuses.add((await homes[0].owner.request("GET /homes")).status);
  }
  server.sendSignal("SIGUSR2");

  expect(statuses).toEqual(new Set([200]));
});

test("an overloaded process sheds app reads, and still takes alarms and their controls", async () => {
  const { server, homes } = await startDeployment(1, ["--import", STALL_MODULE_URL]);
  const [{ home, homeId, owner, rawGateway, sensor }] = homes;
  await sensor.strike();
  const [{ id: alertId }] = await home.getEvents("impact");
  const getReadStatus = async () => (await owner.request("GET /homes")).status;

  const stopLoad = await startLoad(server.url);
  server.sendSignal("SIGUSR2");
  await waitUntil(async () => (await getReadStatus()) === 503);
  const [read, ...criticalCalls] = await Promise.all([
    owner.request("GET /homes/:homeId", { homeId }),
    rawGateway.postEvents({ type: "open", sensor: sensor.serial }),
    rawGateway.pollCommands(),
    owner.request("GET /alerts/:alertId", { alertId }),
    owner.request("POST /alerts/:alertId/silence", { alertId }),
    owner.request("POST /homes/:homeId/disarm", { homeId }),
    owner.request("POST /homes/:homeId/arm", { homeId }),
    owner.send("GET", "/readyz"),
  ]);
  server.sendSignal("SIGUSR2");
  await stopLoad();

  expect(read).toMatchObject({ status: 503, body: { code: "overloaded" } });
  expect(read.headers.get("retry-after")).toBe("2");
  expect(new Set(criticalCalls.map(({ status }) => status))).toEqual(new Set([200]));
  await waitUntil(async () => (await getReadStatus()) === 200);
});
