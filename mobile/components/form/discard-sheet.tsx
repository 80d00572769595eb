import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/design-system";

type DiscardSheetProps = { visible: boolean; onDiscard: () => void; onClose: () => void };

export function DiscardSheet({ visible, onDiscard, onClose }: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
      closeLabel={t("common.close")}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
