import type { Dashboard, IsoDateTime, Sensor } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getActivityHeroView } from "@/components/watch-over/activity-hero-view";
import { HeroCard, Text } from "@/design-system";
import { translateText } from "@/i18n/keys";
import type { TimeFormat } from "@/i18n/TimeFormat";

type ActivityHeroProps = {
  sensor: Sensor;
  dashboard: Dashboard;
  timeFormat: TimeFormat;
  nowMs: number;
};

export function ActivityHero({
  sensor,
  dashboard,
  timeFormat,
  nowMs,
}: ActivityHeroProps): ReactElement {
  const { t } = useTranslation();

  function formatTime(instant: IsoDateTime): string {
    const time = timeFormat.formatTime(instant);
    const date = timeFormat.toLocalDate(instant);
    if (date === timeFormat.toLocalDate(nowMs)) return time;
    return t("watchOver.timeOnDate", { time, date: timeFormat.formatDate(date, nowMs) });
  }

  const formatLastDate = (until: IsoDateTime): string => timeFormat.formatLastDate(until, nowMs);
  const view = getActivityHeroView(sensor, dashboard, { formatTime, formatLastDate }, nowMs);
  const age = sensor.lastActivityAt && timeFormat.formatAgeInMinutes(sensor.lastActivityAt, nowMs);
  return (
    <HeroCard
      tone={view.tone}
      striped={view.tone === undefined}
      label={t("watchOver.lastActivity")}
      value={age ?? t("watchOver.noActivity")}
    >
      <Text variant="bodyMedium">{translateText(t, view.detection)}</Text>
      {view.isUnreachable && (
        <Text variant="bodyBold" color="red">
          {t("watchOver.status.unreachable")}
        </Text>
      )}
      {view.status && (
        <Text variant="monoBold" color={view.tone === "red" ? "red" : "text"}>
          {translateText(t, view.status)}
        </Text>
      )}
      {view.statusDetail && <Text variant="caption">{translateText(t, view.statusDetail)}</Text>}
    </HeroCard>
  );
}
