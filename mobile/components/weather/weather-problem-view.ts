import { type Dashboard, WEATHER_REFRESH_INTERVAL_MS } from "@sillwatch/contract";
import type { IconName } from "@/design-system";
import type { TextKey, TextRef } from "@/i18n/keys";
import type { TimeFormat } from "@/i18n/TimeFormat";

export type WeatherData = Pick<Dashboard, "home" | "weather" | "capabilities">;

export type WeatherProblemView = { icon: IconName; titleKey: TextKey; description: TextRef };

/** Returns null when the weather is current. */
export function getWeatherProblemView(
  { home, weather, capabilities }: WeatherData,
  timeFormat: TimeFormat,
  nowMs: number,
): WeatherProblemView | null {
  if (!capabilities.weather) {
    const description: TextRef = { key: "dashboard.weather.noSource" };
    return { icon: "cloud-off-outline", titleKey: "dashboard.weather.off", description };
  }
  if (home.lat === null) {
    const description: TextRef = { key: "dashboard.weather.noPosition" };
    return { icon: "map-marker-off", titleKey: "dashboard.weather.off", description };
  }
  if (weather === null) {
    const description: TextRef = { key: "dashboard.weather.waitingDetail" };
    return { icon: "timer-sand", titleKey: "dashboard.weather.waiting", description };
  }
  if (nowMs - Date.parse(weather.fetchedAt) < 2 * WEATHER_REFRESH_INTERVAL_MS) return null;
  const values = { age: timeFormat.formatAge(weather.fetchedAt, nowMs) };
  const description: TextRef = { key: "dashboard.weather.staleDetail", values };
  return { icon: "clock-alert", titleKey: "dashboard.weather.stale", description };
}
