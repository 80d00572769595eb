import type { Language } from "@sillwatch/contract";
import { sql } from "kysely";
import type { EpochMs } from "../../../domain/time";
import type { StoredWeather } from "../../../domain/weather/apply-report";
import type { Database } from "../database";

/** One process's exclusive right to refresh one home's weather. */
export type WeatherClaim = { claimId: string; homeId: string; lat: number; lon: number };

export type ClaimedWeather = StoredWeather & { claimId: string | null; ownerLanguage: Language };

export type RefreshedWeather = StoredWeather & { homeId: string; dueAt: EpochMs };

/** Claims up to `limit` homes that are due by time or by generation. */
export async function claimDueHomes(
  database: Database,
  { now, expiresAt, limit }: { now: EpochMs; expiresAt: EpochMs; limit: number },
): Promise<WeatherClaim[]> {
  const { rows } = await sql<WeatherClaim>`
    with due_by_time as (
      select home_id from home_weather where due_at <= ${now}
      order by due_at limit ${limit} for no key update skip locked
    ), due_by_generation as (
      select home_id from home_weather
      where claim_id is null and generation < (select generation from weather_state)
      order by generation limit ${limit} for no key update skip locked
    )
    update home_weather
    set claim_id = gen_random_uuid(),
      due_at = ${expiresAt},
      generation = (select generation from weather_state)
    where home_id = any(array(table due_by_time union all table due_by_generation limit ${limit}))
    returning claim_id, home_id, lat, lon`.execute(database);
  return rows;
}

export async function hasUnexpiredClaims(database: Database, now: EpochMs): Promise<boolean> {
  const row = await database
    .selectFrom("homeWeather")
    .select("dueAt")
    .where("claimId", "is not", null)
    .where("dueAt", ">", now)
    .orderBy("dueAt", "desc")
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

/** Does nothing if the claim was taken over, or the home has moved. */
export async function releaseClaim(
  database: Database,
  { homeId, claimId }: WeatherClaim,
  dueAt: EpochMs,
): Promise<void> {
  await database
    .updateTable("homeWeather")
    .set({ claimId: null, dueAt })
    .where("homeId", "=", homeId)
    .where("claimId", "=", claimId)
    .execute();
}

export function lockClaimedWeather(
  transaction: Database,
  homeIds: string[],
): Promise<ClaimedWeather[]> {
  return transaction
    .selectFrom("homeWeather")
    .innerJoin("homes", "homes.id", "homeWeather.homeId")
    .innerJoin("users", "users.id", "homes.ownerId")
    .select(["claimId", "weather", "warnings", "users.language as ownerLanguage"])
    .where("homeId", "in", homeIds)
    .forNoKeyUpdate("homeWeather")
    .execute();
}

/** Stores each home's weather and releases its claim. */
export async function saveRefreshedWeather(
  transaction: Database,
  rows: RefreshedWeather[],
): Promise<void> {
  await sql`
    update home_weather
    set weather = record.weather, warnings = record.warnings, due_at = "dueAt", claim_id = null
    from json_to_recordset(${JSON.stringify(rows)})
      as record ("homeId" uuid, weather json, warnings json, "dueAt" bigint)
    where home_id = "homeId"`.execute(transaction);
}

export async function incrementWeatherGeneration(database: Database): Promise<void> {
  await database.updateTable("weatherState").set({ generation: sql`generation + 1` }).execute();
}
