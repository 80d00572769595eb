import type { Sensor } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Switch, Text } from "@/design-system";
import { useWrite } from "@/screens/hooks/use-write";
import { PeriodPicker } from "@/screens/sensors/period-picker";
import { WatchOverLink } from "@/screens/sensors/watch-over-link";
import { useUpdateSensorMutation } from "@/store/api/devices-api";

export function WatchOverCard({ sensor }: { sensor: Sensor }): ReactElement {
  const { t } = useTranslation();
  const update = useWrite(useUpdateSensorMutation());
  return (
    <Card
      accent="sand"
      title={t("devices.watchOver.title")}
      trailing={
        <Switch
          label={t("devices.watchOver.title")}
          value={sensor.watchOver}
          busy={update.isPending}
          onValueChange={(watchOver) => update.run({ sensorId: sensor.id, watchOver })}
        />
      }
    >
      <Text variant="caption" color="muted">
        {t("devices.watchOver.description")}
      </Text>
      <PeriodPicker sensor={sensor} />
      {sensor.watchOver && <WatchOverLink sensor={sensor} />}
    </Card>
  );
}
