import { WEATHER_REFRESH_INTERVAL_MS } from "@sillwatch/contract";
import type { Decision } from "../../domain/home/decision";
import type { EpochMs } from "../../domain/time";
import { applyWeatherReport } from "../../domain/weather/apply-report";
import type { ParsedReport } from "../../domain/weather/parse-report";
import { formatAnnouncement } from "../../i18n/announcements";
import type { Database } from "../../infrastructure/postgres/database";
import {
  lockClaimedWeather,
  type RefreshedWeather,
  saveRefreshedWeather,
  type WeatherClaim,
} from "../../infrastructure/postgres/queries/weather-claims";
import type { ServiceContext } from "../context";
import { updateHomes } from "../homes/home-state";

export type FetchedReport = { claim: WeatherClaim; claimedAt: EpochMs; report: ParsedReport };

/** Commits each report whose claim still holds: its home has neither moved nor been deleted. */
export async function commitReports(
  context: ServiceContext,
  reports: FetchedReport[],
): Promise<void> {
  const remainingIds = new Set(reports.map(({ claim }) => claim.homeId));
  function decide(decisions: Decision[], transaction: Database): Promise<void> {
    for (const { state } of decisions) remainingIds.delete(state.home.id);
    return applyReports(decisions, transaction, reports);
  }
  await updateHomes(context, [...remainingIds], decide, "skip");
  // One at a time, so that no other home stays locked during the wait.
  for (const homeId of remainingIds) await updateHomes(context, [homeId], decide);
}

async function applyReports(
  decisions: Decision[],
  transaction: Database,
  reports: FetchedReport[],
): Promise<void> {
  if (decisions.length === 0) return;
  const homeIds = decisions.map(({ state }) => state.home.id);
  const storedRows = await lockClaimedWeather(transaction, homeIds);
  const refreshedRows: RefreshedWeather[] = [];
  for (const { claim, claimedAt, report } of reports) {
    const decision = decisions.find(({ state }) => state.home.id === claim.homeId);
    const stored = storedRows.find(({ claimId }) => claimId === claim.claimId);
    if (!decision || !stored) continue;

    const refreshed = applyWeatherReport(decision, stored, report, (warning) =>
      formatAnnouncement(warning, stored.ownerLanguage),
    );
    const dueAt = claimedAt + WEATHER_REFRESH_INTERVAL_MS;
    refreshedRows.push({ ...refreshed, homeId: claim.homeId, dueAt });
  }
  await saveRefreshedWeather(transaction, refreshedRows);
}
