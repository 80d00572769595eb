import type { Channel, EventType, Preferences } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NotificationGroupCard } from "@/components/settings/notification-group-card";
import { hasAlarmEnabled, NOTIFICATION_GROUPS } from "@/components/settings/notification-view";
import { Banner, Text } from "@/design-system";
import { useDashboard } from "@/screens/hooks/use-homes";
import { useResource } from "@/screens/hooks/use-resource";
import { useWrite } from "@/screens/hooks/use-write";
import type { ScreenProps } from "@/screens/navigation/params";
import { MailStatusRow, PushStatusRow } from "@/screens/settings/channel-status";
import { TestAlert } from "@/screens/settings/test-alert";
import { ScreenShell } from "@/screens/shell/screen-shell";
import {
  useGetNotificationPreferencesQuery,
  useUpdateNotificationPreferencesMutation,
} from "@/store/api/notifications-api";

export function NotificationSettingsScreen({
  route,
}: ScreenProps<"NotificationSettings">): ReactElement {
  const { homeId } = route.params;
  const { t } = useTranslation();
  const dashboard = useDashboard(homeId).data;
  const resource = useResource<Preferences>(useGetNotificationPreferencesQuery({ homeId }));
  const updatePreferences = useWrite(useUpdateNotificationPreferencesMutation());

  function changePreference(channel: Channel, type: EventType, isEnabled: boolean): void {
    void updatePreferences.run({ homeId, [channel]: { [type]: isEnabled } });
  }

  return (
    <ScreenShell
      title={t("settings.notifications.title")}
      timezone={dashboard?.home.timezone}
      resource={resource}
      footer={(preferences) => (
        <>
          {!hasAlarmEnabled(preferences) && (
            <Banner
              announce
              tone="amber"
              message={t("settings.notifications.alarmsOff")}
              detail={t("settings.notifications.alarmsOffAdvice")}
            />
          )}
          <TestAlert homeId={homeId} />
        </>
      )}
    >
      {(preferences) => (
        <>
          {dashboard && (
            <>
              <PushStatusRow hasPushSender={dashboard.capabilities.push} />
              <MailStatusRow />
              <Text variant="caption" color="muted">
                {t("settings.notifications.scope", { name: dashboard.home.name })}
              </Text>
            </>
          )}
          {NOTIFICATION_GROUPS.map((group) => (
            <NotificationGroupCard
              key={group.name}
              group={group}
              preferences={preferences}
              onChange={changePreference}
            />
          ))}
        </>
      )}
    </ScreenShell>
  );
}
