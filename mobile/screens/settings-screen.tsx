import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDashboard } from "@/screens/hooks/use-homes";
import type { TabScreenProps } from "@/screens/navigation/params";
import { ScreenShell } from "@/screens/shell/screen-shell";

export function SettingsScreen({ homeId }: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenShell
      placement="tab"
      title={t("common.tabs.Settings")}
      resource={useDashboard(homeId)}
    />
  );
}
