import type { HomeRecord } from "../../../domain/home/state";
import { RefusalError } from "../../../domain/RefusalError";
import type { Database } from "../database";

export type HomeHeader = Pick<HomeRecord, "id" | "name" | "timezone">;

/** Reads what a report needs of its home, without the devices. */
export function getHomeHeader(database: Database, homeId: string): Promise<HomeHeader> {
  return database
    .selectFrom("homes")
    .select(["id", "name", "timezone"])
    .where("id", "=", homeId)
    .executeTakeFirstOrThrow(() => new RefusalError("homeNotFound"));
}
