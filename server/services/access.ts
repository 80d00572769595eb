import { type Language, type Role, UUID_PATTERN } from "@sillwatch/contract";
import { type RefusalCode, RefusalError } from "../domain/RefusalError";
import { findMembership, type HomeResourceTable } from "../infrastructure/postgres/queries/access";
import type { ServiceContext } from "./context";

export type SessionUser = { sessionId: string; userId: string; displayName: string };

/** A signed-in user. `language` is that of the request. */
export type Caller = SessionUser & { language: Language };

/** A caller whose membership of `homeId` has been checked. */
export type HomeCaller = Caller & { homeId: string; role: Role };

export type HomeResource = { table: HomeResourceTable; id: string };

const NOT_FOUND_CODES: Record<HomeResourceTable, RefusalCode> = {
  homes: "homeNotFound",
  sensors: "sensorNotFound",
  events: "alertNotFound",
};

/** Refuses another home's resource exactly like one that does not exist. */
export async function authorizeCaller(
  { pool }: ServiceContext,
  caller: Caller,
  { table, id }: HomeResource,
  requiredRole: Role,
): Promise<HomeCaller> {
  const membership = UUID_PATTERN.test(id)
    ? await findMembership(pool, caller.userId, table, id)
    : undefined;
  if (!membership) throw new RefusalError(NOT_FOUND_CODES[table]);
  if (requiredRole === "owner" && membership.role !== "owner") throw new RefusalError("ownerOnly");
  return { ...caller, ...membership };
}
