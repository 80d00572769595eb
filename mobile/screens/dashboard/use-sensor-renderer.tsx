import { type Dashboard, MINUTE_MS, type Sensor } from "@sillwatch/contract";
import type { ListRenderItem } from "react-native";
import { isFuture } from "@/domain/protection";
import { SensorRow } from "@/screens/dashboard/sensor-row";
import { useServerNow, useTimeFormat } from "@/screens/hooks/use-time";

export function useSensorRenderer(dashboard: Dashboard | undefined): ListRenderItem<Sensor> {
  const { home, gateway } = dashboard ?? {};
  const timeFormat = useTimeFormat(home?.timezone);
  const isWatchOverPaused = isFuture(home?.watchOverPausedUntil ?? null, useServerNow(MINUTE_MS));
  const offlineSince = gateway?.status === "offline" ? gateway.lastSeenAt : null;

  return ({ item: sensor }) => (
    <SensorRow
      sensor={sensor}
      timeFormat={timeFormat}
      offlineSince={offlineSince}
      isWatchOverPaused={isWatchOverPaused}
    />
  );
}
