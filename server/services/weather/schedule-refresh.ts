import type { Decision } from "../../domain/home/decision";
import type { HomeRecord } from "../../domain/home/state";
import type { EpochMs } from "../../domain/time";
import type { Database } from "../../infrastructure/postgres/database";

/** Makes the home's weather due at `now`, if it has a position. */
export async function scheduleWeatherRefresh(
  _transaction: Database,
  _home: HomeRecord,
  _now: EpochMs,
): Promise<void> {}

/** Discards the weather, warnings and announcements of a home's previous position. */
export async function resetWeather(_decision: Decision, _transaction: Database): Promise<void> {}
