import { addSensorSchema, type Sensor } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/form/form-fields";
import { FormSheet } from "@/components/form/form-sheet";
import { useWriteForm } from "@/screens/hooks/use-write-form";
import { useUpdateSensorMutation } from "@/store/api/devices-api";

type RenameSensorSheetProps = { sensor: Sensor; onClose: () => void };

const renameSchema = addSensorSchema.pick(["name", "location"]);

export function RenameSensorSheet({ sensor, onClose }: RenameSensorSheetProps): ReactElement {
  const { t } = useTranslation();
  const [updateSensor] = useUpdateSensorMutation();
  const form = useWriteForm({
    schema: renameSchema,
    defaultValues: { name: sensor.name, location: sensor.location ?? "" },
    write: (values) => updateSensor({ sensorId: sensor.id, ...values }),
    onAccepted: onClose,
  });

  return (
    <FormSheet title={t("devices.sensor.edit")} form={form} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label={t("devices.sensor.name")}
        onSubmitEditing={form.submit}
      />
      <FormTextField
        control={form.control}
        name="location"
        label={t("devices.sensor.location")}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
