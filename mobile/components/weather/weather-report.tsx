import type { Weather } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ForecastCard } from "@/components/weather/forecast-card";
import { formatTemperature, getConditionView } from "@/components/weather/weather-view";
import { Columns, HeroCard, Icon, IconText, Text } from "@/design-system";
import { getForecastDays } from "@/domain/weather";
import { joinTexts } from "@/i18n/keys";
import type { TimeFormat } from "@/i18n/TimeFormat";

type WeatherReportProps = {
  weather: Weather;
  area: string | null;
  isStale: boolean;
  timeFormat: TimeFormat;
  nowMs: number;
};

export function WeatherReport({
  weather,
  area,
  isStale,
  timeFormat,
  nowMs,
}: WeatherReportProps): ReactElement {
  const { t } = useTranslation();
  const { icon, name } = getConditionView(weather.current.condition);
  return (
    <>
      <HeroCard
        tone={isStale ? undefined : "teal"}
        striped={isStale}
        label={t(isStale ? "weather.lastKnown" : "weather.now")}
        value={formatTemperature(weather.current.temperatureC)}
        valueVariant="display"
        trailing={<Icon name={icon} size={72} />}
      >
        <Text variant="bodyMedium">{joinTexts(t, area ? [name, area] : [name])}</Text>
        <IconText icon="sync">
          {t("weather.updated", { age: timeFormat.formatAgeInMinutes(weather.fetchedAt, nowMs) })}
        </IconText>
      </HeroCard>
      <Columns>
        {getForecastDays(weather, timeFormat, nowMs).map(({ date, ...forecastDay }) => (
          <ForecastCard
            key={date}
            dateLabel={timeFormat.formatDate(date, nowMs)}
            {...forecastDay}
          />
        ))}
      </Columns>
    </>
  );
}
