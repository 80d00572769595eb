import type pg from "pg";
import type { HomeState } from "../../../domain/home/state";
import { GATEWAY_COLUMNS, HOME_COLUMNS, SENSOR_COLUMNS } from "./columns";
import { buildSelectList } from "./record-sql";

type Connection = pg.Pool | pg.PoolClient;

/** `sensorSerials` leaves out the other sensors, for decisions that do not involve them. */
export type MessageScope = { sensorSerials: string[] | null; deduplicationKeys: string[] };

/** `storedKeys` holds those of the scope's deduplication keys that the home's events have. */
export type GatewayHomeState = HomeState & { storedKeys: string[] };

const GATEWAY_STATES_SQL = buildStatesSql(
  "id = any(array(select home_id from gateways where serial = any($1)))",
  // A pause can end in any decision, and that changes every watch-over sensor.
  '$2::text[] is null or serial = any($2) or home."watchOverPausedUntil" is not null',
);

const STATEMENTS = {
  readHomes: buildStatesSql("id = any($1)", "true"),
  readHomesWithoutSensors: buildStatesSql("id = any($1)", "false"),
  readGatewayHomes: `
    with stored as materialized (
      select home_id::text, deduplication_key as key from events where deduplication_key = any($3)
    )
    select *, array(select key from stored where home_id = home->>'id') as "storedKeys"
    from (${GATEWAY_STATES_SQL} offset 0) as state`,
};

export function readHomeStates(connection: Connection, homeIds: string[]): Promise<HomeState[]> {
  return queryStates(connection, "readHomes", [homeIds]);
}

/** Each state's `sensors` is empty. */
export function readHomesWithoutSensors(pool: pg.Pool, homeIds: string[]): Promise<HomeState[]> {
  return queryStates(pool, "readHomesWithoutSensors", [homeIds]);
}

export function readGatewayHomeStates(
  client: pg.PoolClient,
  gatewaySerials: string[],
  { sensorSerials, deduplicationKeys }: MessageScope,
): Promise<GatewayHomeState[]> {
  return queryStates(client, "readGatewayHomes", [
    gatewaySerials,
    sensorSerials,
    deduplicationKeys,
  ]);
}

async function queryStates<State extends HomeState>(
  connection: Connection,
  name: keyof typeof STATEMENTS,
  values: unknown[],
): Promise<State[]> {
  const { rows } = await connection.query<State>({ name, text: STATEMENTS[name], values });
  return rows;
}

function buildStatesSql(homeCondition: string, sensorCondition: string): string {
  return `
    select
      to_json(home) as home,
      (select to_json(gateway)
        from (select ${buildSelectList(GATEWAY_COLUMNS)} from gateways where home_id = home.id) gateway
      ) as gateway,
      (select coalesce(json_agg(sensor), '[]')
        from (
          select ${buildSelectList(SENSOR_COLUMNS)} from sensors
          where home_id = home.id and (${sensorCondition}) order by id
        ) sensor
      ) as sensors
    from (select ${buildSelectList(HOME_COLUMNS)} from homes) home
    where ${homeCondition}`;
}
