import type { Home, WeatherWarning } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getSeverityView } from "@/components/weather/weather-view";
import { Card, IconText, Text } from "@/design-system";
import { translateText } from "@/i18n/keys";
import type { TimeFormat } from "@/i18n/TimeFormat";

type WarningCardProps = {
  warning: WeatherWarning;
  home: Home;
  timeFormat: TimeFormat;
  nowMs: number;
};

export function WarningCard({ warning, home, timeFormat, nowMs }: WarningCardProps): ReactElement {
  const { t } = useTranslation();
  const severity = getSeverityView(warning.severity);
  return (
    <Card tone="amber">
      <Text variant="heading" headingLevel={3}>
        {warning.headline}
      </Text>
      <IconText icon={severity.icon}>
        {t("weather.warnings.severity", { severity: translateText(t, severity.name) })}
      </IconText>
      <IconText icon="map-marker" variant="mono">
        {warning.area ?? home.area ?? home.name}
      </IconText>
      <IconText icon="clock-outline" variant="mono">
        {t("weather.warnings.validity", {
          from: timeFormat.formatDateTime(warning.effective, nowMs),
          until: timeFormat.formatDateTime(warning.expires, nowMs),
        })}
      </IconText>
    </Card>
  );
}
