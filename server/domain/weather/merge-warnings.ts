import { DAY_MS, WARNING_SEVERITIES } from "@sillwatch/contract";
import type { EpochMs } from "../time";
import type { ParsedReport, ParsedWarning } from "./parse-report";
import { hasSameText, isWarningActive, type WarningRecord } from "./warning";

/** How long after its expiry a warning's id is still recognized. */
const RECORD_RETENTION_MS = DAY_MS;
const MAX_RECORD_COUNT = 100;
const SEVERITIES: readonly string[] = WARNING_SEVERITIES;

type MergeOptions = { now: EpochMs; voiceWarnings: boolean; createId(): string };

export type MergeResult = {
  /** Every record to store. */
  warnings: WarningRecord[];
  /** Those of `warnings` that are new or were raised. */
  newWarnings: WarningRecord[];
};

/** Decides which of the report's warnings are new, which continue a known one, and which ended. */
export function mergeWarnings(
  storedWarnings: WarningRecord[],
  report: Pick<ParsedReport, "warnings" | "isComplete">,
  { now, voiceWarnings, createId }: MergeOptions,
): MergeResult {
  const currentWarnings: WarningRecord[] = [];
  const newWarnings: WarningRecord[] = [];
  for (const warning of report.warnings) {
    if (warning.expiresAt <= now || isSuperseded(warning, report.warnings)) continue;

    const predecessor = findPredecessor(warning, [...storedWarnings, ...newWarnings], now);
    const { replaces: _replaces, ...content } = warning;
    const record: WarningRecord = {
      ...content,
      seriesId: predecessor?.seriesId ?? createId(),
      announcement: predecessor?.announcement ?? (voiceWarnings ? "pending" : "skipped"),
      hasEnded: false,
    };
    currentWarnings.push(record);
    if (!predecessor) newWarnings.push(record);
  }

  const mentionedIds = new Set(report.warnings.flatMap(({ id, replaces }) => [id, ...replaces]));
  const otherWarnings = storedWarnings
    .filter(({ id }) => !currentWarnings.some((current) => current.id === id))
    .filter(({ expiresAt }) => expiresAt + RECORD_RETENTION_MS > now)
    .map((warning) => ({
      ...warning,
      hasEnded: warning.hasEnded || report.isComplete || mentionedIds.has(warning.id),
    }));
  const warnings = [...currentWarnings, ...otherWarnings].slice(0, MAX_RECORD_COUNT);
  return { warnings, newWarnings };
}

/** Two warnings that claim to replace each other both stay. */
function isSuperseded(warning: ParsedWarning, reportWarnings: ParsedWarning[]): boolean {
  return reportWarnings.some(
    (other) => other.replaces.includes(warning.id) && !warning.replaces.includes(other.id),
  );
}

/** Returns the known warning that `warning` updates or repeats at no higher severity. */
function findPredecessor(
  warning: ParsedWarning,
  knownWarnings: WarningRecord[],
  now: EpochMs,
): WarningRecord | undefined {
  const referenced = knownWarnings.filter(
    ({ id }) => id === warning.id || warning.replaces.includes(id),
  );
  // An ended warning's higher severity must not hide a rise from the active one's.
  const active = referenced.filter((known) => isWarningActive(known, now));
  const candidates = active.length > 0 ? active : referenced;
  return (
    candidates.find((known) => !isSeverityRaised(known.severity, warning.severity)) ??
    knownWarnings.find((known) => isWarningActive(known, now) && hasSameText(known, warning))
  );
}

/** A change to or from an unknown word cannot be ranked, so it counts as raised. */
function isSeverityRaised(previous: string, next: string): boolean {
  if (previous === next) return false;
  return !SEVERITIES.includes(next) || SEVERITIES.indexOf(next) > SEVERITIES.indexOf(previous);
}
