import { SECOND_MS } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getSensorIcon } from "@/components/sensors/sensor-row-view";
import { SensorStatusBanner } from "@/components/sensors/sensor-status-banner";
import { ActivityHero } from "@/components/watch-over/activity-hero";
import { SettingRow } from "@/design-system";
import { useDashboard } from "@/screens/hooks/use-homes";
import { useServerNow, useTimeFormat } from "@/screens/hooks/use-time";
import type { ScreenProps } from "@/screens/navigation/params";
import { MissingSensor } from "@/screens/sensors/missing-sensor";
import { ScreenShell } from "@/screens/shell/screen-shell";
import { ActivitySection } from "@/screens/watch-over/activity-section";
import { PauseControls } from "@/screens/watch-over/pause-controls";

const TICK_INTERVAL_MS = 20 * SECOND_MS;

export function WatchOverScreen({ route, navigation }: ScreenProps<"WatchOver">): ReactElement {
  const { homeId, sensorId } = route.params;
  const { t } = useTranslation();
  const resource = useDashboard(homeId);
  const home = resource.data?.home;
  const sensor = resource.data?.sensors.find(({ id }) => id === sensorId);
  const isOwner = home?.role === "owner";
  const timeFormat = useTimeFormat(home?.timezone);
  const timeProps = { timeFormat, nowMs: useServerNow(TICK_INTERVAL_MS) };

  return (
    <ScreenShell
      title={t("devices.watchOver.title")}
      resource={resource}
      timezone={home?.timezone}
      footer={isOwner && sensor?.watchOver && <PauseControls home={home} {...timeProps} />}
    >
      {(dashboard) =>
        sensor ? (
          <>
            <ActivityHero sensor={sensor} dashboard={dashboard} {...timeProps} />
            <SensorStatusBanner
              sensor={sensor}
              isGatewayOffline={dashboard.gateway?.status === "offline"}
              {...timeProps}
            />
            <ActivitySection sensor={sensor} dashboard={dashboard} {...timeProps} />
            <SettingRow
              icon={getSensorIcon(sensor)}
              iconTone="sand"
              title={sensor.name}
              description={t("watchOver.sensorHint")}
              onPress={() => navigation.navigate("SensorDetail", route.params, { pop: true })}
            />
          </>
        ) : (
          <MissingSensor homeId={homeId} />
        )
      }
    </ScreenShell>
  );
}
