import { once } from "node:events";
import type { ApiClient } from "../ApiClient";
import type { StandInGateway } from "../stand-ins/gateway/StandInGateway";
import { findMailedCode, type Mailbox } from "../stand-ins/Mailbox";

export type TestLogin = { displayName: string; email: string; password: string };

const PASSWORD = "sillwatch-dev";
const OWNER_LOGIN = { displayName: "Owner", email: "owner@example.com", password: PASSWORD };
const MEMBER_LOGIN = { displayName: "Member", email: "member@example.com", password: PASSWORD };
export const TEST_LOGINS: TestLogin[] = [OWNER_LOGIN, MEMBER_LOGIN];

export const SAMPLE_GATEWAY_SERIAL = "GW7K2M9Q1A4B";

export const SAMPLE_SENSORS = [
  { serial: "SN4X8P2L0C7D", name: "Balcony window", location: "Living room" },
  { serial: "SN7F2Q6Y3G8B", name: "Front door", location: "Entrance", entryDoor: true },
  { serial: "SN3M9A5U8E4R", name: "Kitchen door", location: "Kitchen", watchOverHours: 6 },
];

const MAIL_TIMEOUT_MS = 30_000;

/** Creates the test logins and their home through the public API. */
export async function createSampleHome(
  client: ApiClient,
  mailbox: Mailbox,
  gateway: StandInGateway,
): Promise<void> {
  const owner = await createAccount(client, mailbox, OWNER_LOGIN);
  const member = await createAccount(client, mailbox, MEMBER_LOGIN);

  const { id: homeId } = await owner.call("POST /homes", {
    name: "Maple Street",
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    area: "Setagaya",
    lat: 35.646,
    lon: 139.653,
  });
  const { serial, type, pairingCode } = gateway.credentials;
  await owner.call("POST /homes/:homeId/gateway", { homeId, serial, type, pairingCode });
  await gateway.sync();

  for (const { watchOverHours, ...input } of SAMPLE_SENSORS) {
    const { id: sensorId } = await owner.call("POST /homes/:homeId/sensors", { homeId, ...input });
    if (watchOverHours) {
      await owner.call("PATCH /sensors/:sensorId", { sensorId, watchOver: true, watchOverHours });
    }
  }
  await gateway.sync();

  const { code } = await owner.call("POST /invites", { homeId, email: MEMBER_LOGIN.email });
  await member.call("POST /invites/accept", { code });
}

/** Signs up, and confirms the address with the mailed code. */
async function createAccount(
  client: ApiClient,
  mailbox: Mailbox,
  login: TestLogin,
): Promise<ApiClient> {
  const [session, [mail]] = await Promise.all([
    client.call("POST /auth/signup", login),
    once(mailbox, "received", { signal: AbortSignal.timeout(MAIL_TIMEOUT_MS) }),
  ]);
  const user = client.withToken(session.token);
  await user.call("POST /auth/verify", { code: findMailedCode(mail) });
  return user;
}
