import { expect, test } from "vitest";
import { waitUntil } from "../harness";
import { startDeployment } from "../harness/process/deployment";

const STALL_MODULE_URL = new URL("event-loop-stall.js", import.meta.url).href;

test("an overloaded process sheds app reads, and still takes alarms and their controls", async () => {
  const { server, homes } = await startDeployment(1, ["--import", STALL_MODULE_URL]);
  const [{ home, homeId, owner, rawGateway, sensor }] = homes;
  await sensor.strike();
  const [{ id: alertId }] = await home.getEvents("impact");
  const getReadStatus = async () => (await owner.request("GET /homes")).status;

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

  expect(read).toMatchObject({ status: 503, body: { code: "overloaded" } });
  expect(read.headers.get("retry-after")).toBe("2");
  expect(new Set(criticalCalls.map(({ status }) => status))).toEqual(new Set([200]));
  await waitUntil(async () => (await getReadStatus()) === 200);
});
