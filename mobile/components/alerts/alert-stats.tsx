import type { Alert } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getOpenStateText } from "@/components/sensors/sensor-row-view";
import { type Stat, StatTiles } from "@/design-system";
import { isNotified } from "@/domain/alerts";
import { isSensorReachable } from "@/domain/sensors";
import type { TextKey } from "@/i18n/keys";

type AlertStatsProps = { alert: Alert; isOffline: boolean };

type TilesProps = Pick<Alert, "level" | "deliveries"> & { stateKey: TextKey | null };

const MAX_LEVEL = 5;

export function AlertStats({ alert, isOffline }: AlertStatsProps): ReactElement {
  const stateKey = getStateKey(alert, isOffline);
  return <Tiles level={alert.level} deliveries={alert.deliveries} stateKey={stateKey} />;
}

function getStateKey({ sensor, gateway }: Alert, isOffline: boolean): TextKey | null {
  if (!sensor || sensor.isOpen === null) return null;
  const isCurrent = !isOffline && gateway?.status === "online" && isSensorReachable(sensor);
  return isCurrent ? getOpenStateText(sensor).key : "alert.stateUnknown";
}

/** Takes only what it shows, because each detection changes the alert's sensor and gateway. */
function Tiles({ level, deliveries, stateKey }: TilesProps): ReactElement | null {
  const { t } = useTranslation();
  const stats: Stat[] = [];
  if (level !== null) {
    const unit = t("alert.outOf", { count: MAX_LEVEL });
    stats.push({ label: t("alert.strength"), value: level, unit });
  }
  if (stateKey !== null) stats.push({ label: t("alert.stateNow"), value: t(stateKey) });
  if (deliveries.length > 0) {
    const unit = t("alert.outOf", { count: deliveries.length });
    stats.push({ label: t("alert.notified"), value: deliveries.filter(isNotified).length, unit });
  }
  return stats.length > 0 ? <StatTiles stats={stats} /> : null;
}
