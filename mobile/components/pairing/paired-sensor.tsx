import type { Sensor } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getBatteryView } from "@/components/sensors/battery-view";
import { Banner, HeroCard, SettingRow, StatTiles, Text, useAnnouncement } from "@/design-system";
import { getSignalQuality } from "@/domain/sensors";

type PairedSensorProps = {
  sensor: Sensor;
  isHomeArmed: boolean;
  onOpenSettings: (sensorId: string) => void;
};

export function PairedSensor({
  sensor,
  isHomeArmed,
  onOpenSettings,
}: PairedSensorProps): ReactElement {
  const { t } = useTranslation();
  const signal = t(`devices.sensor.signals.${getSignalQuality(sensor.rssi)}`);
  useAnnouncement(t("devices.pairing.paired"));
  return (
    <>
      <HeroCard
        icon="check-circle"
        label={t("devices.pairing.paired")}
        value={t("devices.pairing.ready")}
      >
        <Text variant="heading">{sensor.name}</Text>
        <Text color="muted">{t("devices.pairing.mountAdvice")}</Text>
      </HeroCard>
      <StatTiles
        stats={[
          { label: t("devices.sensor.battery"), ...getBatteryView(sensor).figure },
          { label: t("devices.sensor.signal"), value: signal },
          { label: t("devices.sensitivity.title"), value: sensor.sensitivity },
        ]}
      />
      <SettingRow
        icon={sensor.watchOver ? "human-cane" : "shield-check"}
        iconTone="quiet"
        title={t(`devices.pairing.purposes.${sensor.watchOver ? "watchOver" : "security"}`)}
        description={t("devices.pairing.purposeHint")}
        onPress={() => onOpenSettings(sensor.id)}
      />
      {isHomeArmed && (
        <Banner
          tone="amber"
          message={t("devices.walkTest.armed")}
          detail={t("devices.walkTest.armedAdvice")}
        />
      )}
    </>
  );
}
