import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { WeatherData, WeatherProblemView } from "@/components/weather/weather-problem-view";
import { Button, EmptyState, Text } from "@/design-system";
import { translateText } from "@/i18n/keys";

type WeatherOffStateProps = {
  problem: WeatherProblemView;
  data: WeatherData;
  onSetLocation: () => void;
};

export function WeatherOffState({
  problem,
  data: { home, capabilities },
  onSetLocation,
}: WeatherOffStateProps): ReactElement {
  const { t } = useTranslation();
  const locationAction =
    home.role === "owner" ? (
      <Button label={t("weather.setLocation")} onPress={onSetLocation} />
    ) : (
      <Text color="muted">{t("weather.askOwner")}</Text>
    );
  return (
    <EmptyState
      icon={problem.icon}
      title={t(problem.titleKey)}
      message={translateText(t, problem.description)}
    >
      {capabilities.weather && home.lat === null && locationAction}
    </EmptyState>
  );
}
