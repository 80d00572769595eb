import type { HomeEvent } from "@sillwatch/contract";
import { useEffect, useMemo, useState } from "react";
import {
  type HistoryFilter,
  type HistoryHold,
  matchesFilter,
  mergeHistory,
} from "@/domain/history";
import { useHomeSummary } from "@/screens/hooks/use-homes";
import { type Resource, useResource } from "@/screens/hooks/use-resource";
import { useTimeFormat } from "@/screens/hooks/use-time";
import {
  clearHistoryPages,
  toHistoryWindow,
  useGetHistoryInfiniteQuery,
} from "@/store/api/history-api";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectLiveEvents } from "@/store/slices/live-events-slice";

export type HistoryResource = Resource<HomeEvent[]> & {
  hasOlder: boolean;
  /** True once the newest pages were evicted; `loadNewer` fetches them again. */
  hasNewer: boolean;
  isFetching: boolean;
  loadOlder(): void;
  loadNewer(): void;
  /** The number of events that arrived during the hold and are not in `data`. */
  heldBackCount: number;
  isHolding: boolean;
  /** Call with true while the reader is scrolled down, so that new events do not move the list. */
  setHolding(isHolding: boolean): void;
};

/** Returns a bounded range of history, newest first. `filter` must keep its identity. */
export function useHistory(homeId: string, filter: HistoryFilter): HistoryResource {
  const dispatch = useAppDispatch();
  const timeFormat = useTimeFormat(useHomeSummary(homeId)?.timezone);
  const liveEvents = useAppSelector((state) => selectLiveEvents(state, homeId));
  const [hold, setHold] = useState<(HistoryHold & { filter: HistoryFilter }) | null>(null);
  const activeHold = hold?.filter === filter ? hold : null;

  const query = useGetHistoryInfiniteQuery({ homeId, ...filter });
  const { currentData, isFetching, refetch } = query;
  const cachedWindow = useMemo(() => currentData && toHistoryWindow(currentData), [currentData]);

  // A jump to the top starts again from the first page, instead of paging all the way back.
  const needsFirstPage = activeHold === null && Boolean(cachedWindow?.hasNewer);
  useEffect(() => {
    if (!needsFirstPage || isFetching) return;
    dispatch(clearHistoryPages({ homeId, ...filter }));
    void refetch();
  }, [needsFirstPage, isFetching, dispatch, refetch, homeId, filter]);

  const window = needsFirstPage ? undefined : cachedWindow;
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
    else if (activeHold === null && !needsFirstPage && newestEvent) {
      setHold({ filter, newestEvent, liveEventIds: new Set(liveEvents.map(({ id }) => id)) });
    }
  }

  return {
    ...fetched,
    data: merged?.events,
    hasOlder,
    hasNewer,
    isFetching,
    loadOlder(): void {
      if (hasOlder && !isFetching) void query.fetchNextPage();
    },
    loadNewer(): void {
      if (hasNewer && !isFetching) void query.fetchPreviousPage();
    },
    heldBackCount: merged?.heldBackCount ?? 0,
    isHolding: activeHold !== null,
    setHolding,
  };
}
