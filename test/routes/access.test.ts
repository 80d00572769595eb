import type { RouteKey } from "@sillwatch/contract";
import { afterAll, beforeAll, expect, test } from "vitest";
import { findMailedCode } from "../../dev/stand-ins/Mailbox";
import { APP_ROUTES } from "../../server/api/routes";
import { type ApiClient, TestServer, TestUser, waitUntil } from "../harness";
import { expectDocumentedResponse, listDocumentedAppRoutes } from "./openapi-validation";
import { createRouteFixture, EXPECTED_ACCESS, ROUTE_KEYS, type RouteFixture } from "./route-table";

const OUTCOMES_BY_ACCESS = {
  public: { anonymous: "ok", stranger: "ok", member: "ok", owner: "ok" },
  user: { anonymous: 401, stranger: "ok", member: "ok", owner: "ok" },
  member: { anonymous: 401, stranger: 404, member: "ok", owner: "ok" },
  owner: { anonymous: 401, stranger: 404, member: 403, owner: "ok" },
};

/** Calls that pass the access rule and that another rule refuses. */
const CONFLICTS: Partial<Record<RouteKey, object>> = {
  "POST /auth/signup": { stranger: 409, member: 409, owner: 409 },
  "POST /invites/accept": { member: 409, owner: 409 },
  "DELETE /me": { owner: 409 },
};

let server: TestServer;
let readOnlyFixture: RouteFixture;

beforeAll(async () => {
  server = await TestServer.start();
  readOnlyFixture = await createRouteFixture(server);
});
afterAll(() => server.close());

/** Returns the values that are valid only for the user of `client`. */
async function getPersonalValues(client: ApiClient, key: RouteKey, homeId: string) {
  if (key === "POST /auth/verify" && client instanceof TestUser) {
    const mail = await waitUntil(() =>
      server.mailbox.getMessagesTo(client.email).find(({ text }) => text.includes("/verify?")),
    );
    return { code: findMailedCode(mail) };
  }
  if (key.endsWith(":testAlertId")) {
    const { body } = await client.request("POST /homes/:homeId/test-alerts", { homeId });
    if ("id" in body) return { testAlertId: body.id };
  }
  return {};
}

test("the access table, the contract and the server hold the same routes", () => {
  const expectedKeys = ROUTE_KEYS.toSorted();
  expect(APP_ROUTES.map(({ key }) => key).sort()).toEqual(expectedKeys);
  expect(listDocumentedAppRoutes().sort()).toEqual(expectedKeys);
});

test.each(ROUTE_KEYS)("%s admits only its callers, and answers as documented", async (key) => {
  const { clients, getValues } = key.startsWith("GET ")
    ? readOnlyFixture
    : await createRouteFixture(server);
  const values = getValues(key);

  const outcomes: Record<string, unknown> = {};
  for (const [role, client] of Object.entries(clients)) {
    const personalValues = await getPersonalValues(client, key, values.homeId);
    const response = await client.request(key, { ...values, ...personalValues });
    expectDocumentedResponse(key, response);
    outcomes[role] = response.status < 300 ? "ok" : response.status;
  }

  expect(outcomes).toEqual({ ...OUTCOMES_BY_ACCESS[EXPECTED_ACCESS[key]], ...CONFLICTS[key] });
});
