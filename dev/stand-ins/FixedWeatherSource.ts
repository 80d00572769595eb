import { HOUR_MS } from "@sillwatch/contract";
import type { Clock, SourceWarning, WeatherReport, WeatherSource } from "@sillwatch/server";

type Position = Parameters<WeatherSource["fetch"]>[0];

/** `throw` rejects each fetch; `hang` never settles it. */
export type WeatherFault = "throw" | "hang";

const WARNING_DURATION_MS = 6 * HOUR_MS;

/** Returns the same forecast for every position, with the warnings that were issued. */
export class FixedWeatherSource implements WeatherSource {
  forecast: Omit<WeatherReport, "warnings"> = {
    current: { condition: "cloudy", temperatureC: 18 },
    today: { condition: "rain", highC: 21, lowC: 14, precipitationPct: 70 },
    tomorrow: { condition: "clear", highC: 23, lowC: 13, precipitationPct: 10 },
  };
  warnings: SourceWarning[] = [];
  fault: WeatherFault | null = null;
  readonly fetchedPositions: Position[] = [];
  private readonly watchers = new Set<() => void>();
  private issuedCount = 0;

  constructor(private readonly clock: Clock) {}

  async fetch(position: Position): Promise<WeatherReport> {
    this.fetchedPositions.push(position);
    if (this.fault === "throw") throw new Error('FixedWeatherSource.fault is "throw"');
    if (this.fault === "hang") return new Promise(() => {});
    return structuredClone({ ...this.forecast, warnings: this.warnings });
  }

  watch(refreshNow: () => void): () => void {
    this.watchers.add(refreshNow);
    return () => this.watchers.delete(refreshNow);
  }

  /** Adds a six-hour heavy rain warning. The server sees it at its next refresh. */
  issueWarning(overrides: Partial<SourceWarning> = {}): SourceWarning {
    const now = this.clock.now();
    this.issuedCount += 1;
    const warning = {
      id: `heavy-rain-${now}-${this.issuedCount}`,
      headline: "Heavy rain warning",
      event: "Heavy rain",
      severity: "severe",
      effective: new Date(now).toISOString(),
      expires: new Date(now + WARNING_DURATION_MS).toISOString(),
      ...overrides,
    };
    this.warnings.push(warning);
    return warning;
  }

  endWarnings(): void {
    this.warnings = [];
  }

  /** Asks every watching server to refresh without waiting for its interval. */
  notifyWatchers(): void {
    for (const refreshNow of this.watchers) refreshNow();
  }
}
