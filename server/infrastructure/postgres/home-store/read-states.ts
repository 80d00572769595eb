import type pg from "pg";
import type { HomeState } from "../../../domain/home/state";
import { GATEWAY_COLUMNS, HOME_COLUMNS, SENSOR_COLUMNS } from "./columns";
import { buildSelectList } from "./record-sql";

const HOME_CONDITIONS = {
  id: "id = any($1)",
  gatewaySerial: "id in (select home_id from gateways where serial = any($1))",
};

export type HomeKey = keyof typeof HOME_CONDITIONS;

const SELECT_STATES_SQL = `
  select
    to_json(home) as home,
    (select to_json(gateway)
      from (select ${buildSelectList(GATEWAY_COLUMNS)} from gateways where home_id = home.id) gateway
    ) as gateway,
    (select coalesce(json_agg(sensor), '[]')
      from (
        select ${buildSelectList(SENSOR_COLUMNS)} from sensors where home_id = home.id order by id
      ) sensor
    ) as sensors
  from (select ${buildSelectList(HOME_COLUMNS)} from homes) home`;

export async function readHomeStates(
  connection: pg.Pool | pg.PoolClient,
  key: HomeKey,
  values: string[],
): Promise<HomeState[]> {
  const { rows } = await connection.query<HomeState>({
    name: `read-homes-by-${key}`,
    text: `${SELECT_STATES_SQL} where ${HOME_CONDITIONS[key]}`,
    values: [values],
  });
  return rows;
}

/**
 * Locks the homes in id order, which rules out deadlocks, and reads their states. The read is a
 * second statement so that it sees what the previous holder of a lock committed.
 */
export async function lockHomeStates(
  client: pg.PoolClient,
  key: HomeKey,
  values: string[],
): Promise<HomeState[]> {
  const [locked, states] = await Promise.all([
    client.query<{ id: string }>({
      name: `lock-homes-by-${key}`,
      text: `select id from homes where ${HOME_CONDITIONS[key]} order by id for no key update`,
      values: [values],
    }),
    readHomeStates(client, key, values),
  ]);
  const lockedIds = new Set(locked.rows.map(({ id }) => id));
  // A gateway can be claimed between the two statements.
  const areAllLocked = states.every(({ home }) => lockedIds.has(home.id));
  return areAllLocked ? states : lockHomeStates(client, key, values);
}
