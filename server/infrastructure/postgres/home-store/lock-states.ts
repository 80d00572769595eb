import type pg from "pg";
import type { HomeState } from "../../../domain/home/state";
import type { GatewayCredentials } from "../../secrets";
import { runPipelined } from "../pipelining";
import {
  type GatewayHomeState,
  type MessageScope,
  readGatewayHomeStates,
  readHomeStates,
} from "./read-states";

// Each read is a second statement, so that it sees what the previous holder of a lock committed.

/** A batch skips locked homes, so that one stalled transaction delays no other home. */
export type LockMode = "wait" | "skip";

export type GatewayLock = GatewayCredentials & { homeId: string | null; isLocked: boolean };

/** A secret contains its serial, so its hash cannot match the row of another gateway. */
const LOCK_GATEWAY_HOMES_SQL = `
  select serial, secret_hash as "secretHash", home_id as "homeId",
    (select true from homes where id = home_id for no key update skip locked) is true as "isLocked"
  from gateway_devices left join gateways using (serial)
  where serial = any($1) and secret_hash = any($2)`;

/** Locks the homes in id order, which rules out deadlocks, and returns their states. */
export async function lockHomeStates(
  client: pg.PoolClient,
  homeIds: string[],
  mode: LockMode,
): Promise<HomeState[]> {
  const [{ rows }, states] = await runPipelined(client, () => [
    client.query<{ homeId: string }>({
      name: `lock-homes-${mode}`,
      text: `select id as "homeId" from homes where id = any($1) order by id
        for no key update ${mode === "skip" ? "skip locked" : ""}`,
      values: [homeIds],
    }),
    readHomeStates(client, homeIds),
  ]);
  return filterStates(states, rows);
}

/**
 * Returns the gateways whose `credentials` are valid, and the states of those of their homes that
 * it could lock without waiting.
 */
export async function lockGatewayHomeStates(
  client: pg.PoolClient,
  credentials: GatewayCredentials[],
  scope: MessageScope,
): Promise<{ gateways: GatewayLock[]; states: GatewayHomeState[] }> {
  const serials = credentials.map(({ serial }) => serial);
  const [{ rows: gateways }, states] = await runPipelined(client, () => [
    client.query<GatewayLock>({
      name: "lock-gateway-homes",
      text: LOCK_GATEWAY_HOMES_SQL,
      values: [serials, credentials.map(({ secretHash }) => secretHash)],
    }),
    readGatewayHomeStates(client, serials, scope),
  ]);
  const locks = gateways.filter(({ isLocked }) => isLocked);
  return { gateways, states: filterStates(states, locks) };
}

function filterStates<State extends HomeState>(
  states: State[],
  locks: { homeId: string | null }[],
): State[] {
  const lockedIds = new Set(locks.map(({ homeId }) => homeId));
  return states.filter(({ home }) => lockedIds.has(home.id));
}
