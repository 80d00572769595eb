import { DEFAULTS } from "@sillwatch/contract";
import { type FetchStatus, getFreshness } from "@/domain/freshness";
import { mergeHistory } from "@/domain/history";
import { historyApi, toHistoryWindow } from "@/store/api/history-api";
import { homesApi, selectHomesQuery } from "@/store/api/homes-api";
import { selectServerOffsetMs } from "@/store/slices/clock-slice";
import { selectLiveEvents } from "@/store/slices/live-events-slice";
import { type OfflineCache, snapshotsReceived } from "@/store/slices/offline-cache-slice";
import { selectRemovedHomeIds } from "@/store/slices/removed-homes-slice";
import type { RootState, StartListening } from "@/store/types";

export const SNAPSHOT_DELAY_MS = 250;

/** Copies the home list, the dashboards and each home's newest events to the offline cache. */
export function addSnapshotListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      state.api.queries !== previousState.api.queries ||
      state.liveEvents !== previousState.liveEvents,
    effect: async (_action, { dispatch, getState, delay, subscribe, unsubscribe }) => {
      unsubscribe();
      await delay(SNAPSHOT_DELAY_MS);
      subscribe();
      dispatch(snapshotsReceived(takeSnapshots(getState())));
    },
  });
}

function takeSnapshots(state: RootState): OfflineCache {
  const homes = selectHomesQuery(state);
  const snapshots = createSnapshot(state, "homes", homes.data, homes);
  for (const { homeId } of homesApi.util.selectCachedArgsForQuery(state, "getDashboard")) {
    if (selectRemovedHomeIds(state).includes(homeId)) continue;
    const dashboard = homesApi.endpoints.getDashboard.select({ homeId })(state);
    Object.assign(
      snapshots,
      createSnapshot(state, `dashboard/${homeId}`, dashboard.data, dashboard),
      takeHistorySnapshot(state, homeId),
    );
  }
  return snapshots;
}

function takeHistorySnapshot(state: RootState, homeId: string): OfflineCache {
  const history = historyApi.endpoints.getHistory.select({ homeId })(state);
  const window = history.data && toHistoryWindow(history.data);
  if (!window || window.hasNewer) return {};
  const { events } = mergeHistory(window, selectLiveEvents(state, homeId));
  const firstPage = events.slice(0, DEFAULTS.historyPageSize);
  return createSnapshot(state, `history/${homeId}`, firstPage, history);
}

function createSnapshot(
  state: RootState,
  key: keyof OfflineCache,
  data: unknown,
  fetch: FetchStatus,
): OfflineCache {
  if (fetch.fulfilledTimeStamp === undefined) return {};
  const isLive = getFreshness(fetch, state.connection) === "live";
  const confirmedAtMs =
    (isLive ? Date.now() : fetch.fulfilledTimeStamp) + selectServerOffsetMs(state);
  const updatedAtMs = Math.max(confirmedAtMs, state.offlineCache[key]?.updatedAtMs ?? 0);
  return { [key]: { data, updatedAtMs } } as OfflineCache;
}
