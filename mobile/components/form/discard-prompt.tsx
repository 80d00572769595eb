import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Text, useAnnouncement } from "@/design-system";

type DiscardPromptProps = { onDiscard: () => void; onCancel: () => void };

/** The body of a sheet titled `common.discard.title`. */
export function DiscardPrompt({ onDiscard, onCancel }: DiscardPromptProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t("common.discard.title"));
  return (
    <>
      <Text>{t("common.discard.message")}</Text>
      <Button variant="danger" label={t("common.discard.confirm")} onPress={onDiscard} />
      <Button variant="outline" label={t("common.discard.cancel")} onPress={onCancel} />
    </>
  );
}
