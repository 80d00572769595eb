import { once } from "node:events";
import { request } from "node:http";
import { Readable } from "node:stream";
import { LIMITS } from "@sillwatch/contract";
import { expect, test } from "vitest";
import { setUpHome } from "../harness";

function postBody({ server, rawGateway }, body, { path = "/gateway/events", headers = {} } = {}) {
  const options = { method: "POST", headers: { ...rawGateway.headers, ...headers }, body };
  return fetch(`${server.url}${path}`, { ...options, duplex: "half" });
}

function encodeOpening({ gateway, sensor }) {
  return JSON.stringify({
    serial: gateway.credentials.serial,
    sensor: sensor.serial,
    type: "open",
  });
}

test.each([
  ["a byte order mark", "\uFEFF", {}],
  ["a query string", "", { path: "/gateway/events?attempt=2" }],
  ["curl's default type", "", { headers: { "content-type": "application/x-www-form-urlencoded" } }],
])("a detection with %s is stored", async (_, prefix, options) => {
  const fixture = await setUpHome();

  await postBody(fixture, prefix + encodeOpening(fixture), options);

  expect(await fixture.home.getEvents("open")).toHaveLength(1);
});

test("a detection whose request line holds the whole URL is stored", async () => {
  const fixture = await setUpHome();
  const url = `${fixture.server.url}/gateway/events`;
  const options = { method: "POST", path: url, headers: fixture.rawGateway.headers };

  await once(request(url, options).end(encodeOpening(fixture)), "close");

  expect(await fixture.home.getEvents("open")).toHaveLength(1);
});

test("a character that is split between chunks is kept", async () => {
  const fixture = await setUpHome();
  const heartbeat = {
    serial: fixture.gateway.credentials.serial,
    type: "heartbeat",
    firmware: "第2版",
  };
  const chunks = [...Buffer.from(JSON.stringify(heartbeat))].map((byte) => Buffer.of(byte));

  await postBody(fixture, Readable.from(chunks));

  expect((await fixture.home.getDashboard()).gateway.firmware).toBe("第2版");
});

test("a chunked body past the limit is refused", async () => {
  const fixture = await setUpHome();
  const body = Buffer.from(encodeOpening(fixture).padEnd(LIMITS.bodyBytes + 1));

  const response = await postBody(fixture, Readable.from([body]));

  expect(response.status).toBe(413);
});

test.each(["", "{"])("the body %j is refused as malformed", async (body) => {
  const response = await postBody(await setUpHome(), body);

  expect(response.status).toBe(400);
  expect(await response.json()).toMatchObject({ code: "malformedRequest" });
});
