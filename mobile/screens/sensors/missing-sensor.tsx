import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState } from "@/design-system";
import { useOpenHome } from "@/screens/navigation/use-app-navigation";

export function MissingSensor({ homeId }: { homeId: string }): ReactElement {
  const { t } = useTranslation();
  const openHome = useOpenHome();
  return (
    <EmptyState icon="access-point-off" title={t("devices.sensor.missing")}>
      <Button label={t("alert.openHome")} onPress={() => openHome(homeId)} />
    </EmptyState>
  );
}
