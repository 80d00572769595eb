import {
  type HomeWithRole,
  LIMITS,
  type RouteInput,
  type RouteResponses,
} from "@sillwatch/contract";
import { v7 as createId } from "uuid";
import type { Broadcast } from "../../domain/broadcast";
import { changeHomeSettings, createHomeRecord } from "../../domain/home/home-settings";
import { RefusalError } from "../../domain/RefusalError";
import { toIsoDateTime } from "../../domain/time";
import { toHome, toHomeSummary } from "../../domain/views/home-view";
import { publishBroadcasts } from "../../infrastructure/postgres/broadcast-channel";
import { readHomesWithoutSensors } from "../../infrastructure/postgres/home-store/read-states";
import {
  deleteHomeRow,
  insertHome,
  listHomeOverviews,
  lockOwnedHomeCount,
} from "../../infrastructure/postgres/queries/homes";
import { resolveTimeZone } from "../../infrastructure/time-zones";
import type { Caller, HomeCaller } from "../access";
import type { ServiceContext } from "../context";
import { resetWeather, scheduleWeatherRefresh } from "../weather/schedule-refresh";
import { applyHomeRule } from "./home-state";

export async function listHomes(
  { database, pool, clock }: ServiceContext,
  caller: Caller,
): Promise<RouteResponses["GET /homes"]> {
  const overviews = await listHomeOverviews(database, caller.userId);
  const homeIds = overviews.map(({ homeId }) => homeId);
  const states = await readHomesWithoutSensors(pool, homeIds);
  const statesById = new Map(states.map((state) => [state.home.id, state]));
  const now = clock.now();
  const homes = overviews.flatMap((overview) => {
    const state = statesById.get(overview.homeId);
    return state ? toHomeSummary(state, overview, now) : [];
  });
  return { homes, serverTime: toIsoDateTime(now) };
}

export function createHome(
  { database, clock }: ServiceContext,
  { userId }: Caller,
  input: RouteInput<"POST /homes">,
): Promise<HomeWithRole> {
  const settings = { ...input, timezone: resolveTimeZone(input.timezone) };
  const home = createHomeRecord({ id: createId(), ownerId: userId }, settings, clock.now());

  return database.transaction().execute(async (transaction) => {
    const ownedHomeCount = await lockOwnedHomeCount(transaction, userId);
    if (ownedHomeCount >= LIMITS.ownedHomesPerUser) throw new RefusalError("homeLimit");

    await insertHome(transaction, home);
    await scheduleWeatherRefresh(transaction, home, home.createdAt);
    await publishBroadcasts(transaction, [{ kind: "memberAdded", homeId: home.id, userId }]);
    return { ...toHome({ home, gateway: null, sensors: [] }), role: "owner" };
  });
}

export function updateHomeSettings(
  context: ServiceContext,
  caller: HomeCaller,
  input: RouteInput<"PATCH /homes/:homeId">,
): Promise<HomeWithRole> {
  const changes = input.timezone ? { ...input, timezone: resolveTimeZone(input.timezone) } : input;

  return applyHomeRule(context, caller, async (decision, _caller, transaction) => {
    changeHomeSettings(decision, changes);
    const { home } = decision.state;
    const { lat, lon } = decision.previousState.home;
    if (home.lat !== lat || home.lon !== lon) await resetWeather(decision, transaction);
  });
}

/** Unpairs the home's devices at once. Its events become unreadable, and the sweep deletes them. */
export function deleteHome({ database }: ServiceContext, { homeId }: HomeCaller): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const deleted = await deleteHomeRow(transaction, homeId);
    if (!deleted) throw new RefusalError("homeNotFound");

    await publishBroadcasts(transaction, [
      ...deleted.members.map(
        ({ userId }): Broadcast => ({ kind: "memberRemoved", homeId, userId }),
      ),
      ...deleted.gateways.map(({ serial }): Broadcast => ({ kind: "gatewayChanged", serial })),
    ]);
  });
}
