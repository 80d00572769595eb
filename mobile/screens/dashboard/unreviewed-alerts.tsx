import { type HomeEvent, MINUTE_MS } from "@sillwatch/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CollapsedList } from "@/components/collapsed-list";
import { getEventView } from "@/components/events/event-view";
import { SectionLabel, SettingRow } from "@/design-system";
import { groupByIncident } from "@/domain/alerts";
import { joinTexts } from "@/i18n/keys";
import { useServerNow, useTimeFormat } from "@/screens/hooks/use-time";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";

type UnreviewedAlertsProps = { alerts: HomeEvent[]; timezone: string };

export const UnreviewedAlerts = memo(function UnreviewedAlerts({
  alerts,
  timezone,
}: UnreviewedAlertsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const timeFormat = useTimeFormat(timezone);
  const nowMs = useServerNow(MINUTE_MS);
  const groups = groupByIncident(alerts);
  if (groups.length === 0) return null;

  return (
    <>
      <SectionLabel>{t("dashboard.alerts.title")}</SectionLabel>
      <CollapsedList
        items={groups}
        renderItem={({ id, latestEvent, sensorNames }) => {
          const { id: alertId, homeId, occurredAt } = latestEvent;
          const { icon, title } = getEventView(latestEvent, undefined, timeFormat);
          return (
            <SettingRow
              key={id}
              icon={icon}
              iconTone="red"
              title={joinTexts(t, title)}
              subline={joinTexts(t, [...sensorNames, timeFormat.formatDateTime(occurredAt, nowMs)])}
              onPress={() => navigation.navigate("AlertDetail", { alertId, homeId })}
            />
          );
        }}
      />
    </>
  );
});
