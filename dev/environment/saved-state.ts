import type { SourceWarning } from "@sillwatch/server";
import type pg from "pg";
import type { FirmwareState } from "../stand-ins/gateway/firmware-state";
import type { GatewayCredentials } from "../stand-ins/gateway/StandInGateway";
import type { SensorDevice } from "../stand-ins/gateway/sensor-device";

export type SavedGateway = {
  credentials: GatewayCredentials;
  state: FirmwareState;
  isPluggedIn: boolean;
  isLinkUp: boolean;
};

/** The stand-ins' state. It is kept in the dev database, so that dropping that resets both. */
export type SavedState = {
  clockOffsetMs: number;
  gateways: SavedGateway[];
  sensors: SensorDevice[];
  warnings: SourceWarning[];
};

export async function loadState(database: pg.Pool): Promise<SavedState | undefined> {
  await database.query(`
    create schema if not exists dev;
    create table if not exists dev.state (id integer primary key, value jsonb not null)`);
  const { rows } = await database.query<{ value: SavedState }>("select value from dev.state");
  return rows[0]?.value;
}

export async function saveState(database: pg.Pool, state: SavedState): Promise<void> {
  await database.query(
    "insert into dev.state values (1, $1) on conflict (id) do update set value = excluded.value",
    [JSON.stringify(state)],
  );
}
