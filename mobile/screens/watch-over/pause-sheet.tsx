import { LIMITS, type LocalDate, watchOverPauseSchema } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormDateField } from "@/components/form/form-date-field";
import { ConfirmSheet } from "@/design-system";
import { addDays } from "@/domain/calendar";
import { useWriteForm } from "@/screens/hooks/use-write-form";
import { usePauseWatchOverMutation } from "@/store/api/homes-api";

type PauseSheetProps = {
  homeId: string;
  today: LocalDate;
  /** The last day of the running pause, if there is one. */
  lastPausedDate: LocalDate | null;
  onClose: () => void;
};

export function PauseSheet({
  homeId,
  today,
  lastPausedDate,
  onClose,
}: PauseSheetProps): ReactElement {
  const { t } = useTranslation();
  const [pauseWatchOver] = usePauseWatchOverMutation();
  const form = useWriteForm({
    schema: watchOverPauseSchema,
    defaultValues: { until: lastPausedDate ?? addDays(today, 1) },
    write: ({ until }) => pauseWatchOver({ homeId, until }),
    onAccepted: onClose,
  });
  return (
    <ConfirmSheet
      visible
      title={t("watchOver.pause.title")}
      message={t("watchOver.pause.message")}
      confirmLabel={t(lastPausedDate ? "common.save" : "watchOver.pause.confirm")}
      cancelLabel={t("common.cancel")}
      closeLabel={t("common.close")}
      busy={form.isSubmitting}
      error={form.errorMessage}
      onConfirm={form.submit}
      onClose={onClose}
    >
      <FormDateField
        control={form.control}
        name="until"
        label={t("watchOver.pause.until")}
        hint={t("watchOver.pause.hint")}
        placeholder={t("watchOver.pause.placeholder")}
        min={today}
        max={addDays(today, LIMITS.watchOverPauseDays)}
      />
    </ConfirmSheet>
  );
}
