import type { Sensor } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getBatteryView } from "@/components/sensors/battery-view";
import { getOpenStateText } from "@/components/sensors/sensor-row-view";
import { SERIAL_PATTERN } from "@/components/sensors/serial-pattern";
import { applyCodeMask, HeroCard, StatTiles, Text } from "@/design-system";
import { getSignalQuality, isSensorReachable } from "@/domain/sensors";
import { joinTexts } from "@/i18n/keys";
import type { TimeFormat } from "@/i18n/TimeFormat";

type SensorReadingsProps = { sensor: Sensor; timeFormat: TimeFormat; nowMs: number };

export function SensorReadings({ sensor, timeFormat, nowMs }: SensorReadingsProps): ReactElement {
  const { t } = useTranslation();
  const { location, lastEvent, lastActivityAt, lastReportAt } = sensor;
  const { figure, level } = getBatteryView(sensor);
  const isReachable = isSensorReachable(sensor);
  const rssi = isReachable ? sensor.rssi : null;
  const signal = getSignalQuality(rssi);
  const serial = applyCodeMask(sensor.serial, SERIAL_PATTERN).masked;
  const report = [
    isReachable ? getOpenStateText(sensor) : null,
    rssi === null ? null : t("devices.sensor.rssi", { rssi }),
    lastReportAt &&
      t("devices.sensor.lastReport", { time: timeFormat.formatDateTime(lastReportAt, nowMs) }),
  ].filter((part) => part !== null);

  return (
    <>
      <HeroCard
        label={t("devices.sensor.battery")}
        striped={!isReachable}
        level={isReachable ? level : undefined}
        {...figure}
      >
        <View>
          <Text variant="mono">{joinTexts(t, location ? [location, serial] : [serial])}</Text>
          {report.length > 0 && <Text variant="mono">{joinTexts(t, report)}</Text>}
        </View>
      </HeroCard>
      <StatTiles
        stats={[
          {
            label: t("devices.sensor.signal"),
            value: t(`devices.sensor.signals.${signal}`),
            color: signal === "weak" ? "amber" : "text",
          },
          {
            label: t("devices.sensor.lastEvent"),
            value: t(lastEvent ? `devices.sensor.events.${lastEvent.type}` : "devices.sensor.none"),
          },
          {
            label: t("devices.sensor.lastActivity"),
            value: lastActivityAt
              ? timeFormat.formatDateTime(lastActivityAt, nowMs)
              : t("devices.sensor.none"),
          },
        ]}
      />
    </>
  );
}
