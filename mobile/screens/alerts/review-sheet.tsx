import { reviewAlertSchema } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/form/form-fields";
import { FormSheet } from "@/components/form/form-sheet";
import { useWriteForm } from "@/screens/hooks/use-write-form";
import { useReviewAlertMutation } from "@/store/api/alerts-api";

type ReviewSheetProps = { alertId: string; onClose: () => void };

export function ReviewSheet({ alertId, onClose }: ReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const [reviewAlert] = useReviewAlertMutation();
  const form = useWriteForm({
    schema: reviewAlertSchema,
    defaultValues: { note: "" },
    write: (values) => reviewAlert({ alertId, ...values }),
    onAccepted: onClose,
  });

  return (
    <FormSheet
      title={t("alert.review.title")}
      submitLabel={t("alert.review.action")}
      form={form}
      onClose={onClose}
    >
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label={t("alert.review.note")}
        hint={t("alert.review.noteHint")}
      />
    </FormSheet>
  );
}
