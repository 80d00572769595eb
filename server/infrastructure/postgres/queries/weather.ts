import type { Weather } from "@sillwatch/contract";
import type { WarningRecord } from "../../../domain/weather/warning";
import type { Database } from "../database";

export type StoredWeather = { weather: Weather | null; warnings: WarningRecord[] };

export async function readWeather(database: Database, homeId: string): Promise<StoredWeather> {
  const row = await database
    .selectFrom("homeWeather")
    .select(["weather", "warnings"])
    .where("homeId", "=", homeId)
    .executeTakeFirst();
  return row ?? { weather: null, warnings: [] };
}

/** A `dueAt` of 0 puts the first fetch ahead of any backlog of periodic refreshes. */
export async function insertWeather(
  transaction: Database,
  position: { homeId: string; lat: number; lon: number },
  warnings: WarningRecord[],
): Promise<void> {
  await transaction
    .insertInto("homeWeather")
    .values({ ...position, warnings: JSON.stringify(warnings), dueAt: 0, generation: 0 })
    .execute();
}

/** Returns the warnings that the deleted row held. */
export async function deleteWeather(
  transaction: Database,
  homeId: string,
): Promise<WarningRecord[]> {
  const row = await transaction
    .deleteFrom("homeWeather")
    .where("homeId", "=", homeId)
    .returning("warnings")
    .executeTakeFirst();
  return row?.warnings ?? [];
}
