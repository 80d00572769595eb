import { type Draft, original } from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query/react";
import { SECOND_MS } from "@sillwatch/contract";
import { patchAlert } from "@/domain/patches/patch-alert";
import { patchDashboard } from "@/domain/patches/patch-dashboard";
import { patchHomes } from "@/domain/patches/patch-homes";
import type { RealtimeMessage } from "@/domain/ports/Realtime";
import { messagesReceived } from "@/store/actions";
import { alertsApi } from "@/store/api/alerts-api";
import { api, type Tag } from "@/store/api/api";
import { homesApi } from "@/store/api/homes-api";
import { type Batcher, createBatcher } from "@/store/listeners/batcher";
import { getStaleTags } from "@/store/listeners/stale-tags";
import { offsetMeasured } from "@/store/slices/clock-slice";
import { resyncStarted } from "@/store/slices/connection-slice";
import { liveEventsTrimmed, MAX_LIVE_EVENTS_PER_HOME } from "@/store/slices/live-events-slice";
import type { AppThunk, StartListening } from "@/store/types";

/** Keeps a long burst of detections far below the server's limit on calls. */
const REFETCH_INTERVAL_MS = SECOND_MS;

export function addCachePatchListeners(startListening: StartListening): void {
  let refetches: Batcher<Tag> | undefined;

  startListening({
    actionCreator: messagesReceived,
    effect: ({ payload: messages }, { dispatch, getState }) => {
      refetches ??= createBatcher(REFETCH_INTERVAL_MS, (tags) =>
        dispatch(api.util.invalidateTags(tags)),
      );
      const staleTags = messages.flatMap((message) => getStaleTags(message, getState()));
      dispatch(advanceClock(messages));
      dispatch(patchQueries(messages));
      dispatch(trimLiveEvents());
      if (messages.some(({ name }) => name === "cache:invalidate")) dispatch(resyncStarted());
      else refetches.add(...staleTags);
    },
  });
}

function patchQueries(messages: RealtimeMessage[]): AppThunk {
  // Unchanged objects keep their identity, so only the rows that changed render again.
  const createRecipe =
    <Data extends object>(patch: (data: Data, message: RealtimeMessage) => Data) =>
    (draft: Data): Data => {
      const data = original(draft as Draft<Data>) as Data;
      return copyWithStructuralSharing(data, messages.reduce(patch, data));
    };

  return (dispatch, getState) => {
    dispatch(homesApi.util.updateQueryData("getHomes", undefined, createRecipe(patchHomes)));
    for (const args of homesApi.util.selectCachedArgsForQuery(getState(), "getDashboard")) {
      dispatch(homesApi.util.updateQueryData("getDashboard", args, createRecipe(patchDashboard)));
    }
    for (const args of alertsApi.util.selectCachedArgsForQuery(getState(), "getAlert")) {
      dispatch(alertsApi.util.updateQueryData("getAlert", args, createRecipe(patchAlert)));
    }
  };
}

/** A message cannot arrive before the server wrote it, which bounds the server's time from below. */
function advanceClock(messages: RealtimeMessage[]): AppThunk {
  return (dispatch) => {
    const serverTimesMs = messages.flatMap(({ name, payload }) => {
      if (name === "event:new") return Date.parse(payload.receivedAt);
      return name === "gateway:status" && payload.lastSeenAt ? Date.parse(payload.lastSeenAt) : [];
    });
    if (serverTimesMs.length === 0) return;
    dispatch(offsetMeasured({ minMs: Math.max(...serverTimesMs) - Date.now() }));
  };
}

/** History refetches the events that are dropped from the live list. */
function trimLiveEvents(): AppThunk {
  return (dispatch, getState) => {
    for (const [homeId, events] of Object.entries(getState().liveEvents)) {
      if (events.length <= MAX_LIVE_EVENTS_PER_HOME) continue;
      dispatch(liveEventsTrimmed(homeId));
      dispatch(api.util.invalidateTags([{ type: "History", id: homeId }]));
    }
  };
}
