import { MINUTE_MS } from "@sillwatch/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WeatherRow } from "@/components/dashboard/weather-row";
import { getWeatherProblemView, type WeatherData } from "@/components/weather/weather-problem-view";
import { SectionLabel, SettingRow } from "@/design-system";
import { translateText } from "@/i18n/keys";
import { useServerNow, useTimeFormat } from "@/screens/hooks/use-time";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";

export const WeatherSection = memo(function WeatherSection(data: WeatherData): ReactElement {
  const { home, weather } = data;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const timeFormat = useTimeFormat(home.timezone);
  const nowMs = useServerNow(MINUTE_MS);
  const problem = getWeatherProblemView(data, timeFormat, nowMs);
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
        <WeatherRow
          weather={weather}
          area={home.area}
          timeFormat={timeFormat}
          nowMs={nowMs}
          onPress={openWeather}
        />
      )}
    </>
  );
});
