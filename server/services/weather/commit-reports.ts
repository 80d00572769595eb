import { WEATHER_REFRESH_INTERVAL_MS } from "@sillwatch/contract";
import type { EpochMs } from "../../domain/time";
import { applyWeatherReport } from "../../domain/weather/apply-report";
import type { ParsedReport } from "../../domain/weather/parse-report";
import { formatAnnouncement } from "../../i18n/announcements";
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
export function commitReports(context: ServiceContext, reports: FetchedReport[]): Promise<void> {
  const homeIds = reports.map(({ claim }) => claim.homeId);
  return updateHomes(context, homeIds, async (decisions, transaction) => {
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
  });
}
