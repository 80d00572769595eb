import { type Dashboard, MINUTE_MS, type Sensor } from "@sillwatch/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getWatchOverRowView } from "@/components/dashboard/watch-over-row-view";
import { SectionLabel, SettingRow } from "@/design-system";
import { isFuture } from "@/domain/protection";
import { translateText } from "@/i18n/keys";
import type { TimeFormat } from "@/i18n/TimeFormat";
import { useServerNow, useTimeFormat } from "@/screens/hooks/use-time";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";

type WatchOverRowProps = { sensor: Sensor; isGatewayOnline: boolean; timeFormat: TimeFormat };

export function WatchOverSection({ dashboard }: { dashboard: Dashboard }): ReactElement | null {
  const { home, gateway } = dashboard;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const timeFormat = useTimeFormat(home.timezone);
  const nowMs = useServerNow(MINUTE_MS);
  const sensors = dashboard.sensors.filter(({ watchOver }) => watchOver);
  const [firstSensor] = sensors;
  const pausedUntil = home.watchOverPausedUntil;
  if (!firstSensor) return null;

  return (
    <>
      <SectionLabel>{t("devices.watchOver.title")}</SectionLabel>
      {pausedUntil !== null && isFuture(pausedUntil, nowMs) ? (
        <SettingRow
          striped
          icon="bag-suitcase"
          iconTone="sand"
          title={t("dashboard.watchOver.paused")}
          description={t("dashboard.watchOver.pausedThrough", {
            date: timeFormat.formatLastDate(pausedUntil, nowMs),
          })}
          onPress={() =>
            navigation.navigate("WatchOver", { homeId: home.id, sensorId: firstSensor.id })
          }
        />
      ) : (
        sensors.map((sensor) => (
          <WatchOverRow
            key={sensor.id}
            sensor={sensor}
            isGatewayOnline={gateway?.status === "online"}
            timeFormat={timeFormat}
          />
        ))
      )}
    </>
  );
}

const WatchOverRow = memo(function WatchOverRow({
  sensor,
  ...context
}: WatchOverRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nowMs = useServerNow(MINUTE_MS);
  const { icon, tone, title, description } = getWatchOverRowView(sensor, { ...context, nowMs });
  const { id: sensorId, homeId, name } = sensor;
  return (
    <SettingRow
      icon={icon}
      tone={tone}
      striped={tone === undefined}
      title={translateText(t, title)}
      titleColor={tone === "sand" ? "text" : "red"}
      subline={name}
      description={description && translateText(t, description)}
      onPress={() => navigation.navigate("WatchOver", { homeId, sensorId })}
    />
  );
});
