import type { HomeEvent } from "@sillwatch/contract";
import { useMemo, useState } from "react";
import {
  type HistoryFilter,
  type HistoryHold,
  matchesFilter,
  mergeHistory,
} from "@/domain/history";
import { useHomeSummary } from "@/screens/hooks/use-homes";
import { type Resource, useResource } from "@/screens/hooks/use-resource";
import { useTimeFormat } from "@/screens/hooks/use-time";
import { toHistoryWindow, useGetHistoryInfiniteQuery } from "@/store/api/history-api";
import { useAppSelector } from "@/store/hooks";
import { selectLiveEvents } from "@/store/slices/live-events-slice";

export type HistoryResource = Resource<HomeEvent[]> & {
  hasOlder: boolean;
  /** True once the newest pages were evicted; `loadNewer` fetches them again. */
  hasNewer: boolean;
  isLoadingOlder: boolean;
  isLoadingNewer: boolean;
  loadOlder(): void;
  loadNewer(): void;
  /** The number of events that arrived during the hold and are not in `data`. */
  heldBackCount: number;
  /** Call with true while the reader is scrolled down, so that new events do not move the list. */
  setHolding(isHolding: boolean): void;
};

/** Returns a bounded range of history, newest first. `filter` must keep its identity. */
export function useHistory(homeId: string, filter: HistoryFilter): HistoryResource {
  const timeFormat = useTimeFormat(useHomeSummary(homeId)?.timezone);
  const liveEvents = useAppSelector((state) => selectLiveEvents(state, homeId));
  const [hold, setHold] = useState<(HistoryHold & { filter: HistoryFilter }) | null>(null);
  const activeHold = hold?.filter === filter ? hold : null;

  const query = useGetHistoryInfiniteQuery({ homeId, ...filter });
  const window = useMemo(
    () => query.currentData && toHistoryWindow(query.currentData),
    [query.currentData],
  );
  const { hasNewer = false, hasOlder = false } = window ?? {};
  const isFiltered = Object.values(filter).some(Boolean);
  const fetched = useResource({ ...query, currentData: window?.events }, (cache) =>
    isFiltered ? undefined : cache[`history/${homeId}`],
  );

  const merged = useMemo(() => {
    if (fetched.data === undefined) return undefined;
    const matchingEvents = liveEvents.filter((event) =>
      matchesFilter(event, filter, (time) => timeFormat.toLocalDate(time)),
    );
    return mergeHistory({ events: fetched.data, hasNewer, hasOlder }, matchingEvents, activeHold);
  }, [fetched.data, hasNewer, hasOlder, liveEvents, filter, timeFormat, activeHold]);

  function setHolding(isHolding: boolean): void {
    const newestEvent = merged?.events[0];
    if (!isHolding) setHold(null);
    else if (activeHold === null && newestEvent) {
      setHold({ filter, newestEvent, liveEventIds: new Set(liveEvents.map(({ id }) => id)) });
    }
  }

  return {
    ...fetched,
    data: merged?.events,
    hasOlder,
    hasNewer,
    isLoadingOlder: query.isFetchingNextPage,
    isLoadingNewer: query.isFetchingPreviousPage,
    loadOlder(): void {
      if (hasOlder && !query.isFetching) void query.fetchNextPage();
    },
    loadNewer(): void {
      if (hasNewer && !query.isFetching) void query.fetchPreviousPage();
    },
    heldBackCount: merged?.heldBackCount ?? 0,
    setHolding,
  };
}
