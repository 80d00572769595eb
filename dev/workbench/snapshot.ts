import type pg from "pg";
import type { StandIns } from "../environment/StandIns";
import { TEST_LOGINS } from "../environment/sample-home";
import type { Snapshot } from "./protocol";

const MAX_LIST_LENGTH = 30;

export type SnapshotSources = { standIns: StandIns; database: pg.Pool; serverUrl: string };

export async function buildSnapshot(
  { standIns, database, serverUrl }: SnapshotSources,
  isSkipping: boolean,
): Promise<Snapshot> {
  const names = await readNames(database);
  const { clockOffsetMs, gateways, sensors, warnings } = standIns.toSavedState();
  const now = standIns.clock.now();
  const pushes = standIns.push.sent.map(({ userIds, payload }, index) => ({
    index,
    payload,
    recipients: userIds.map((userId) => names.get(userId) ?? "a deleted account"),
  }));
  const mails = standIns.mailbox.messages.map(({ html, ...mail }, index) => ({ ...mail, index }));

  return {
    now,
    clockOffsetMs,
    isSkipping,
    serverUrl,
    logins: TEST_LOGINS,
    gateways: gateways.map((gateway) => ({
      ...gateway,
      homeName: names.get(gateway.credentials.serial) ?? null,
    })),
    sensors: sensors.map((sensor) => ({ ...sensor, name: names.get(sensor.serial) ?? null })),
    activeWarning: warnings.find(({ expires }) => Date.parse(expires) > now) ?? null,
    pushes: pushes.slice(-MAX_LIST_LENGTH).reverse(),
    mails: mails.slice(-MAX_LIST_LENGTH).reverse(),
  };
}

/** Returns the names that only the server knows, keyed by device serial or user id. */
async function readNames(database: pg.Pool): Promise<Map<string, string>> {
  const { rows } = await database.query<{ key: string; name: string }>(`
    select serial as key, homes.name from gateways join homes on homes.id = gateways.home_id
    union all select serial, name from sensors
    union all select id::text, email from users`);
  return new Map(rows.map(({ key, name }) => [key, name]));
}
