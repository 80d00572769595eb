import { MINUTE_MS, ROUTE_SCHEMAS } from "@sillwatch/contract";
import fc from "fast-check";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import type { ApiResponse } from "../../dev/ApiClient";
import { TestServer } from "../harness";
import {
  createMalformedFields,
  malformedBody,
  malformedText,
  malformedValue,
  SEED,
} from "./arbitraries";
import { createRouteFixture, ROUTE_KEYS, type RouteFixture } from "./route-table";

let server: TestServer;
let sharedFixture: RouteFixture;

beforeAll(async () => {
  server = await TestServer.start();
  sharedFixture = await createRouteFixture(server);
});
// Starts a new window of the call limits, whose refusals would hide a failure.
beforeEach(() => server.advanceTime(MINUTE_MS));
afterAll(() => server.close());

function expectNoServerError({ status, body }: ApiResponse<unknown>): void {
  expect(status).toBeLessThan(500);
  if (status < 400) return;
  expect(body).toMatchObject({
    code: expect.not.stringMatching(/^(notSignedIn|tooMany\w*Calls)$/),
    message: expect.any(String),
  });
}

test.each(Object.entries(ROUTE_SCHEMAS))("%s survives malformed fields", async (key, schema) => {
  const isQuery = key.startsWith("GET ");
  const { clients, getValues } = isQuery ? sharedFixture : await createRouteFixture(server);
  const value = isQuery ? malformedText : malformedValue;

  await fc.assert(
    fc.asyncProperty(createMalformedFields(Object.keys(schema.fields), value), async (fields) => {
      expectNoServerError(await clients.owner.request(key, { ...getValues(key), ...fields }));
    }),
    { seed: SEED, numRuns: 100 },
  );
});

test.each(ROUTE_KEYS.filter((key) => key.includes(":")))(
  "%s refuses malformed path parameters",
  async (key) => {
    const { clients, getValues } = sharedFixture;
    const names = [...key.matchAll(/:(\w+)/g)].map(([, name]) => name);

    await fc.assert(
      fc.asyncProperty(createMalformedFields(names, malformedText), async (parameters) => {
        const response = await clients.owner.request(key, { ...getValues(key), ...parameters });
        expectNoServerError(response);
        expect([400, 404]).toContain(response.status);
      }),
      { seed: SEED, numRuns: 12 },
    );
  },
);

test.each(ROUTE_KEYS.filter((key) => !key.startsWith("GET ")))(
  "%s survives malformed bodies",
  async (key) => {
    const isDestructive = /^DELETE |logout/.test(key);
    const { clients, getValues } = isDestructive ? await createRouteFixture(server) : sharedFixture;
    const [method, path] = key.replace(/:(\w+)/g, (_, name) => getValues(key)[name]).split(" ");

    await fc.assert(
      fc.asyncProperty(malformedBody, async (body) => {
        expect((await clients.owner.send(method, path, body)).status).toBeLessThan(500);
      }),
      { seed: SEED, numRuns: 12 },
    );
  },
);

test.each(ROUTE_KEYS.filter((key) => key.startsWith("GET ")))(
  "%s survives repeated and badly encoded query parameters",
  async (key) => {
    const { clients, getValues } = sharedFixture;
    const [, path] = key.replace(/:(\w+)/g, (_, name) => getValues(key)[name]).split(" ");
    const names = [...Object.keys(ROUTE_SCHEMAS[key]?.fields ?? {}), "__proto__", "constructor"];

    for (const name of names) {
      for (const query of [`${name}=1&${name}=2`, `${name}=%E0%A4%A`, `${name}[a]=1`, name]) {
        expectNoServerError(await clients.owner.send("GET", `${path}?${query}`));
      }
    }
  },
);

test.each(["GET /homes/:homeId/events", "GET /homes/:homeId/events.csv"] as const)(
  "%s survives edited cursors",
  async (key) => {
    const { owner } = sharedFixture.clients;
    const { homeId } = sharedFixture.getValues(key);
    const { nextCursor } = await owner.call("GET /homes/:homeId/events", { homeId, limit: 1 });
    const insertion = fc.oneof(malformedText, fc.stringMatching(/^-?\d{1,20}$/));
    const edit = fc.tuple(fc.constantFrom("utf8", "base64url"), fc.nat(50), fc.nat(14), insertion);

    await fc.assert(
      fc.asyncProperty(edit, async ([encoding, index, deleteCount, text]) => {
        const characters = [...Buffer.from(nextCursor, encoding).toString()];
        const editedText = characters.toSpliced(index, deleteCount, text).join("");
        const cursor = Buffer.from(editedText).toString(encoding);
        expectNoServerError(await owner.request(key, { homeId, cursor }));
      }),
      { seed: SEED, numRuns: 200 },
    );
  },
);
