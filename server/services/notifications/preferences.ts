import type { Preferences, RouteInput } from "@sillwatch/contract";
import { createInvalidateBroadcast } from "../../domain/broadcast";
import { toPreferences } from "../../domain/notifications/preferences";
import {
  mergePreferenceOverrides,
  readPreferenceOverrides,
} from "../../infrastructure/postgres/queries/preferences";
import type { HomeCaller } from "../access";
import type { ServiceContext } from "../context";
import { updateHome } from "../homes/home-state";

export async function getPreferences(
  { database }: ServiceContext,
  caller: HomeCaller,
): Promise<Preferences> {
  return toPreferences(await readPreferenceOverrides(database, caller));
}

export function updatePreferences(
  context: ServiceContext,
  caller: HomeCaller,
  { push = {}, mail = {} }: RouteInput<"PATCH /homes/:homeId/preferences">,
): Promise<Preferences> {
  return updateHome(context, caller.homeId, async ({ broadcasts }, transaction) => {
    // Other members see the change as this member's `reachableBy`.
    broadcasts.push(createInvalidateBroadcast(caller.homeId));
    return toPreferences(await mergePreferenceOverrides(transaction, caller, { push, mail }));
  });
}
