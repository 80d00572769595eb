import { WARNING_SEVERITIES, type WeatherWarning } from "@sillwatch/contract";
import { isFuture } from "@/domain/protection";

/** Returns the unexpired warnings, most severe first. */
export function getActiveWarnings(warnings: WeatherWarning[], nowMs: number): WeatherWarning[] {
  return warnings
    .filter(({ expires }) => isFuture(expires, nowMs))
    .sort((left, right) => getSeverityRank(right) - getSeverityRank(left));
}

function getSeverityRank({ severity }: WeatherWarning): number {
  return (WARNING_SEVERITIES as readonly string[]).indexOf(severity);
}
