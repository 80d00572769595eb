import { once } from "node:events";
import { request as createRequest } from "node:http";
import { connect } from "node:net";
import { LIMITS } from "@sillwatch/contract";
import { expect, onTestFinished, test } from "vitest";
import { DRAIN_TIMEOUT_MS } from "../../server/api/connection-draining";
import { connectSocket, type RawGateway, waitUntil } from "../harness";
import { startDeployment } from "../harness/process/deployment";

/** Resolves once the server has read the headers of a POST whose body is yet to be sent. */
async function beginPost({ serverUrl, headers }: RawGateway) {
  const request = createRequest(`${serverUrl}/gateway/events`, {
    method: "POST",
    headers: { ...headers, "content-type": "application/json", expect: "100-continue" },
  });
  await once(request, "continue");
  return request;
}

test("SIGTERM answers held polls, and waits for no idle connection or socket", async () => {
  const { server, homes } = await startDeployment(1);
  const [{ server: setupServer, homeId, owner, rawGateway }] = homes;
  const heldPoll = rawGateway.pollCommands(LIMITS.commandWaitSeconds);
  const unusedConnection = connect(Number(new URL(server.url).port), "127.0.0.1");
  onTestFinished(() => {
    unusedConnection.destroy();
  });
  const { client } = await connectSocket(setupServer, owner, homeId);
  await owner.call("GET /me");
  const startedAt = performance.now();

  expect(await server.stop("SIGTERM")).toBe(0);

  expect(performance.now() - startedAt).toBeLessThan(DRAIN_TIMEOUT_MS);
  expect(await heldPoll).toMatchObject({ status: 200, body: { commands: [] } });
  await waitUntil(() => client.disconnected);
  expect(client.active, "the client keeps reconnecting").toBe(true);
});

test("a detection that is still arriving at SIGTERM is stored and acknowledged", async () => {
  const { server, homes, database } = await startDeployment(1);
  const [{ rawGateway, sensor }] = homes;
  const request = await beginPost(rawGateway);

  const exitCode = server.stop("SIGTERM");
  await waitUntil(
    () =>
      rawGateway.pollCommands().then(
        () => false,
        () => true,
      ),
    "the port to close",
  );
  const { serial } = rawGateway.credentials;
  request.end(JSON.stringify({ serial, sensor: sensor.serial, type: "impact" }));

  expect(await once(request, "response")).toMatchObject([{ statusCode: 200 }]);
  expect(await exitCode).toBe(0);
  expect(await database.query("select from events where type = 'impact'")).toHaveLength(1);
});

test("SIGTERM ends the process while a client, SMTP and both adapters hang", async () => {
  const { server, homes, adapters, smtpProxy } = await startDeployment(1);
  adapters.pushFault = { action: "hang" };
  adapters.weatherFault = { action: "hang" };
  smtpProxy.startFault("blackHole");
  server.sendSignal("SIGUSR2");
  await waitUntil(() => adapters.failedCallCount > 0);
  await homes[0].sensor.strike();
  await waitUntil(() => adapters.failedCallCount > 1 && smtpProxy.failedConnectionCount > 0);
  const requestFailure = once(await beginPost(homes[0].rawGateway), "error");

  expect(await server.stop("SIGTERM")).toBe(0);

  expect(await requestFailure).toMatchObject([{ code: "ECONNRESET" }]);
});

test("SIGTERM ends the process while the database does not answer", async () => {
  const { server, databaseProxy } = await startDeployment(1);

  databaseProxy.startFault("blackHole");

  expect(await server.stop("SIGTERM")).toBe(0);
});
