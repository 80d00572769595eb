import { WARNING_SEVERITIES, WEATHER_CONDITIONS, type WeatherCondition } from "@sillwatch/contract";
import type { IconName } from "@/design-system";
import type { TextRef } from "@/i18n/keys";

type NamedIcon = { icon: IconName; name: TextRef | string };

const CONDITION_ICONS: Record<WeatherCondition, IconName> = {
  clear: "white-balance-sunny",
  cloudy: "cloud",
  rain: "water",
  snow: "snowflake",
  storm: "weather-lightning",
  fog: "weather-fog",
};

/** An unknown `condition` is shown as the source sent it. */
export function getConditionView(condition: string): NamedIcon {
  const known = WEATHER_CONDITIONS.find((candidate) => candidate === condition);
  if (!known) return { icon: "thermometer", name: condition };
  return { icon: CONDITION_ICONS[known], name: { key: `weather.conditions.${known}` } };
}

/** An unknown `severity` is shown as the source sent it. */
export function getSeverityView(severity: string): NamedIcon {
  const known = WARNING_SEVERITIES.find((candidate) => candidate === severity);
  return {
    icon: known === "extreme" ? "alert-octagon" : "alert",
    name: known ? { key: `weather.warnings.severities.${known}` } : severity,
  };
}

export function formatTemperature(degreesCelsius: number): string {
  return `${Math.round(degreesCelsius)}°`;
}
