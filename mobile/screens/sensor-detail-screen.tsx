import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Columns, IconButton } from "@/design-system";
import { useDashboard } from "@/screens/hooks/use-homes";
import type { ScreenProps } from "@/screens/navigation/params";
import { MissingSensor } from "@/screens/sensors/missing-sensor";
import { RemoveSensorSheet } from "@/screens/sensors/remove-sensor-sheet";
import { RenameSensorSheet } from "@/screens/sensors/rename-sensor-sheet";
import { SensorDetail } from "@/screens/sensors/sensor-detail";
import { ScreenShell } from "@/screens/shell/screen-shell";

export function SensorDetailScreen({ route }: ScreenProps<"SensorDetail">): ReactElement {
  const { homeId, sensorId } = route.params;
  const { t } = useTranslation();
  const resource = useDashboard(homeId);
  const [sheet, setSheet] = useState<"rename" | "remove" | null>(null);
  const sensor = resource.data?.sensors.find(({ id }) => id === sensorId);
  const canEdit = sensor !== undefined && resource.data?.home.role === "owner";
  const openRename = (): void => setSheet("rename");
  const closeSheet = (): void => setSheet(null);

  return (
    <ScreenShell
      title={sensor?.name ?? t("devices.sensor.title")}
      action={
        canEdit && (
          <IconButton icon="pencil" label={t("devices.sensor.edit")} onPress={openRename} />
        )
      }
      resource={resource}
      timezone={resource.data?.home.timezone}
      footer={
        canEdit && (
          <Columns>
            <Button variant="outline" label={t("common.rename")} onPress={openRename} />
            <Button
              variant="dangerOutline"
              label={t("common.remove")}
              onPress={() => setSheet("remove")}
            />
          </Columns>
        )
      }
    >
      {(dashboard) =>
        sensor ? (
          <>
            <SensorDetail sensor={sensor} dashboard={dashboard} />
            {sheet === "rename" && <RenameSensorSheet sensor={sensor} onClose={closeSheet} />}
            {sheet === "remove" && <RemoveSensorSheet sensor={sensor} onClose={closeSheet} />}
          </>
        ) : (
          <MissingSensor homeId={homeId} />
        )
      }
    </ScreenShell>
  );
}
