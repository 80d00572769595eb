import { type HomeEvent, MINUTE_MS } from "@sillwatch/contract";
import { memo, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { getEventView } from "@/components/events/event-view";
import { Button, SectionLabel, SettingRow } from "@/design-system";
import { groupByIncident } from "@/domain/alerts";
import { joinTexts } from "@/i18n/keys";
import { useServerNow, useTimeFormat } from "@/screens/hooks/use-time";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";

type UnreviewedAlertsProps = { alerts: HomeEvent[]; timezone: string };

const COLLAPSED_ROW_COUNT = 3;

export const UnreviewedAlerts = memo(function UnreviewedAlerts({
  alerts,
  timezone,
}: UnreviewedAlertsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const timeFormat = useTimeFormat(timezone);
  const nowMs = useServerNow(MINUTE_MS);
  const [isExpanded, setIsExpanded] = useState(false);
  const groups = groupByIncident(alerts);
  const visibleGroups = isExpanded ? groups : groups.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = groups.length - visibleGroups.length;
  if (groups.length === 0) return null;

  return (
    <>
      <SectionLabel>{t("dashboard.alerts.title")}</SectionLabel>
      {visibleGroups.map(({ id, latestEvent, sensorNames }) => {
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
      })}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t("dashboard.alerts.showAll", { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
});
