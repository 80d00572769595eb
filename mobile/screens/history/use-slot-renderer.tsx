import { type HomeEvent, MINUTE_MS } from "@sillwatch/contract";
import { useCallback, useMemo, useState } from "react";
import type { ListRenderItem } from "react-native";
import { HistoryRow } from "@/components/history/history-row";
import type { HistorySlot } from "@/domain/history-slots";
import type { TimeFormat } from "@/i18n/TimeFormat";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";
import { useAppSelector } from "@/store/hooks";
import { selectUserId } from "@/store/slices/session-slice";

export function useSlotRenderer(
  events: HomeEvent[] | undefined,
  timeFormat: TimeFormat,
  nowMs: number,
): ListRenderItem<HistorySlot> {
  const navigation = useAppNavigation();
  const userId = useAppSelector(selectUserId);
  const [rowHeights] = useState(() => new Map<string, number>());
  const eventsById = useMemo(() => new Map(events?.map((event) => [event.id, event])), [events]);
  const openAlert = useCallback(
    ({ id, homeId }: HomeEvent) => navigation.navigate("AlertDetail", { alertId: id, homeId }),
    [navigation],
  );
  const minuteStartMs = nowMs - (nowMs % MINUTE_MS);

  // FlatList calls this for every mounted row as it scrolls, so the memoized row does all the work.
  return ({ item: slot }) => (
    <HistoryRow
      slot={slot}
      event={eventsById.get(slot.id)}
      nowMs={minuteStartMs}
      rowHeights={rowHeights}
      userId={userId}
      timeFormat={timeFormat}
      onOpenAlert={openAlert}
    />
  );
}
