import { type Dashboard, MINUTE_MS } from "@sillwatch/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, SectionLabel, SettingRow, Text } from "@/design-system";
import { isFuture } from "@/domain/protection";
import { SensorRow } from "@/screens/dashboard/sensor-row";
import { useServerNow, useTimeFormat } from "@/screens/hooks/use-time";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";

type OwnerRowsProps = { homeId: string; hasSensors: boolean };

export function SensorSection({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { home, gateway, sensors } = dashboard;
  const { t } = useTranslation();
  const timeFormat = useTimeFormat(home.timezone);
  const isWatchOverPaused = isFuture(home.watchOverPausedUntil, useServerNow(MINUTE_MS));
  const hasPairedGateway = gateway !== null && gateway.status !== "pairing";

  return (
    <>
      <SectionLabel>{t("dashboard.sensors.title")}</SectionLabel>
      {sensors.map((sensor) => (
        <SensorRow
          key={sensor.id}
          sensor={sensor}
          timeFormat={timeFormat}
          offlineSince={gateway?.status === "offline" ? gateway.lastSeenAt : null}
          isWatchOverPaused={isWatchOverPaused}
        />
      ))}
      {sensors.length === 0 && (
        <Text color="muted">
          {hasPairedGateway
            ? t(`dashboard.sensors.empty.${home.role}`)
            : t("dashboard.sensors.needsGateway")}
        </Text>
      )}
      {home.role === "owner" && hasPairedGateway && (
        <OwnerRows homeId={home.id} hasSensors={sensors.length > 0} />
      )}
    </>
  );
}

const OwnerRows = memo(function OwnerRows({ homeId, hasSensors }: OwnerRowsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <ListRow
        striped
        icon="plus"
        title={t("devices.pairing.add")}
        titleColor={hasSensors ? "muted" : "text"}
        onPress={() => navigation.navigate("AddSensor", { homeId })}
      />
      {hasSensors && (
        <SettingRow
          icon="walk"
          title={t("devices.walkTest.title")}
          onPress={() => navigation.navigate("WalkTest", { homeId })}
        />
      )}
    </>
  );
});
