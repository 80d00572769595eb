import { getVibrationThreshold, type IsoDateTime, type Sensor } from "@sillwatch/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getSensorIcon } from "@/components/sensors/sensor-row-view";
import { type ListRowProps, SettingRow } from "@/design-system";
import {
  getSignalQuality,
  getWalkTestLevel,
  getWalkTestResult,
  isSensorReachable,
  type WalkTestResult,
} from "@/domain/sensors";
import { joinTexts } from "@/i18n/keys";

type WalkTestRowProps = {
  sensor: Sensor;
  startedAt: IsoDateTime;
  onOpen: (sensorId: string) => void;
};

const RESULT_ICONS: Record<WalkTestResult, Pick<ListRowProps, "icon" | "iconTone">> = {
  passed: { icon: "check", iconTone: "green" },
  tooWeak: { icon: "vibrate", iconTone: "amber" },
  waiting: { icon: "circle-outline", iconTone: "quiet" },
};

export const WalkTestRow = memo(function WalkTestRow({
  sensor,
  startedAt,
  onOpen,
}: WalkTestRowProps): ReactElement {
  const { t } = useTranslation();
  const rowProps = { title: sensor.name, onPress: (): void => onOpen(sensor.id) };
  if (!isSensorReachable(sensor)) {
    return (
      <SettingRow
        striped
        icon={getSensorIcon(sensor)}
        iconTone="red"
        subline={t(`devices.sensor.states.${sensor.status}`)}
        sublineColor="red"
        {...rowProps}
      />
    );
  }

  const result = getWalkTestResult(sensor, startedAt);
  const level = getWalkTestLevel(sensor, startedAt);
  const sensitivity = sensor.appliedSensitivity ?? sensor.sensitivity;
  const strength = { level, sensitivity, threshold: getVibrationThreshold(sensitivity) };
  return (
    <SettingRow
      subline={joinTexts(t, [
        { key: `devices.walkTest.${result}` },
        { key: `devices.walkTest.signals.${getSignalQuality(sensor.rssi)}` },
      ])}
      description={level === null ? undefined : t("devices.walkTest.strength", strength)}
      {...RESULT_ICONS[result]}
      {...rowProps}
    />
  );
});
