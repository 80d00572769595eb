import type { Sensor } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WriteConfirmSheet } from "@/components/form/write-confirm-sheet";
import { usePorts } from "@/composition/PortsProvider";
import { useWrite } from "@/screens/hooks/use-write";
import { useGoBack } from "@/screens/navigation/use-app-navigation";
import { useRemoveSensorMutation } from "@/store/api/devices-api";

type RemoveSensorSheetProps = { sensor: Sensor; onClose: () => void };

export function RemoveSensorSheet({ sensor, onClose }: RemoveSensorSheetProps): ReactElement {
  const { t } = useTranslation();
  const { toast } = usePorts();
  const goBack = useGoBack();
  const remove = useWrite(useRemoveSensorMutation(), { showsToast: false });

  async function removeSensor(): Promise<void> {
    const outcome = await remove.run({ sensorId: sensor.id });
    if (outcome.kind !== "accepted") return;
    onClose();
    goBack();
    toast.show(t("devices.sensor.removed"));
  }

  return (
    <WriteConfirmSheet
      title={t("devices.sensor.removeTitle")}
      message={t("devices.sensor.removeMessage", { name: sensor.name })}
      confirmLabel={t("devices.sensor.removeConfirm")}
      write={remove}
      onConfirm={removeSensor}
      onClose={onClose}
    />
  );
}
