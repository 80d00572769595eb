import type pg from "pg";
import type { HomeState } from "../../../domain/home/state";
import { GATEWAY_COLUMNS, HOME_COLUMNS, SENSOR_COLUMNS } from "./columns";
import { buildSelectList } from "./record-sql";

type Connection = pg.Pool | pg.PoolClient;

const STATEMENTS = {
  readHomes: buildStatesSql("id = any($1)", "true"),
  readHomesWithoutSensors: buildStatesSql("id = any($1)", "false"),
  // A pause can end in any decision, and that changes every watch-over sensor.
  readGatewayHomes: buildStatesSql(
    "id = any(array(select home_id from gateways where serial = any($1)))",
    '$2::text[] is null or serial = any($2) or home."watchOverPausedUntil" is not null',
  ),
};

export function readHomeStates(connection: Connection, homeIds: string[]): Promise<HomeState[]> {
  return queryStates(connection, "readHomes", [homeIds]);
}

/** Each state's `sensors` is empty. */
export function readHomesWithoutSensors(pool: pg.Pool, homeIds: string[]): Promise<HomeState[]> {
  return queryStates(pool, "readHomesWithoutSensors", [homeIds]);
}

/** `sensorSerials` leaves out the other sensors, for decisions that do not involve them. */
export function readGatewayHomeStates(
  client: pg.PoolClient,
  gatewaySerials: string[],
  sensorSerials: string[] | null,
): Promise<HomeState[]> {
  return queryStates(client, "readGatewayHomes", [gatewaySerials, sensorSerials]);
}

async function queryStates(
  connection: Connection,
  name: keyof typeof STATEMENTS,
  values: unknown[],
): Promise<HomeState[]> {
  const { rows } = await connection.query<HomeState>({ name, text: STATEMENTS[name], values });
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
