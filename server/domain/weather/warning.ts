import type { WeatherWarning } from "@sillwatch/contract";
import type { HomeRecord } from "../home/state";
import { type EpochMs, toIsoDateTime } from "../time";

export type WarningContent = {
  id: string;
  headline: string;
  event: string;
  severity: string;
  area: string | null;
  effectiveAt: EpochMs;
  expiresAt: EpochMs;
};

/** What a home knows of one of the source's warning ids. */
export type WarningRecord = WarningContent & {
  /** Shared by the ids under which the source repeats one warning. A series is announced once. */
  seriesId: string;
  /** `pending` until the home has a gateway; `skipped` if voice warnings were off. */
  announcement: "pending" | "queued" | "skipped";
  /** An ended record is kept for a while, so that its id is not new if it comes back. */
  hasEnded: boolean;
};

export function isWarningActive(warning: WarningRecord, now: EpochMs): boolean {
  return !warning.hasEnded && warning.expiresAt > now;
}

export function hasSameText(left: WarningContent, right: WarningContent): boolean {
  return (
    left.headline === right.headline &&
    left.event === right.event &&
    left.severity === right.severity &&
    left.area === right.area
  );
}

/** Returns the active warnings. Of those with the same text, it keeps the one that expires last. */
export function listVisibleWarnings(warnings: WarningRecord[], now: EpochMs): WarningRecord[] {
  const activeWarnings = warnings.filter((warning) => isWarningActive(warning, now));
  const latestFirst = [...activeWarnings].sort((left, right) => right.expiresAt - left.expiresAt);
  return activeWarnings.filter(
    (warning) => warning === latestFirst.find((other) => hasSameText(warning, other)),
  );
}

export function toWeatherWarning(home: HomeRecord, warning: WarningRecord): WeatherWarning {
  return {
    id: warning.id,
    homeId: home.id,
    headline: warning.headline,
    event: warning.event,
    severity: warning.severity,
    area: warning.area ?? home.area,
    effective: toIsoDateTime(warning.effectiveAt),
    expires: toIsoDateTime(warning.expiresAt),
    announced: warning.announcement === "queued",
  };
}
