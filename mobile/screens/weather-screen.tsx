import { type Dashboard, SECOND_MS } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WarningCard } from "@/components/weather/warning-card";
import { WeatherOffState } from "@/components/weather/weather-off-state";
import { getWeatherProblemView } from "@/components/weather/weather-problem-view";
import { WeatherReport } from "@/components/weather/weather-report";
import { Banner, ListRow, SectionLabel } from "@/design-system";
import { getActiveWarnings } from "@/domain/warnings";
import { translateText } from "@/i18n/keys";
import { useDashboard } from "@/screens/hooks/use-homes";
import { useServerNow, useTimeFormat } from "@/screens/hooks/use-time";
import type { ScreenProps } from "@/screens/navigation/params";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";
import { ScreenShell } from "@/screens/shell/screen-shell";

type WeatherBodyProps = { dashboard: Dashboard; isLive: boolean };

const TICK_INTERVAL_MS = 5 * SECOND_MS;

export function WeatherScreen({ route }: ScreenProps<"Weather">): ReactElement {
  const { t } = useTranslation();
  const resource = useDashboard(route.params.homeId);
  return (
    <ScreenShell
      title={t("dashboard.weather.title")}
      resource={resource}
      timezone={resource.data?.home.timezone}
    >
      {(dashboard) => <WeatherBody dashboard={dashboard} isLive={resource.freshness === "live"} />}
    </ScreenShell>
  );
}

function WeatherBody({ dashboard, isLive }: WeatherBodyProps): ReactElement {
  const { home, weather } = dashboard;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nowMs = useServerNow(TICK_INTERVAL_MS);
  const timeFormat = useTimeFormat(home.timezone);
  const timeProps = { timeFormat, nowMs };
  const problem = getWeatherProblemView(dashboard, timeFormat, nowMs);
  const warnings = getActiveWarnings(dashboard.warnings, nowMs);

  return (
    <>
      {problem && weather && (
        <Banner
          tone="quiet"
          icon={problem.icon}
          message={t(problem.titleKey)}
          detail={translateText(t, problem.description)}
        />
      )}
      {warnings.length > 0 && <SectionLabel>{t("weather.warnings.title")}</SectionLabel>}
      {warnings.map((warning) => (
        <WarningCard key={warning.id} warning={warning} home={home} {...timeProps} />
      ))}
      {weather && warnings.length > 0 && <SectionLabel>{t("weather.forecast")}</SectionLabel>}
      {weather && (
        <WeatherReport
          weather={weather}
          area={home.area}
          isStale={problem !== null}
          {...timeProps}
        />
      )}
      {problem && !weather && (
        <WeatherOffState
          problem={problem}
          data={dashboard}
          onSetLocation={() => navigation.navigate("HomeLocation", { homeId: home.id })}
        />
      )}
      {isLive && !problem && warnings.length === 0 && (
        <ListRow icon="check" iconTone="quiet" title={t("weather.warnings.none")} />
      )}
    </>
  );
}
