import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { DiscardSheet } from "@/components/form/discard-sheet";
import { SubmitButton } from "@/components/form/submit-button";
import { Sheet } from "@/design-system";

type FormSheetProps = {
  title: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  form: {
    submit(): void;
    isSubmitting: boolean;
    errorMessage: string | undefined;
    hasUnsavedChanges: boolean;
  };
  onClose: () => void;
  children: ReactNode;
};

/** A form in a sheet. Mount it only while it is open, so that each opening starts afresh. */
export function FormSheet({
  title,
  submitLabel,
  form,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Sheet
      visible
      title={title}
      closeLabel={t("common.close")}
      onClose={form.hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {children}
      <SubmitButton label={submitLabel ?? t("common.save")} form={form} />
      <DiscardSheet
        visible={isConfirmingDiscard}
        onDiscard={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
