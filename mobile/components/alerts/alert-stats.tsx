import type { Alert } from "@sillwatch/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getOpenStateText } from "@/components/sensors/sensor-row-view";
import { type Stat, StatTiles } from "@/design-system";
import { isNotified } from "@/domain/alerts";
import { isSensorReachable } from "@/domain/sensors";
import { translateText } from "@/i18n/keys";

type AlertStatsProps = { alert: Alert; isOffline: boolean };

const MAX_LEVEL = 5;

export const AlertStats = memo(function AlertStats({
  alert: { level, sensor, gateway, deliveries },
  isOffline,
}: AlertStatsProps): ReactElement | null {
  const { t } = useTranslation();
  const stats: Stat[] = [];
  if (level !== null) {
    const unit = t("alert.outOf", { count: MAX_LEVEL });
    stats.push({ label: t("alert.strength"), value: level, unit });
  }
  if (sensor && sensor.isOpen !== null) {
    const isCurrent = !isOffline && gateway?.status === "online" && isSensorReachable(sensor);
    stats.push({
      label: t("alert.stateNow"),
      value: isCurrent ? translateText(t, getOpenStateText(sensor)) : t("alert.stateUnknown"),
    });
  }
  if (deliveries.length > 0) {
    const unit = t("alert.outOf", { count: deliveries.length });
    stats.push({ label: t("alert.notified"), value: deliveries.filter(isNotified).length, unit });
  }
  return stats.length > 0 ? <StatTiles stats={stats} /> : null;
});
