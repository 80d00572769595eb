import type { Sensor } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getBatteryView } from "@/components/sensors/battery-view";
import { Banner, HeroCard, StatTiles, Text, useAnnouncement } from "@/design-system";
import { getSignalQuality } from "@/domain/sensors";

type PairedSensorProps = { sensor: Sensor; isHomeArmed: boolean };

export function PairedSensor({ sensor, isHomeArmed }: PairedSensorProps): ReactElement {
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
