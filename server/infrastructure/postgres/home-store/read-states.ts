import type pg from "pg";
import type { HomeState } from "../../../domain/home/state";
import { HAS_SUBSCRIBERS } from "../HomeSubscriptions";
import { GATEWAY_COLUMNS, HOME_COLUMNS, SENSOR_COLUMNS } from "./columns";
import { buildSelectList } from "./record-sql";

type Connection = pg.Pool | pg.PoolClient;

/** `hasSubscribers` is false while no process has a socket in the home. */
export type StoredHome = HomeState & { hasSubscribers: boolean };

const STATEMENTS = {
  readHomes: `select ${buildStoredHomeColumns("true")} from homes where id = any($1)`,
  readHomesWithoutSensors: `select ${buildStoredHomeColumns("false")} from homes where id = any($1)`,
};

export function readHomeStates(connection: Connection, homeIds: string[]): Promise<StoredHome[]> {
  return queryStates(connection, "readHomes", homeIds);
}

/** Each state's `sensors` is empty. */
export function readHomesWithoutSensors(pool: pg.Pool, homeIds: string[]): Promise<HomeState[]> {
  return queryStates(pool, "readHomesWithoutSensors", homeIds);
}

/** Returns the select list that makes a StoredHome of a row of `homes`. */
export function buildStoredHomeColumns(sensorCondition: string): string {
  return `
    (select to_json(home) from (select ${buildSelectList(HOME_COLUMNS)}) home) as home,
    (select to_json(gateway)
      from (select ${buildSelectList(GATEWAY_COLUMNS)} from gateways where home_id = homes.id) gateway
    ) as gateway,
    (select coalesce(json_agg(sensor order by id), '[]')
      from (
        select ${buildSelectList(SENSOR_COLUMNS)} from sensors
        where home_id = homes.id and (${sensorCondition})
      ) sensor
    ) as sensors,
    ${HAS_SUBSCRIBERS} as "hasSubscribers"`;
}

async function queryStates(
  connection: Connection,
  name: keyof typeof STATEMENTS,
  homeIds: string[],
): Promise<StoredHome[]> {
  const query = { name, text: STATEMENTS[name], values: [homeIds] };
  return (await connection.query<StoredHome>(query)).rows;
}
