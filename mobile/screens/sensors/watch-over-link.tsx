import type { Sensor } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SettingRow } from "@/design-system";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";

export function WatchOverLink({ sensor }: { sensor: Sensor }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { homeId, id: sensorId } = sensor;
  return (
    <SettingRow
      icon="chart-bar"
      iconTone="sand"
      title={t("devices.watchOver.open")}
      onPress={() => navigation.navigate("WatchOver", { homeId, sensorId })}
    />
  );
}
