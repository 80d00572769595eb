import { type Dashboard, MINUTE_MS, type Sensor } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SensorReadings } from "@/components/sensors/sensor-readings";
import { SensorStatusBanner } from "@/components/sensors/sensor-status-banner";
import { Text } from "@/design-system";
import { useServerNow, useTimeFormat } from "@/screens/hooks/use-time";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";
import { SensorSettings } from "@/screens/sensors/sensor-settings";
import { WatchOverLink } from "@/screens/sensors/watch-over-link";

type SensorDetailProps = { sensor: Sensor; dashboard: Dashboard };

export function SensorDetail({ sensor, dashboard }: SensorDetailProps): ReactElement {
  const { home, gateway } = dashboard;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const timeFormat = useTimeFormat(home.timezone);
  const nowMs = useServerNow(MINUTE_MS);
  const isOwner = home.role === "owner";
  const pairAgain = (): void =>
    navigation.navigate("AddSensor", { homeId: home.id, sensorId: sensor.id });

  return (
    <>
      <SensorStatusBanner
        sensor={sensor}
        isGatewayOffline={gateway?.status === "offline"}
        timeFormat={timeFormat}
        nowMs={nowMs}
        onPairAgain={isOwner && gateway?.status === "online" ? pairAgain : undefined}
      />
      <SensorReadings sensor={sensor} timeFormat={timeFormat} nowMs={nowMs} />
      {isOwner ? (
        <SensorSettings sensor={sensor} home={home} />
      ) : (
        <>
          {sensor.watchOver && <WatchOverLink sensor={sensor} />}
          <Text variant="caption" color="muted" align="center">
            {t("devices.sensor.ownerOnly")}
          </Text>
        </>
      )}
    </>
  );
}
