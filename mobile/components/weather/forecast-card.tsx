import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatTemperature, getConditionView } from "@/components/weather/weather-view";
import { Card, Figure, IconText, layout, Text } from "@/design-system";
import type { ForecastDay } from "@/domain/weather";
import { translateText } from "@/i18n/keys";

type ForecastCardProps = Omit<ForecastDay, "date"> & { dateLabel: string };

export function ForecastCard({ day, forecast, dateLabel }: ForecastCardProps): ReactElement {
  const { t } = useTranslation();
  const condition = getConditionView(forecast.condition);
  const figures = [
    { label: t("weather.high"), value: formatTemperature(forecast.highC) },
    { label: t("weather.low"), value: formatTemperature(forecast.lowC) },
    { label: t("weather.precipitation"), value: `${Math.round(forecast.precipitationPct)}%` },
  ];
  return (
    <Card style={styles.card}>
      <View>
        <Text variant="label" headingLevel={2}>
          {t(`weather.days.${day}`)}
        </Text>
        <Text variant="mono" color="muted">
          {dateLabel}
        </Text>
      </View>
      <IconText icon={condition.icon} iconSize={24} variant="heading" color="teal">
        {translateText(t, condition.name)}
      </IconText>
      <View>
        {figures.map(({ label, value }) => (
          <View key={label} accessible style={layout.spread}>
            <Text variant="mono" color="muted">
              {label}
            </Text>
            <Figure variant="heading" value={value} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
