import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { expect, onTestFinished, test, vi } from "vitest";
import { createAxiosApi } from "@/infrastructure/api/axios-api";

const CALLER = { token: "token-1", language: "ja" };
const REQUEST = { route: "GET /me", args: {} };
const REFUSAL = { code: "alreadyMember", message: "Already a member" };

async function callServer(handler, request = REQUEST, timeoutMs = undefined) {
  const server = createServer(handler).listen(0, "127.0.0.1");
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, "listening");
  return createAxiosApi(`http://127.0.0.1:${server.address().port}`, timeoutMs).call(
    request,
    CALLER,
  );
}

const respondWith =
  (status, contentType, body, headers = {}) =>
  (_request, response) =>
    response.writeHead(status, { "content-type": contentType, ...headers }).end(body);

async function echoRequest(request, response) {
  const { url, headers } = request;
  response.end(JSON.stringify({ url, headers, body: await text(request) }));
}

test("a read sends its path parameters, query, token and language", async () => {
  const args = { homeId: "home-1", type: "open", cursor: undefined };
  const { data } = await callServer(echoRequest, { route: "GET /homes/:homeId/events", args });
  expect(data.url).toBe("/homes/home-1/events?type=open");
  expect(data.headers).toMatchObject({ authorization: "Bearer token-1", "accept-language": "ja" });
});

test("a write sends the arguments that are not in its path as the body", async () => {
  const args = { sensorId: "sensor-1", name: "玄関" };
  const { data } = await callServer(echoRequest, { route: "PATCH /sensors/:sensorId", args });
  expect(data).toMatchObject({ url: "/sensors/sensor-1", body: '{"name":"玄関"}' });
});

test("the server's refusal is passed on", async () => {
  const outcome = await callServer(respondWith(409, "application/json", JSON.stringify(REFUSAL)));
  expect(outcome).toEqual({ kind: "refused", status: 409, refusal: REFUSAL });
});

test.each([200, 401, 403, 502])("a proxy's HTML %i counts as unreachable", async (status) => {
  const outcome = await callServer(respondWith(status, "text/html", "<h1>Sign in to Wi-Fi</h1>"));
  expect(outcome).toEqual({ kind: "neverSent" });
});

test("the server's 503 counts as unreachable", async () => {
  const outcome = await callServer(respondWith(503, "application/json", JSON.stringify(REFUSAL)));
  expect(outcome).toEqual({ kind: "neverSent" });
});

test("a call that times out is unanswered", async () => {
  expect(await callServer(() => {}, REQUEST, 50)).toEqual({ kind: "unanswered" });
});

test("a network error after the timeout is unanswered", async () => {
  vi.useFakeTimers({ toFake: ["Date"] });
  onTestFinished(() => vi.useRealTimers());
  const outcome = await callServer((request) => {
    vi.advanceTimersByTime(15_000);
    request.destroy();
  });
  expect(outcome).toEqual({ kind: "unanswered" });
});

test("a network error before the timeout counts as unreachable", async () => {
  expect(await callServer((request) => request.destroy())).toEqual({ kind: "neverSent" });
});

test.each([202, 204])("an empty %i is accepted", async (status) => {
  expect(await callServer(respondWith(status, "text/plain", ""))).toEqual({
    kind: "accepted",
    data: null,
  });
});

test("a CSV part carries the cursor of the next part", async () => {
  const { data } = await callServer(respondWith(200, "text/csv", "a,b", { "x-next-cursor": "2" }));
  expect(data).toEqual({ text: "a,b", nextCursor: "2" });
});
