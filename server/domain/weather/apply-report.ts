import type { Weather, WeatherWarning } from "@sillwatch/contract";
import { createHomeBroadcast, createInvalidateBroadcast } from "../broadcast";
import { type Decision, queueNotice, recordEvent } from "../home/decision";
import { toIsoDateTime } from "../time";
import {
  type AnnouncementFormatter,
  queueAnnouncements,
  updateAnnouncements,
} from "./announcements";
import { mergeWarnings } from "./merge-warnings";
import type { ParsedReport } from "./parse-report";
import { toWeatherWarning, type WarningRecord } from "./warning";

export type StoredWeather = { weather: Weather | null; warnings: WarningRecord[] };

/** Adds the effects of `report` to `decision`, and returns what to store for the home. */
export function applyWeatherReport(
  decision: Decision,
  stored: StoredWeather,
  report: ParsedReport,
  formatAnnouncement: AnnouncementFormatter,
): StoredWeather {
  const { now, createId } = decision;
  const { home } = decision.state;
  const options = { now, createId, voiceWarnings: home.voiceWarnings };
  const { warnings, newWarnings } = mergeWarnings(stored.warnings, report, options);

  queueAnnouncements(decision, warnings, formatAnnouncement);
  updateAnnouncements(decision, warnings);
  for (const warning of newWarnings) publishWarning(decision, toWeatherWarning(home, warning));
  decision.broadcasts.push(createInvalidateBroadcast(home.id));

  const weather = report.weather && { ...report.weather, fetchedAt: toIsoDateTime(now) };
  return { weather: weather ?? stored.weather, warnings };
}

function publishWarning(decision: Decision, warning: WeatherWarning): void {
  const details = { headline: warning.headline, warningSeverity: warning.severity };
  queueNotice(decision, recordEvent(decision, "weatherWarning", { details }));
  decision.broadcasts.push(
    createHomeBroadcast(warning.homeId, { name: "warning:new", payload: warning }),
  );
}
