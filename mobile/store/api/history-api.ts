import type { InfiniteData } from "@reduxjs/toolkit/query/react";
import type { EventPage } from "@sillwatch/contract";
import type { HistoryFilter, HistoryWindow } from "@/domain/history";
import { api } from "@/store/api/api";
import { defineRoute, provideHomeTag } from "@/store/api/endpoint-helpers";
import type { AppThunk } from "@/store/types";

export const MAX_HISTORY_PAGES = 8;

/** The cursors that lead to a page. The server only pages forward, so this is also the way back. */
type CursorStack = string[];

type HistoryArgs = HistoryFilter & { homeId: string };

type HistoryPages = InfiniteData<EventPage, CursorStack>;

export const historyApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHistory: build.infiniteQuery<EventPage, HistoryArgs, CursorStack>({
      query: ({ queryArg, pageParam }) => ({
        route: "GET /homes/:homeId/events",
        args: { ...queryArg, cursor: pageParam.at(-1) },
      }),
      infiniteQueryOptions: {
        initialPageParam: [],
        maxPages: MAX_HISTORY_PAGES,
        // Both also run on the empty data that `clearHistoryPages` leaves.
        getNextPageParam: (page: EventPage | undefined, _pages, cursors) =>
          page?.nextCursor ? [...cursors, page.nextCursor] : undefined,
        getPreviousPageParam: (_page, _pages, cursors: CursorStack | undefined) =>
          cursors?.length ? cursors.slice(0, -1) : undefined,
      },
      // It compares pages by index, so each eviction would copy every event and render every row.
      structuralSharing: false,
      providesTags: provideHomeTag("History"),
      async onQueryStarted({ homeId }, { dispatch, queryFulfilled }): Promise<void> {
        const response = await queryFulfilled.catch(() => null);
        if (response && hasGapAfterFirstPage(response.data)) {
          dispatch(api.util.invalidateTags([{ type: "History", id: homeId }]));
        }
      },
    }),
    exportHistory: build.mutation(defineRoute("GET /homes/:homeId/events.csv")),
    getEntryRecords: build.query({
      ...defineRoute("GET /homes/:homeId/entry-records"),
      providesTags: provideHomeTag("EntryRecords"),
    }),
    exportEntryRecords: build.mutation(defineRoute("GET /homes/:homeId/entry-records.csv")),
  }),
});

export const {
  useGetHistoryInfiniteQuery,
  useExportHistoryMutation,
  useGetEntryRecordsQuery,
  useExportEntryRecordsMutation,
} = historyApi;

/** Makes the next refetch start from the newest event. */
export function clearHistoryPages(args: HistoryArgs): AppThunk {
  return historyApi.util.updateQueryData("getHistory", args, () => ({ pages: [], pageParams: [] }));
}

export function toHistoryWindow({ pages, pageParams }: HistoryPages): HistoryWindow | undefined {
  if (pages.length === 0) return undefined;
  return {
    events: pages.flatMap((page) => page.events),
    hasNewer: Boolean(pageParams[0]?.length),
    hasOlder: Boolean(pages.at(-1)?.nextCursor),
  };
}

/** An evicted page that has since gained events no longer ends where the next page starts. */
function hasGapAfterFirstPage({ pages, pageParams }: HistoryPages): boolean {
  return pages.length > 1 && pages[0]?.nextCursor !== pageParams[1]?.at(-1);
}
