import type { CurrentWeather, Forecast, IsoDateTime } from "@sillwatch/contract";

export type SourceWarning = {
  id: string;
  headline: string;
  event: string;
  severity: string;
  effective: IsoDateTime;
  expires: IsoDateTime;
  area?: string;
  /** The ids of earlier warnings that this one updates. */
  replaces?: string[];
};

export type WeatherReport = {
  current: CurrentWeather;
  today: Forecast;
  tomorrow: Forecast;
  warnings: SourceWarning[];
};

export interface WeatherSource {
  fetch(position: { lat: number; lon: number }): Promise<WeatherReport>;
  /** Lets the source request an early refresh. Returns the function that unsubscribes. */
  watch?(refreshNow: () => void): () => void;
}
