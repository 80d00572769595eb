import type { Alert } from "@sillwatch/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getSensorIcon } from "@/components/sensors/sensor-row-view";
import { SettingRow } from "@/design-system";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";
import { WatchOverLink } from "@/screens/sensors/watch-over-link";

/** Links to the screen that says more about the subject of an alert that is not an alarm. */
export const AlertLink = memo(function AlertLink({
  alert: { homeId, type, alarm, sensor },
}: {
  alert: Alert;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (type === "weatherWarning") {
    return (
      <SettingRow
        icon="umbrella"
        iconTone="teal"
        title={t("alert.openWeather")}
        onPress={() => navigation.navigate("Weather", { homeId })}
      />
    );
  }
  if (alarm || !sensor) return null;
  if (type === "inactivity" || type === "activityResumed") return <WatchOverLink sensor={sensor} />;
  return (
    <SettingRow
      icon={getSensorIcon(sensor)}
      iconTone="quiet"
      title={t("alert.openSensor")}
      onPress={() => navigation.navigate("SensorDetail", { homeId, sensorId: sensor.id })}
    />
  );
});
