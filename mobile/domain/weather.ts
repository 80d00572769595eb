import type { Forecast, IsoDateTime, LocalDate, Weather } from "@sillwatch/contract";
import { addDays } from "@/domain/calendar";

export type ForecastDay = { day: "today" | "tomorrow"; date: LocalDate; forecast: Forecast };

type HomeCalendar = { toLocalDate(instant: IsoDateTime | number): LocalDate };

/** Omits the days that have passed since the fetch: after midnight, its `tomorrow` is today. */
export function getForecastDays(
  weather: Weather,
  calendar: HomeCalendar,
  nowMs: number,
): ForecastDay[] {
  const fetchedDate = calendar.toLocalDate(weather.fetchedAt);
  const today = calendar.toLocalDate(Math.max(nowMs, Date.parse(weather.fetchedAt)));
  return [
    { date: fetchedDate, forecast: weather.today },
    { date: addDays(fetchedDate, 1), forecast: weather.tomorrow },
  ]
    .filter(({ date }) => date >= today)
    .map(({ date, forecast }) => ({ day: date === today ? "today" : "tomorrow", date, forecast }));
}
