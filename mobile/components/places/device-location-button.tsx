import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmSheet } from "@/design-system";

type DeviceLocationButtonProps = { isLocating: boolean; onConfirm: () => void };

/** Asks first, because a relative often sets a home up from somewhere else. */
export function DeviceLocationButton({
  isLocating,
  onConfirm,
}: DeviceLocationButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);

  function handleConfirm(): void {
    setIsAsking(false);
    onConfirm();
  }

  return (
    <>
      <Button
        compact
        variant="outline"
        icon="crosshairs-gps"
        label={t("homes.place.useDevice")}
        busy={isLocating}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        visible={isAsking}
        title={t("homes.place.atHomeTitle")}
        message={t("homes.place.atHomeMessage")}
        confirmLabel={t("homes.place.atHomeConfirm")}
        cancelLabel={t("homes.place.atHomeCancel")}
        closeLabel={t("common.close")}
        onConfirm={handleConfirm}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
