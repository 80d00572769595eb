import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WriteConfirmSheet } from "@/components/form/write-confirm-sheet";
import { useWrite } from "@/screens/hooks/use-write";
import { useRemoveGatewayMutation } from "@/store/api/devices-api";

export type GatewayAction = "remove" | "replace";

type RemoveGatewaySheetProps = {
  homeId: string;
  action: GatewayAction;
  onRemoved?: () => void;
  onClose: () => void;
};

export function RemoveGatewaySheet({
  homeId,
  action,
  onRemoved,
  onClose,
}: RemoveGatewaySheetProps): ReactElement {
  const { t } = useTranslation();
  const removeGateway = useWrite(useRemoveGatewayMutation(), { showsToast: false });

  async function confirmRemoval(): Promise<void> {
    const outcome = await removeGateway.run({ homeId });
    if (outcome.kind !== "accepted") return;
    onClose();
    onRemoved?.();
  }

  return (
    <WriteConfirmSheet
      title={t(`settings.gateway.${action}.title`)}
      message={t(`settings.gateway.${action}.message`)}
      confirmLabel={t(`settings.gateway.${action}.action`)}
      write={removeGateway}
      onConfirm={confirmRemoval}
      onClose={onClose}
    />
  );
}
