import type { Sensor } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getSensorIcon, getSensorRowView } from "@/components/sensors/sensor-row-view";
import { Banner } from "@/design-system";
import { isSensorReachable } from "@/domain/sensors";
import { joinTexts } from "@/i18n/keys";
import type { TimeFormat } from "@/i18n/TimeFormat";

type SensorStatusBannerProps = {
  sensor: Sensor;
  isGatewayOffline: boolean;
  timeFormat: TimeFormat;
  nowMs: number;
  /** Omitted when the user cannot pair the sensor. */
  onPairAgain?: () => void;
};

/** Names the most urgent problem of `sensor`, and renders nothing when it has none. */
export function SensorStatusBanner({
  sensor,
  isGatewayOffline,
  timeFormat,
  nowMs,
  onPairAgain,
}: SensorStatusBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (isGatewayOffline) {
    return (
      <Banner
        tone="red"
        icon="wifi-off"
        message={t("homes.gateway.offline")}
        detail={t("devices.sensor.offlineAdvice")}
      />
    );
  }
  if (!isSensorReachable(sensor)) {
    const isLost = sensor.status === "lost";
    const pairAction = onPairAgain && {
      label: t("devices.sensor.pairAgain"),
      onPress: onPairAgain,
    };
    return (
      <Banner
        tone={isLost ? "red" : "amber"}
        icon={getSensorIcon(sensor)}
        message={joinTexts(t, getSensorRowView(sensor, { timeFormat }, nowMs).subline)}
        detail={t(isLost ? "devices.sensor.lostAdvice" : "devices.sensor.pairingAdvice")}
        action={isLost ? undefined : pairAction}
      />
    );
  }
  if (sensor.status !== "lowBattery") return null;
  return (
    <Banner
      tone="amber"
      icon="battery-alert"
      message={t("devices.sensor.states.lowBattery")}
      detail={t("devices.sensor.lowBatteryAdvice")}
    />
  );
}
