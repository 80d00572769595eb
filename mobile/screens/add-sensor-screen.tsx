import type { Dashboard } from "@sillwatch/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { PairedSensor } from "@/components/pairing/paired-sensor";
import { SensorFields } from "@/components/pairing/sensor-fields";
import { Banner, Button } from "@/design-system";
import { useDashboard } from "@/screens/hooks/use-homes";
import type { Resource } from "@/screens/hooks/use-resource";
import type { ScreenProps } from "@/screens/navigation/params";
import { useAppNavigation, useOpenHome } from "@/screens/navigation/use-app-navigation";
import { SensorPairingFooter } from "@/screens/pairing/sensor-pairing-footer";
import { useSensorPairing } from "@/screens/pairing/use-sensor-pairing";
import { DiscardGuard } from "@/screens/shell/discard-guard";
import { ScreenShell } from "@/screens/shell/screen-shell";

type AddSensorFlowProps = {
  dashboard: Dashboard;
  resource: Resource<Dashboard>;
  initialSensorId: string | undefined;
  onAddAnother: () => void;
};

export function AddSensorScreen({ route }: ScreenProps<"AddSensor">): ReactElement {
  const { t } = useTranslation();
  const resource = useDashboard(route.params.homeId);
  const [addedCount, setAddedCount] = useState(0);
  if (!resource.data) return <ScreenShell title={t("devices.pairing.add")} resource={resource} />;
  return (
    <AddSensorFlow
      key={addedCount}
      dashboard={resource.data}
      resource={resource}
      initialSensorId={addedCount === 0 ? route.params.sensorId : undefined}
      onAddAnother={() => setAddedCount(addedCount + 1)}
    />
  );
}

function AddSensorFlow({
  dashboard,
  resource,
  initialSensorId,
  onAddAnother,
}: AddSensorFlowProps): ReactElement {
  const { home, gateway } = dashboard;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openHome = useOpenHome();
  const pairing = useSensorPairing(dashboard, initialSensorId);
  const shellProps = { title: t("devices.pairing.add"), resource, timezone: home.timezone };

  if (pairing.pairedSensor) {
    const footer = (
      <>
        <Button label={t("common.done")} onPress={() => openHome(home.id)} />
        <Button variant="outline" label={t("devices.pairing.addAnother")} onPress={onAddAnother} />
      </>
    );
    return (
      <ScreenShell {...shellProps} footer={footer}>
        <PairedSensor
          sensor={pairing.pairedSensor}
          isHomeArmed={home.armState === "armed"}
          onOpenSettings={(sensorId) =>
            navigation.navigate("SensorDetail", { homeId: home.id, sensorId })
          }
        />
      </ScreenShell>
    );
  }

  return (
    <ScreenShell
      {...shellProps}
      footer={<SensorPairingFooter homeId={home.id} pairing={pairing} />}
    >
      {gateway?.status !== "online" && (
        <Banner
          tone="amber"
          message={t(`homes.gateway.${gateway?.status ?? "none"}`)}
          detail={t("devices.pairing.gatewayOffline")}
        />
      )}
      <SensorFields form={pairing.form} home={home} isReadOnly={pairing.phase === "waiting"} />
      <DiscardGuard hasUnsavedChanges={pairing.form.hasUnsavedChanges} />
    </ScreenShell>
  );
}
