import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AlarmSummary } from "@/components/settings/alarm-summary";
import { Button, SectionLabel, SettingRow } from "@/design-system";
import { useDashboard } from "@/screens/hooks/use-homes";
import type { TabScreenProps } from "@/screens/navigation/params";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";
import { AlarmControls } from "@/screens/settings/alarm-controls";
import { GatewaySection } from "@/screens/settings/gateway-section";
import { HomeRows } from "@/screens/settings/home-rows";
import { DeleteHomeSheet } from "@/screens/settings/home-sheets";
import { ScreenShell } from "@/screens/shell/screen-shell";
import { useAppSelector } from "@/store/hooks";
import { selectUser } from "@/store/slices/session-slice";

export function SettingsScreen({ homeId }: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useAppSelector(selectUser);
  const resource = useDashboard(homeId);
  const [isDeleting, setIsDeleting] = useState(false);
  const isOwner = resource.data?.home.role === "owner";

  return (
    <ScreenShell
      placement="tab"
      title={t("common.tabs.Settings")}
      timezone={resource.data?.home.timezone}
      resource={resource}
    >
      {(dashboard) => (
        <>
          <SettingRow
            icon="bell"
            iconTone="quiet"
            title={t("settings.notifications.title")}
            description={t("settings.notifications.hint")}
            onPress={() => navigation.navigate("NotificationSettings", { homeId })}
          />
          <SettingRow
            icon="account"
            iconTone="quiet"
            title={t("account.title")}
            subline={user?.email}
            onPress={() => navigation.navigate("Account")}
          />

          <SectionLabel>{t("settings.sections.alarm")}</SectionLabel>
          {isOwner ? (
            <AlarmControls dashboard={dashboard} />
          ) : (
            <AlarmSummary home={dashboard.home} />
          )}

          <SectionLabel>{t("settings.sections.home")}</SectionLabel>
          <HomeRows home={dashboard.home} />
          <GatewaySection dashboard={dashboard} isLive={resource.freshness === "live"} />

          {isOwner && (
            <Button
              variant="dangerOutline"
              label={t("settings.delete.action")}
              onPress={() => setIsDeleting(true)}
            />
          )}
          {isDeleting && (
            <DeleteHomeSheet home={dashboard.home} onClose={() => setIsDeleting(false)} />
          )}
        </>
      )}
    </ScreenShell>
  );
}
