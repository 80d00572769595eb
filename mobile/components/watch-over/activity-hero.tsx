import { type Dashboard, type IsoDateTime, MINUTE_MS, type Sensor } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getActivityHeroView } from "@/components/watch-over/activity-hero-view";
import { HeroCard, IconText, Text } from "@/design-system";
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

  function formatAge(instant: IsoDateTime): string {
    const isRecent = nowMs - Date.parse(instant) < MINUTE_MS;
    return isRecent ? t("watchOver.justNow") : timeFormat.formatAge(instant, nowMs);
  }

  const formatLastDate = (until: IsoDateTime): string => timeFormat.formatLastDate(until, nowMs);
  const view = getActivityHeroView(sensor, dashboard, { formatTime, formatLastDate }, nowMs);
  const age = sensor.lastActivityAt && formatAge(sensor.lastActivityAt);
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
      {view.suspension && (
        <IconText icon="pause-circle" iconSize={22} variant="button">
          {translateText(t, view.suspension)}
        </IconText>
      )}
      {view.status && (
        <Text variant="monoBold" color={view.tone === "red" ? "red" : "text"}>
          {translateText(t, view.status)}
        </Text>
      )}
    </HeroCard>
  );
}
