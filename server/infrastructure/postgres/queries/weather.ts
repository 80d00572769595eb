import type { EpochMs } from "../../../domain/time";
import type { StoredWeather } from "../../../domain/weather/apply-report";
import type { WarningRecord } from "../../../domain/weather/warning";
import type { Database } from "../database";

export async function readWeather(database: Database, homeId: string): Promise<StoredWeather> {
  const row = await database
    .selectFrom("homeWeather")
    .select(["weather", "warnings"])
    .where("homeId", "=", homeId)
    .executeTakeFirst();
  return row ?? { weather: null, warnings: [] };
}

export async function insertWeather(
  transaction: Database,
  schedule: { homeId: string; lat: number; lon: number; dueAt: EpochMs },
  warnings: WarningRecord[],
): Promise<void> {
  await transaction
    .insertInto("homeWeather")
    .values({ ...schedule, warnings: JSON.stringify(warnings), generation: 0 })
    .execute();
}

/** Leaves a fetch in flight alone, because its `dueAt` is the expiry of its claim. */
export async function updateWeatherDueAt(
  transaction: Database,
  homeId: string,
  dueAt: EpochMs,
): Promise<void> {
  await transaction
    .updateTable("homeWeather")
    .set({ dueAt })
    .where("homeId", "=", homeId)
    .where("claimId", "is", null)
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
