import { createHomeSchema, HOUR_MS, type HomeWithRole } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormTextField, useBoundField } from "@/components/form/form-fields";
import { SubmitButton } from "@/components/form/submit-button";
import { TimezoneCard } from "@/components/places/timezone-card";
import { usePorts } from "@/composition/PortsProvider";
import { PlaceCard } from "@/screens/home-form/place-card";
import { type HomeFormValues, usePlacePicker } from "@/screens/home-form/use-place-picker";
import { useServerNow } from "@/screens/hooks/use-time";
import type { PendingWrite } from "@/screens/hooks/use-write";
import { useWriteForm } from "@/screens/hooks/use-write-form";
import { DiscardGuard } from "@/screens/shell/discard-guard";
import { ScreenShell } from "@/screens/shell/screen-shell";
import { useAppSelector } from "@/store/hooks";
import { selectDeviceTimezone } from "@/store/slices/preferences-slice";

type HomeFormProps = {
  title: string;
  submitLabel: string;
  showsName?: boolean;
  defaultValues: Required<HomeFormValues>;
  write: (values: HomeFormValues) => PendingWrite<HomeWithRole>;
  onSaved: (home: HomeWithRole) => void;
};

/** The screen that Create home and Home location share. */
export function HomeForm({
  title,
  submitLabel,
  showsName,
  defaultValues,
  write,
  onSaved,
}: HomeFormProps): ReactElement {
  const { t } = useTranslation();
  const { toast } = usePorts();
  const deviceTimezone = useAppSelector(selectDeviceTimezone);
  const nowMs = useServerNow(HOUR_MS);
  const form = useWriteForm({
    schema: createHomeSchema,
    defaultValues,
    write,
    onAccepted(home: HomeWithRole): void {
      if (home.area !== null && home.lat === null) toast.show(t("homes.place.weatherOff"));
      onSaved(home);
    },
  });
  const { control } = form;
  const picker = usePlacePicker(form);
  const timezoneField = useBoundField({ control, name: "timezone" });
  const isSubmitting = form.isSubmitting || picker.pendingTask !== null;

  async function handleSubmit(): Promise<void> {
    if (!picker.needsSearch()) return form.submit();
    const searchResult = await picker.searchArea();
    // Losing a saved position stops the warnings, so that takes a second tap.
    if (searchResult === "noMatch" && defaultValues.lat === null) form.submit();
  }

  return (
    <ScreenShell
      title={title}
      footer={
        <SubmitButton label={submitLabel} form={{ ...form, isSubmitting, submit: handleSubmit }} />
      }
    >
      {showsName && (
        <FormTextField
          control={control}
          name="name"
          label={t("homes.form.name")}
          hint={t("homes.form.nameHint")}
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("area")}
        />
      )}
      <PlaceCard control={control} picker={picker} />
      <TimezoneCard
        timezone={timezoneField.value}
        deviceTimezone={deviceTimezone}
        nowMs={nowMs}
        error={timezoneField.error}
        onChange={timezoneField.onChangeText}
      />
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </ScreenShell>
  );
}
