import { WEATHER_REFRESH_INTERVAL_MS } from "@sillwatch/contract";
import { createInvalidateBroadcast } from "../../domain/broadcast";
import type { Decision } from "../../domain/home/decision";
import type { HomeRecord } from "../../domain/home/state";
import type { EpochMs } from "../../domain/time";
import { updateAnnouncements } from "../../domain/weather/announcements";
import type { WarningRecord } from "../../domain/weather/warning";
import type { Database } from "../../infrastructure/postgres/database";
import {
  deleteWeather,
  insertWeather,
  readWeather,
  updateWeatherDueAt,
} from "../../infrastructure/postgres/queries/weather";

/** Makes the home's first fetch due at once, if it has a position. */
export async function scheduleWeatherRefresh(
  transaction: Database,
  { id: homeId, lat, lon }: HomeRecord,
  now: EpochMs,
  endedWarnings: WarningRecord[] = [],
): Promise<void> {
  if (lat === null || lon === null) return;
  // Overdue by a whole interval, which puts it ahead of any backlog of periodic refreshes.
  const dueAt = now - WEATHER_REFRESH_INTERVAL_MS;
  await insertWeather(transaction, { homeId, lat, lon, dueAt }, endedWarnings);
}

/**
 * Discards the weather, warnings, announcements and fetch in flight of a home's previous position.
 * The warnings' ids stay known, so one that covers both positions does not notify twice.
 */
export async function resetWeather(decision: Decision, transaction: Database): Promise<void> {
  const { home } = decision.state;
  const warnings = await deleteWeather(transaction, home.id);
  const endedWarnings = warnings.map((warning) => ({ ...warning, hasEnded: true }));
  await scheduleWeatherRefresh(transaction, home, decision.now, endedWarnings);
  updateAnnouncements(decision, endedWarnings);
  decision.broadcasts.push(createInvalidateBroadcast(home.id));
}

/** Brings the refresh forward if a warning has been waiting for a gateway to announce it. */
export async function schedulePendingAnnouncements(
  { state: { home }, now }: Decision,
  transaction: Database,
): Promise<void> {
  const { warnings } = await readWeather(transaction, home.id);
  if (warnings.some(({ announcement }) => announcement === "pending")) {
    await updateWeatherDueAt(transaction, home.id, now);
  }
}
