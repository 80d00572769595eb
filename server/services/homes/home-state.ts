import type { HomeWithRole } from "@sillwatch/contract";
import type { Decision } from "../../domain/home/decision";
import type { HomeState } from "../../domain/home/state";
import { RefusalError } from "../../domain/RefusalError";
import { toHome } from "../../domain/views/home-view";
import { createClientDatabase, type Database } from "../../infrastructure/postgres/database";
import {
  type HomeStoreContext,
  type LockMode,
  runHomeTransaction,
} from "../../infrastructure/postgres/home-store/home-transaction";
import { readHomeStates } from "../../infrastructure/postgres/home-store/read-states";
import type { HomeCaller } from "../access";
import type { ServiceContext } from "../context";

export async function getHomeState({ pool }: ServiceContext, homeId: string): Promise<HomeState> {
  const [state] = await readHomeStates(pool, [homeId]);
  if (!state) throw new RefusalError("homeNotFound");
  return state;
}

/** Locks those of `homeIds` that exist, runs `decide`, and commits the decisions with its queries. */
export function updateHomes<Result>(
  context: HomeStoreContext,
  homeIds: string[],
  decide: (decisions: Decision[], transaction: Database) => Result | Promise<Result>,
  lockMode: LockMode = "wait",
): Promise<Result> {
  return runHomeTransaction(context, {
    homeIds,
    lockMode,
    decide: (decisions, client) => decide(decisions, createClientDatabase(client)),
  });
}

export function updateHome<Result>(
  context: HomeStoreContext,
  homeId: string,
  decide: (decision: Decision, transaction: Database) => Result | Promise<Result>,
): Promise<Result> {
  return updateHomes(context, [homeId], ([decision], transaction) => {
    if (!decision) throw new RefusalError("homeNotFound");
    return decide(decision, transaction);
  });
}

/** Applies `rule` to the caller's home and returns the resulting home. */
export function applyHomeRule(
  context: ServiceContext,
  caller: HomeCaller,
  rule: (decision: Decision, caller: HomeCaller, transaction: Database) => void | Promise<void>,
): Promise<HomeWithRole> {
  return updateHome(context, caller.homeId, async (decision, transaction) => {
    await rule(decision, caller, transaction);
    return { ...toHome(decision.state), role: caller.role };
  });
}
