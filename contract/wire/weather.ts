import type { IsoDateTime } from "./time";

export const WEATHER_CONDITIONS = ["clear", "cloudy", "rain", "snow", "storm", "fog"] as const;
export type WeatherCondition = (typeof WEATHER_CONDITIONS)[number];

/** In ascending order. */
export const WARNING_SEVERITIES = ["minor", "moderate", "severe", "extreme"] as const;
export type WarningSeverity = (typeof WARNING_SEVERITIES)[number];

/** `condition` is a lower-case WeatherCondition, or any other word as the source sent it. */
export type CurrentWeather = { condition: string; temperatureC: number };

export type Forecast = { condition: string; highC: number; lowC: number; precipitationPct: number };

export type Weather = {
  current: CurrentWeather;
  today: Forecast;
  tomorrow: Forecast;
  fetchedAt: IsoDateTime;
};

export type WeatherWarning = {
  id: string;
  homeId: string;
  headline: string;
  event: string;
  /** A lower-case WarningSeverity, or any other word as the source sent it. */
  severity: string;
  area: string | null;
  effective: IsoDateTime;
  expires: IsoDateTime;
  announced: boolean;
};
