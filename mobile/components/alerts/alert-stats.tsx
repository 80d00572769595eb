import type { Alert } from "@sillwatch/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getOpenStateText } from "@/components/sensors/sensor-row-view";
import { type Stat, StatTiles } from "@/design-system";
import { isNotified } from "@/domain/alerts";
import { getOpeningKind, isSensorReachable } from "@/domain/sensors";
import { translateText } from "@/i18n/keys";

const MAX_LEVEL = 5;

export const AlertStats = memo(function AlertStats({
  alert: { level, sensor, gateway, deliveries },
}: {
  alert: Alert;
}): ReactElement | null {
  const { t } = useTranslation();
  const stats: Stat[] = [];
  if (level !== null) {
    const unit = t("alert.outOf", { count: MAX_LEVEL });
    stats.push({ label: t("alert.strength"), value: level, unit });
  }
  if (sensor && sensor.isOpen !== null) {
    const isCurrent = gateway?.status === "online" && isSensorReachable(sensor);
    stats.push({
      label: t(`alert.openings.${getOpeningKind(sensor)}`),
      value: isCurrent ? translateText(t, getOpenStateText(sensor)) : t("alert.openings.unknown"),
    });
  }
  if (deliveries.length > 0) {
    const unit = t("alert.outOf", { count: deliveries.length });
    stats.push({ label: t("alert.notified"), value: deliveries.filter(isNotified).length, unit });
  }
  return stats.length > 0 ? <StatTiles stats={stats} /> : null;
});
