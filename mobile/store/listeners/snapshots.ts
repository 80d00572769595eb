import { copyWithStructuralSharing } from "@reduxjs/toolkit/query/react";
import { DEFAULTS, MINUTE_MS } from "@sillwatch/contract";
import { type FetchStatus, getFreshness } from "@/domain/freshness";
import { mergeHistory } from "@/domain/history";
import { historyApi, toHistoryWindow } from "@/store/api/history-api";
import { homesApi, selectHomesQuery } from "@/store/api/homes-api";
import { selectServerOffsetMs } from "@/store/slices/clock-slice";
import { selectLiveEvents } from "@/store/slices/live-events-slice";
import { type OfflineCache, snapshotsTaken } from "@/store/slices/offline-cache-slice";
import { selectRemovedHomeIds } from "@/store/slices/removed-homes-slice";
import type { RootState, StartListening } from "@/store/types";

type SnapshotSource = { key: keyof OfflineCache; data: unknown; fetch: FetchStatus };

const SNAPSHOT_DELAY_MS = 250;

/** Copies the home list, the dashboards and each home's newest events to the offline cache. */
export function addSnapshotListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      state.api.queries !== previousState.api.queries ||
      state.liveEvents !== previousState.liveEvents,
    effect: async (_action, { dispatch, getState, delay, subscribe, unsubscribe }) => {
      // The system can suspend the app during the delay.
      const changedAtMs = Date.now();
      unsubscribe();
      await delay(SNAPSHOT_DELAY_MS);
      subscribe();
      const state = getState();
      const snapshots = listSources(state).map((source) =>
        takeSnapshot(state, source, changedAtMs),
      );
      dispatch(snapshotsTaken(Object.assign({}, ...snapshots)));
    },
  });
}

function listSources(state: RootState): SnapshotSource[] {
  const homes = selectHomesQuery(state);
  const sources: SnapshotSource[] = [{ key: "homes", data: homes.data, fetch: homes }];
  for (const { homeId } of homesApi.util.selectCachedArgsForQuery(state, "getDashboard")) {
    if (selectRemovedHomeIds(state).includes(homeId)) continue;
    const dashboard = homesApi.endpoints.getDashboard.select({ homeId })(state);
    sources.push({ key: `dashboard/${homeId}`, data: dashboard.data, fetch: dashboard });

    const history = historyApi.endpoints.getHistory.select({ homeId })(state);
    const window = history.data && toHistoryWindow(history.data);
    if (!window || window.hasNewer) continue;
    const { events } = mergeHistory(window, selectLiveEvents(state, homeId));
    const firstPage = events.slice(0, DEFAULTS.historyPageSize);
    sources.push({ key: `history/${homeId}`, data: firstPage, fetch: history });
  }
  return sources;
}

/** Returns no entry if the saved one has the same data and the same last-updated minute. */
function takeSnapshot(
  state: RootState,
  { key, data, fetch }: SnapshotSource,
  changedAtMs: number,
): OfflineCache {
  if (fetch.fulfilledTimeStamp === undefined) return {};
  const saved = state.offlineCache[key];
  const offsetMs = selectServerOffsetMs(state);
  const updatedAtMs =
    getFreshness(fetch, state.connection) === "live"
      ? changedAtMs + offsetMs
      : Math.max(fetch.fulfilledTimeStamp + offsetMs, saved?.updatedAtMs ?? 0);
  const isUnchanged =
    saved !== undefined &&
    Math.floor(saved.updatedAtMs / MINUTE_MS) === Math.floor(updatedAtMs / MINUTE_MS) &&
    copyWithStructuralSharing(saved.data, data) === saved.data;
  return isUnchanged ? {} : ({ [key]: { data, updatedAtMs } } as OfflineCache);
}
