import { type RefObject, useCallback, useEffect, useMemo, useRef, useState } from "react";
import type { FlatList, FlatListProps, ViewToken } from "react-native";
import { extendSlots, getMissingSide, type HistorySlot } from "@/domain/history-slots";
import type { TimeFormat } from "@/i18n/TimeFormat";
import type { HistoryResource } from "@/screens/hooks/use-history";

type HistoryList = {
  slots: HistorySlot[];
  listProps: Pick<
    FlatListProps<HistorySlot>,
    "scrollEventThrottle" | "onScroll" | "onViewableItemsChanged"
  > & { ref: RefObject<FlatList<HistorySlot> | null> };
  scrollToNewest(): void;
};

const NO_SLOTS: HistorySlot[] = [];
const MAX_TOP_OFFSET = 8;
/** The visible index is rounded down to this step, so that scrolling seldom renders the screen. */
const INDEX_STEP = 10;

/** Loads the pages around the reader, and keeps each row in position while they are scrolled down. */
export function useHistoryList(history: HistoryResource, timeFormat: TimeFormat): HistoryList {
  const { data: events, hasNewer, hasOlder, isHolding } = history;
  const ref = useRef<FlatList<HistorySlot>>(null);
  const [visibleIndex, setVisibleIndex] = useState(0);
  const [previousSlots, setPreviousSlots] = useState(NO_SLOTS);

  const keptSlots = isHolding ? previousSlots : NO_SLOTS;
  const slots = useMemo(
    () => extendSlots(keptSlots, events ?? [], (time) => timeFormat.toLocalDate(time)),
    [keptSlots, events, timeFormat],
  );
  if (slots !== previousSlots) setPreviousSlots(slots);

  useEffect(() => {
    if (events === undefined || history.failure) return;
    const window = { events, hasNewer, hasOlder };
    const missingSide = getMissingSide(slots, isHolding ? visibleIndex : 0, window);
    if (missingSide === "newer") history.loadNewer();
    if (missingSide === "older") history.loadOlder();
  });

  const trackVisibleIndex = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    const index = viewableItems.at(-1)?.index;
    if (typeof index === "number") setVisibleIndex(index - (index % INDEX_STEP));
  }, []);

  const scrollToNewest = useCallback(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, []);

  return {
    slots,
    scrollToNewest,
    listProps: {
      ref,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) =>
        history.setHolding(nativeEvent.contentOffset.y > MAX_TOP_OFFSET),
      onViewableItemsChanged: trackVisibleIndex,
    },
  };
}
