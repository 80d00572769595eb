import { MINUTE_MS } from "@sillwatch/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getWeatherProblemView, type WeatherData } from "@/components/dashboard/weather-row-view";
import { Figure, ListRow, SectionLabel, SettingRow } from "@/design-system";
import { joinTexts, translateText } from "@/i18n/keys";
import { useServerNow, useTimeFormat } from "@/screens/hooks/use-time";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";

export const WeatherSection = memo(function WeatherSection(data: WeatherData): ReactElement {
  const { home, weather } = data;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const problem = getWeatherProblemView(
    data,
    useTimeFormat(home.timezone),
    useServerNow(MINUTE_MS),
  );
  const openWeather = (): void => navigation.navigate("Weather", { homeId: home.id });
  return (
    <>
      <SectionLabel>{t("dashboard.weather.title")}</SectionLabel>
      {problem && (
        <SettingRow
          striped
          icon={problem.icon}
          title={t(problem.titleKey)}
          description={translateText(t, problem.description)}
          onPress={openWeather}
        />
      )}
      {!problem && weather && (
        <ListRow
          tone="teal"
          icon="water"
          title={t("dashboard.weather.today", { condition: weather.today.condition })}
          subline={joinTexts(t, [
            home.area ?? "",
            `${weather.today.highC}° / ${weather.today.lowC}°`,
            `${weather.today.precipitationPct}%`,
          ])}
          trailing={<Figure variant="figureLarge" value={`${weather.current.temperatureC}°`} />}
          onPress={openWeather}
        />
      )}
    </>
  );
});
