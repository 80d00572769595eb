import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDashboard } from "@/screens/hooks/use-homes";
import type { TabScreenProps } from "@/screens/navigation/params";
import { ScreenShell } from "@/screens/shell/screen-shell";

export function DashboardScreen({ homeId }: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenShell
      placement="tab"
      title={t("common.tabs.Dashboard")}
      resource={useDashboard(homeId)}
    />
  );
}
