import type { Dashboard } from "@sillwatch/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, SettingRow, Text } from "@/design-system";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";

type OwnerRowsProps = { homeId: string; hasSensors: boolean };

/** What follows the last sensor: the empty state, and the owner's actions. */
export function SensorListEnd({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { home, gateway, sensors } = dashboard;
  const { t } = useTranslation();
  const hasPairedGateway = gateway !== null && gateway.status !== "pairing";

  return (
    <>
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
