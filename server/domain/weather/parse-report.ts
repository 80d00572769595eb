import {
  type CurrentWeather,
  type Forecast,
  WARNING_SEVERITIES,
  WEATHER_CONDITIONS,
  type Weather,
} from "@sillwatch/contract";
import type { EpochMs } from "../time";
import type { WarningContent } from "./warning";

/** In code points. A warning must fit in one broadcast, which is under 8,000 bytes. */
const MAX_LENGTHS = { id: 300, headline: 300, event: 100, area: 200, keyword: 40 };
const MAX_WARNING_COUNT = 50;
const MAX_REPLACED_ID_COUNT = 100;
const MAX_ABSOLUTE_TEMPERATURE_C = 100;

export type ParsedWarning = WarningContent & { replaces: string[] };

export type ParsedReport = {
  /** Null if the current conditions or either forecast was invalid. */
  weather: Omit<Weather, "fetchedAt"> | null;
  warnings: ParsedWarning[];
  /** False if any part was dropped. A warning's absence then does not show that it has ended. */
  isComplete: boolean;
};

/** Keeps the valid parts of what a weather source returned. Throws if it has no warning list. */
export function parseReport(value: unknown): ParsedReport {
  const report = toFields(value);
  if (!Array.isArray(report.warnings)) throw new Error("report.warnings is not an array");

  const current = parseCurrentWeather(report.current);
  const today = parseForecast(report.today);
  const tomorrow = parseForecast(report.tomorrow);
  const weather = current && today && tomorrow && { current, today, tomorrow };
  const warnings = report.warnings
    .slice(0, MAX_WARNING_COUNT)
    .flatMap((warning) => parseWarning(warning) ?? []);
  return {
    weather,
    warnings: [...new Map(warnings.map((warning) => [warning.id, warning])).values()],
    isComplete: weather !== null && warnings.length === report.warnings.length,
  };
}

function parseCurrentWeather(value: unknown): CurrentWeather | null {
  const { temperatureC, ...fields } = toFields(value);
  const condition = parseKeyword(fields.condition, WEATHER_CONDITIONS);
  return condition && isTemperature(temperatureC) ? { condition, temperatureC } : null;
}

function parseForecast(value: unknown): Forecast | null {
  const { highC, lowC, precipitationPct, ...fields } = toFields(value);
  const condition = parseKeyword(fields.condition, WEATHER_CONDITIONS);
  return condition && isTemperature(highC) && isTemperature(lowC) && isPercentage(precipitationPct)
    ? { condition, highC, lowC, precipitationPct }
    : null;
}

function parseWarning(value: unknown): ParsedWarning | null {
  const fields = toFields(value);
  const id = parseText(fields.id, MAX_LENGTHS.id);
  const headline = parseText(fields.headline, MAX_LENGTHS.headline);
  const event = parseText(fields.event, MAX_LENGTHS.event);
  const severity = parseKeyword(fields.severity, WARNING_SEVERITIES);
  const effectiveAt = parseTime(fields.effective);
  const expiresAt = parseTime(fields.expires);
  if (!id || !headline || !event || !severity || effectiveAt === null || expiresAt === null) {
    return null;
  }
  const area = parseText(fields.area, MAX_LENGTHS.area);
  const replaces = (Array.isArray(fields.replaces) ? fields.replaces : [])
    .slice(-MAX_REPLACED_ID_COUNT)
    .flatMap((replacedId) => parseText(replacedId, MAX_LENGTHS.id) ?? []);
  return { id, headline, event, severity, area, effectiveAt, expiresAt, replaces };
}

/** Returns one of `keywords` in lower case, and any other word as it came. */
function parseKeyword(value: unknown, keywords: readonly string[]): string | null {
  const text = parseText(value, MAX_LENGTHS.keyword);
  return keywords.find((keyword) => keyword === text?.toLowerCase()) ?? text;
}

/** Truncates the text, and removes the characters that PostgreSQL cannot store. Blank is null. */
function parseText(value: unknown, maxLength: number): string | null {
  if (typeof value !== "string") return null;
  // A code point is at most two UTF-16 units, so the first slice only bounds the work.
  const text = Array.from(value.slice(0, 2 * maxLength))
    .slice(0, maxLength)
    .join("");
  return text.replace(/[\p{Cc}\p{Cs}]+/gu, " ").trim() || null;
}

function parseTime(value: unknown): EpochMs | null {
  const time = typeof value === "string" ? Date.parse(value) : Number.NaN;
  return Number.isNaN(time) ? null : time;
}

function isTemperature(value: unknown): value is number {
  return typeof value === "number" && Math.abs(value) <= MAX_ABSOLUTE_TEMPERATURE_C;
}

function isPercentage(value: unknown): value is number {
  return typeof value === "number" && value >= 0 && value <= 100;
}

function toFields(value: unknown): Record<string, unknown> {
  return typeof value === "object" && value !== null ? (value as Record<string, unknown>) : {};
}
