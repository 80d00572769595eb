import { MINUTE_MS, type Sensor } from "@sillwatch/contract";
import type { TFunction } from "i18next";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getBatteryView } from "@/components/sensors/battery-view";
import {
  getSensorRowView,
  type SensorRowContext,
  type SensorRowView,
} from "@/components/sensors/sensor-row-view";
import { Figure, Icon, ListRow, SettingRow } from "@/design-system";
import { isSensorReachable } from "@/domain/sensors";
import { joinTexts } from "@/i18n/keys";
import { useServerNow } from "@/screens/hooks/use-time";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";

type SensorRowProps = SensorRowContext & { sensor: Sensor };

type RowContentProps = Omit<SensorRowView, "subline"> & {
  sensor: Sensor;
  subline: string;
  t: TFunction;
};

export const SensorRow = memo(function SensorRow({
  sensor,
  ...context
}: SensorRowProps): ReactElement {
  const { t } = useTranslation();
  const view = getSensorRowView(sensor, context, useServerNow(MINUTE_MS));
  return <RowContent {...view} sensor={sensor} subline={joinTexts(t, view.subline)} t={t} />;
});

/** Skips the ticks of the clock that leave the subline unchanged. Taking `t` saves a subscription. */
const RowContent = memo(function RowContent({ sensor, t, ...view }: RowContentProps): ReactElement {
  const navigation = useAppNavigation();
  const { id: sensorId, homeId, name, batteryPct } = sensor;
  const rowProps = {
    ...view,
    title: name,
    onPress: (): void => navigation.navigate("SensorDetail", { homeId, sensorId }),
  };
  if (!isSensorReachable(sensor)) return <SettingRow striped {...rowProps} />;

  const battery = getBatteryView(sensor);
  const batteryLabel =
    batteryPct === null
      ? t("devices.sensor.batteryUnknown")
      : t("devices.sensor.batteryLevel", { percent: batteryPct });
  return (
    <ListRow
      aria-label={joinTexts(t, [name, rowProps.subline, batteryLabel])}
      level={battery.level}
      trailing={
        <>
          <Icon name={battery.icon} size={16} />
          <Figure {...battery.figure} />
        </>
      }
      {...rowProps}
    />
  );
});
