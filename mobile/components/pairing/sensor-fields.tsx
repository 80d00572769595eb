import type { Home, RouteInput } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { type UseFormReturn, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormCodeField, FormTextField } from "@/components/form/form-fields";
import { EntryDoorRow } from "@/components/sensors/entry-door-row";
import { SERIAL_PATTERN } from "@/components/sensors/serial-pattern";
import { Card } from "@/design-system";

type SensorFieldsProps = {
  form: UseFormReturn<RouteInput<"POST /homes/:homeId/sensors">>;
  home: Home;
  isReadOnly: boolean;
};

export function SensorFields({ form, home, isReadOnly }: SensorFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { field: entryDoor } = useController({ control, name: "entryDoor" });
  return (
    <>
      <Card accent="green" title={t("devices.onLabel")}>
        <FormCodeField
          control={control}
          name="serial"
          pattern={SERIAL_PATTERN}
          label={t("devices.serial")}
          readOnly={isReadOnly}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("name")}
        />
      </Card>
      <Card accent="teal" title={t("devices.pairing.placement")}>
        <FormTextField
          control={control}
          name="name"
          label={t("devices.sensor.name")}
          hint={t("devices.sensor.nameHint")}
          readOnly={isReadOnly}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("location")}
        />
        <EntryDoorRow
          title={t("devices.pairing.entryDoorQuestion")}
          home={home}
          value={entryDoor.value ?? false}
          disabled={isReadOnly}
          onValueChange={entryDoor.onChange}
        />
        <FormTextField
          control={control}
          name="location"
          label={t("devices.sensor.location")}
          readOnly={isReadOnly}
        />
      </Card>
    </>
  );
}
