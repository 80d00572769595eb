import type { RouteKey } from "@sillwatch/contract";
import type { AccessRule } from "../../server/api/route";
import { createHome, HOME_INPUT, signUp, TEST_PASSWORD, type TestServer } from "../harness";

/** Who may call each route. It is written apart from the server's own rules, which it checks. */
export const EXPECTED_ACCESS: Record<RouteKey, AccessRule> = {
  "POST /auth/signup": "public",
  "POST /auth/login": "public",
  "POST /auth/magic": "public",
  "POST /auth/verify": "user",
  "POST /auth/verify/resend": "user",
  "POST /auth/logout": "user",
  "POST /auth/logout-all": "user",
  "GET /me": "user",
  "PATCH /me": "user",
  "DELETE /me": "user",
  "POST /me/password": "user",
  "POST /push-tokens": "user",
  "DELETE /push-tokens": "user",
  "GET /places": "user",
  "GET /homes": "user",
  "POST /homes": "user",
  "POST /invites/accept": "user",
  "GET /homes/:homeId": "member",
  "GET /sensors/:sensorId/activity": "member",
  "POST /homes/:homeId/arm": "member",
  "POST /homes/:homeId/disarm": "member",
  "GET /alerts/:alertId": "member",
  "POST /alerts/:alertId/silence": "member",
  "POST /alerts/:alertId/review": "member",
  "GET /homes/:homeId/events": "member",
  "GET /homes/:homeId/members": "member",
  "GET /homes/:homeId/preferences": "member",
  "PATCH /homes/:homeId/preferences": "member",
  "POST /homes/:homeId/test-alerts": "member",
  "GET /homes/:homeId/test-alerts/:testAlertId": "member",
  "PATCH /homes/:homeId": "owner",
  "DELETE /homes/:homeId": "owner",
  "POST /homes/:homeId/gateway": "owner",
  "DELETE /homes/:homeId/gateway": "owner",
  "POST /homes/:homeId/sensors": "owner",
  "PATCH /sensors/:sensorId": "owner",
  "DELETE /sensors/:sensorId": "owner",
  "POST /homes/:homeId/walk-test": "owner",
  "POST /homes/:homeId/watch-over-pause": "owner",
  "DELETE /homes/:homeId/watch-over-pause": "owner",
  "GET /homes/:homeId/events.csv": "owner",
  "GET /homes/:homeId/entry-records": "owner",
  "GET /homes/:homeId/entry-records.csv": "owner",
  "POST /invites": "owner",
  "GET /homes/:homeId/invites": "owner",
  "DELETE /homes/:homeId/invites/:inviteId": "owner",
  // `userId` is another member's. With their own, a member leaves.
  "DELETE /homes/:homeId/members/:userId": "owner",
};

export const ROUTE_KEYS = Object.keys(EXPECTED_ACCESS) as RouteKey[];

export type RouteFixture = Awaited<ReturnType<typeof createRouteFixture>>;

/** Creates a disarmed home with an alert and an invite, and valid values for every route's input. */
export async function createRouteFixture(server: TestServer) {
  const { home, homeId, owner, members, gateway, sensor } = await createHome(server, {
    memberCount: 2,
  });
  await home.arm();
  await sensor.strike();
  await home.disarm();
  const [alert] = await home.getEvents("impact");
  const invite = await owner.call("POST /invites", { homeId, email: "invited@example.com" });
  const stranger = await signUp(server);
  const { serial, type, pairingCode } = gateway.credentials;

  const values = {
    ...HOME_INPUT,
    homeId,
    sensorId: sensor.id,
    alertId: alert.id,
    inviteId: invite.id,
    userId: members[1].id,
    testAlertId: (await owner.call("POST /homes/:homeId/test-alerts", { homeId })).id,
    email: stranger.email,
    password: TEST_PASSWORD,
    currentPassword: TEST_PASSWORD,
    newPassword: TEST_PASSWORD,
    token: "device-token",
    platform: "android",
    q: "Tokyo",
    serial,
    pairingCode,
    until: "2026-03-09",
  };
  const overrides: Partial<Record<RouteKey, object>> = {
    "POST /auth/signup": { email: `new-${stranger.email}` },
    "POST /auth/verify": { code: "00000000" },
    "POST /invites/accept": { code: invite.code },
    "POST /homes/:homeId/gateway": { type },
  };
  return {
    clients: { anonymous: server.createClient(), stranger, member: members[0], owner },
    getValues: (key: RouteKey) => ({ ...values, ...overrides[key] }),
  };
}
