import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { DiscardPrompt } from "@/components/form/discard-prompt";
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
  const cancelDiscard = (): void => setIsConfirmingDiscard(false);
  const requestClose = form.hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : onClose;

  // The prompt reuses this sheet, because iOS freezes when two nested modals close together.
  return (
    <Sheet
      visible
      title={isConfirmingDiscard ? t("common.discard.title") : title}
      closeLabel={t("common.close")}
      onClose={isConfirmingDiscard ? cancelDiscard : requestClose}
    >
      {isConfirmingDiscard ? (
        <DiscardPrompt onDiscard={onClose} onCancel={cancelDiscard} />
      ) : (
        <>
          {children}
          <SubmitButton label={submitLabel ?? t("common.save")} form={form} />
        </>
      )}
    </Sheet>
  );
}
