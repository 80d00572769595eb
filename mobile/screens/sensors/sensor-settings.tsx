import type { Home, Sensor } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EntryDoorRow } from "@/components/sensors/entry-door-row";
import { useWrite } from "@/screens/hooks/use-write";
import { SensitivityCard } from "@/screens/sensors/sensitivity-card";
import { WatchOverCard } from "@/screens/sensors/watch-over-card";
import { useUpdateSensorMutation } from "@/store/api/devices-api";

/** The owner's controls. Each saves on change. */
export function SensorSettings({ sensor, home }: { sensor: Sensor; home: Home }): ReactElement {
  const { t } = useTranslation();
  const update = useWrite(useUpdateSensorMutation());
  return (
    <>
      <SensitivityCard sensor={sensor} />
      <WatchOverCard sensor={sensor} />
      {!sensor.watchOver && (
        <EntryDoorRow
          title={t("devices.entryDoor.title")}
          home={home}
          value={sensor.entryDoor}
          busy={update.isPending}
          onValueChange={(entryDoor) => update.run({ sensorId: sensor.id, entryDoor })}
        />
      )}
    </>
  );
}
