import type { SensorActivity } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type Stat, StatTiles } from "@/design-system";
import type { TimeFormat } from "@/i18n/TimeFormat";

type ActivityStatsProps = {
  activity: SensorActivity;
  isUnreachable: boolean;
  timeFormat: TimeFormat;
  nowMs: number;
};

const NO_VALUE = { value: "–", color: "muted" } as const;

export function ActivityStats({
  activity,
  isUnreachable,
  timeFormat,
  nowMs,
}: ActivityStatsProps): ReactElement {
  const { t } = useTranslation();
  const { firstActivityTodayAt, usualFirstActivityTime, longestGapHours, serverTime } = activity;
  const zoneLabel = timeFormat.getZoneLabel(nowMs);
  const unit = zoneLabel && ` ${zoneLabel}`;

  function getTodayFigure(): Omit<Stat, "label"> {
    if (timeFormat.toLocalDate(serverTime) < timeFormat.toLocalDate(nowMs)) return NO_VALUE;
    if (firstActivityTodayAt)
      return { value: timeFormat.formatClockTime(firstActivityTodayAt), unit };
    return isUnreachable ? NO_VALUE : { value: t("watchOver.stats.notYet") };
  }

  return (
    <StatTiles
      minTileWidth={zoneLabel ? 110 : 86}
      stats={[
        { label: t("watchOver.stats.today"), ...getTodayFigure() },
        {
          label: t("watchOver.stats.usual"),
          ...(usualFirstActivityTime === null ? NO_VALUE : { value: usualFirstActivityTime, unit }),
        },
        {
          label: t("watchOver.stats.longestGap"),
          ...(longestGapHours === null
            ? NO_VALUE
            : { value: Math.floor(longestGapHours), unit: t("watchOver.stats.hourUnit") }),
        },
      ]}
    />
  );
}
