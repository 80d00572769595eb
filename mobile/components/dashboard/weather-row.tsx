import type { Weather } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatTemperature, getConditionView } from "@/components/weather/weather-view";
import { Figure, ListRow } from "@/design-system";
import { getForecastDays } from "@/domain/weather";
import { joinTexts, translateText } from "@/i18n/keys";
import type { TimeFormat } from "@/i18n/TimeFormat";

type WeatherRowProps = {
  weather: Weather;
  area: string | null;
  timeFormat: TimeFormat;
  nowMs: number;
  onPress: () => void;
};

export function WeatherRow({
  weather,
  area,
  timeFormat,
  nowMs,
  onPress,
}: WeatherRowProps): ReactElement {
  const { t } = useTranslation();
  const today = getForecastDays(weather, timeFormat, nowMs)[0]?.forecast ?? weather.today;
  const { icon, name } = getConditionView(today.condition);
  const range = `${formatTemperature(today.highC)} / ${formatTemperature(today.lowC)}`;
  const age = timeFormat.formatAgeInMinutes(weather.fetchedAt, nowMs);
  return (
    <ListRow
      tone="teal"
      icon={icon}
      title={t("dashboard.weather.today", { condition: translateText(t, name) })}
      subline={joinTexts(t, [range, `${Math.round(today.precipitationPct)}%`])}
      description={joinTexts(t, area ? [area, age] : [age])}
      trailing={
        <Figure variant="figureLarge" value={formatTemperature(weather.current.temperatureC)} />
      }
      onPress={onPress}
    />
  );
}
