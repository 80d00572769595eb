import { LIMITS, SECOND_MS } from "@sillwatch/contract";
import { io } from "socket.io-client";
import { expect, test } from "vitest";
import type { ApiResponse } from "../../dev/ApiClient";
import {
  ApiClient,
  createHome,
  setUpHome,
  signUp,
  startTestServer,
  type TestServer,
} from "../harness";

async function collectStatuses(
  count: number,
  send: (index: number) => Promise<ApiResponse<unknown>>,
) {
  const statuses = new Set<number>();
  for (let index = 0; index < count; index += 1) statuses.add((await send(index)).status);
  return [...statuses];
}

function callAnonymously(server: TestServer, forwardedFor: string) {
  return new ApiClient(server.url, { "x-forwarded-for": forwardedFor }).request("POST /auth/login");
}

async function exhaustAnonymousCalls(server: TestServer, getAddress: (index: number) => string) {
  const statuses = await collectStatuses(LIMITS.anonymousCallsPerMinute, (index) =>
    callAnonymously(server, getAddress(index)),
  );
  expect(statuses).toEqual([400]);
}

function getHandshakeError(server: TestServer, forwardedFor: string): Promise<string> {
  const extraHeaders = { "x-forwarded-for": forwardedFor };
  const client = io(server.url, { transports: ["websocket"], forceNew: true, extraHeaders });
  server.addCleanup(() => client.close());
  return new Promise((resolve) => client.once("connect_error", ({ message }) => resolve(message)));
}

test("a body of 128 kB is read, and one byte more is refused with the limit", async () => {
  const { owner, rawGateway } = await setUpHome();
  const calls = [
    (length: number) => owner.send("PATCH", "/me", '{"language":"en"}'.padEnd(length)),
    (length: number) => rawGateway.send("POST", "/gateway/events", "[]".padEnd(length)),
  ];

  for (const sendBody of calls) {
    expect((await sendBody(LIMITS.bodyBytes)).status).toBe(200);
    expect(await sendBody(LIMITS.bodyBytes + 1)).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining("128 kB") },
    });
  }
});

test("a user's 601st call in a minute is refused until Retry-After has passed", async () => {
  const server = await startTestServer();
  const user = await signUp(server, { hasPushToken: false });
  expect(await collectStatuses(600, () => user.request("GET /me"))).toEqual([200]);
  server.clock.advance(20 * SECOND_MS);

  const response = await user.request("GET /me");

  expect(response).toMatchObject({
    status: 429,
    body: { message: expect.stringContaining("600") },
  });
  expect(response.headers.get("retry-after")).toBe("40");
  server.clock.advance(40 * SECOND_MS);
  expect((await user.request("GET /me")).status).toBe(200);
});

test("a gateway's 601st call in a minute is refused, and another at its address is not", async () => {
  const { server, rawGateway } = await setUpHome();
  const otherHome = await createHome(server);
  server.clock.advance(60 * SECOND_MS);

  expect(await collectStatuses(600, () => rawGateway.pollCommands())).toEqual([200]);

  expect((await rawGateway.pollCommands()).status).toBe(429);
  expect((await otherHome.rawGateway.pollCommands()).status).toBe(200);
});

test("an address past 120 anonymous calls is refused, and its signed-in users are not", async () => {
  const server = await startTestServer();
  const user = (await signUp(server)).withHeaders({ "x-forwarded-for": "192.0.2.1" });

  await exhaustAnonymousCalls(server, () => "192.0.2.1");

  expect(await callAnonymously(server, "192.0.2.1")).toMatchObject({
    status: 429,
    body: { message: expect.stringContaining("120") },
  });
  expect((await user.request("GET /me")).status).toBe(200);
});

test.each<[string, string, (index: number) => string]>([
  ["addresses of one IPv6 /64", "true", (index) => `2001:db8:0:1:${index}::1`],
  ["ports of one address", "true", (index) => `192.0.2.1:${4_000 + index}`],
  ["entries forged before the proxy's", "true", (index) => `198.51.100.${index}, 192.0.2.1`],
  ["hops through listed proxies", "loopback, 10.0.0.0/8", (index) => `192.0.2.1, 10.0.0.${index}`],
])("%s count as one client", async (_, trustProxy, getAddress) => {
  const server = await startTestServer({ env: { TRUST_PROXY: trustProxy } });

  await exhaustAnonymousCalls(server, getAddress);

  expect((await callAnonymously(server, getAddress(200))).status).toBe(429);
  expect((await callAnonymously(server, "2001:db8:0:2::1")).status).toBe(400);
});

test("X-Forwarded-For is ignored by default", async () => {
  const server = await startTestServer({ env: { TRUST_PROXY: "" } });

  await exhaustAnonymousCalls(server, (index) => `192.0.2.${index}`);

  expect((await callAnonymously(server, "198.51.100.1")).status).toBe(429);
});

test("a socket handshake counts against the forwarded address", async () => {
  const server = await startTestServer();

  await exhaustAnonymousCalls(server, () => "192.0.2.1");

  expect(await getHandshakeError(server, "192.0.2.1")).toBe("tooManyAnonymousCalls");
  expect(await getHandshakeError(server, "192.0.2.2")).toBe("notSignedIn");
});
