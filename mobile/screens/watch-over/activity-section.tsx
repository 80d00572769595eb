import { type Dashboard, MINUTE_MS, type Sensor } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getPeriodAdvice } from "@/components/sensors/period-view";
import { ActivityChart } from "@/components/watch-over/activity-chart";
import { ActivityStats } from "@/components/watch-over/activity-stats";
import { Card, Text } from "@/design-system";
import { isActivityUnknown } from "@/domain/sensors";
import { translateText } from "@/i18n/keys";
import type { TimeFormat } from "@/i18n/TimeFormat";
import { useResource } from "@/screens/hooks/use-resource";
import { PeriodPicker } from "@/screens/sensors/period-picker";
import { ResourceFallback } from "@/screens/shell/resource-fallback";
import { useGetSensorActivityQuery } from "@/store/api/devices-api";

type ActivitySectionProps = {
  sensor: Sensor;
  dashboard: Dashboard;
  timeFormat: TimeFormat;
  nowMs: number;
};

/** A detection refetches at once, but no message announces that a quiet hour has passed. */
const POLLING_INTERVAL_MS = 5 * MINUTE_MS;

export function ActivitySection({
  sensor,
  dashboard: { home, gateway },
  ...timeProps
}: ActivitySectionProps): ReactElement {
  const { t } = useTranslation();
  const resource = useResource(
    useGetSensorActivityQuery({ sensorId: sensor.id }, { pollingInterval: POLLING_INTERVAL_MS }),
  );
  const activity = resource.data;
  if (!activity) return <ResourceFallback resource={resource} />;

  return (
    <>
      <ActivityStats
        activity={activity}
        isUnreachable={isActivityUnknown(sensor, gateway)}
        {...timeProps}
      />
      <ActivityChart activity={activity} {...timeProps} />
      <Card accent="sand" title={t("watchOver.period")}>
        <Text>{translateText(t, getPeriodAdvice(activity, sensor.watchOverHours))}</Text>
        {home.role === "owner" && <PeriodPicker sensor={sensor} />}
      </Card>
    </>
  );
}
