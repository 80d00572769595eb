import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/design-system";

type WriteConfirmSheetProps = {
  title: string;
  /** States what is lost. */
  message: string;
  confirmLabel: string;
  /** Omitted for an action that needs no answer from the server. */
  write?: { isPending: boolean; errorMessage: string | undefined };
  onConfirm: () => void;
  onClose: () => void;
};

/** Confirms a destructive write. Mount it only while it is open, so that no old error shows. */
export function WriteConfirmSheet({ write, ...sheetProps }: WriteConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      visible
      destructive
      cancelLabel={t("common.cancel")}
      closeLabel={t("common.close")}
      busy={write?.isPending}
      error={write?.errorMessage}
      {...sheetProps}
    />
  );
}
