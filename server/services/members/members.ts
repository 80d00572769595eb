import type { RouteResponses } from "@sillwatch/contract";
import { createInvalidateBroadcast } from "../../domain/broadcast";
import { RefusalError } from "../../domain/RefusalError";
import { toIsoDateTime } from "../../domain/time";
import { deleteMembership, readMembers } from "../../infrastructure/postgres/queries/members";
import type { HomeCaller } from "../access";
import type { ServiceContext } from "../context";
import { updateHome } from "../homes/home-state";
import { getReachableChannels } from "../notifications/reachability";

export async function listMembers(
  context: ServiceContext,
  { homeId }: HomeCaller,
): Promise<RouteResponses["GET /homes/:homeId/members"]> {
  const rows = await readMembers(context.database, homeId);
  const channelsByUser = await getReachableChannels(context, homeId);
  const members = rows.map((row) => ({
    ...row,
    joinedAt: toIsoDateTime(row.joinedAt),
    reachableBy: channelsByUser.get(row.userId) ?? [],
  }));
  return { members };
}

/** The owner removes a member, or a member leaves. */
export async function removeMember(
  context: ServiceContext,
  caller: HomeCaller,
  { homeId, userId }: { homeId: string; userId: string },
): Promise<void> {
  const isLeaving = userId === caller.userId;
  if (isLeaving && caller.role === "owner") throw new RefusalError("ownerCannotLeave");
  if (!isLeaving && caller.role !== "owner") throw new RefusalError("ownerOnly");

  await updateHome(context, homeId, async ({ broadcasts }, transaction) => {
    const wasMember = await deleteMembership(transaction, homeId, userId);
    if (!wasMember) throw new RefusalError("memberNotFound");
    broadcasts.push({ kind: "memberRemoved", homeId, userId }, createInvalidateBroadcast(homeId));
  });
}
