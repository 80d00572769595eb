import { messagesReceived } from "@/store/actions";
import { api, TAG_TYPES } from "@/store/api/api";
import { homesApi, selectHomesQuery } from "@/store/api/homes-api";
import {
  homeRemoved,
  homeRestored,
  selectRemovedHomeIds,
} from "@/store/slices/removed-homes-slice";
import type { AppThunk, StartListening } from "@/store/types";

export function addHomeRemovalListeners(startListening: StartListening): void {
  startListening({
    actionCreator: messagesReceived,
    effect: ({ payload: messages }, { dispatch }) => {
      for (const { name, payload } of messages) {
        if (name === "home:removed") dispatch(removeHome(payload.homeId));
        if (name === "home:added") dispatch(restoreHome(payload.homeId));
      }
    },
  });

  // A change of membership while the socket was closed shows only as a difference in the list.
  startListening({
    matcher: homesApi.endpoints.getHomes.matchFulfilled,
    effect: ({ payload: homes }, { dispatch, getOriginalState }) => {
      const previousState = getOriginalState();
      const previousHomes =
        selectHomesQuery(previousState).data ?? previousState.offlineCache.homes?.data ?? [];
      const homeIds = new Set(homes.map(({ id }) => id));
      for (const { id } of previousHomes) {
        if (!homeIds.has(id)) dispatch(removeHome(id));
      }
      for (const id of selectRemovedHomeIds(previousState)) {
        if (homeIds.has(id)) dispatch(restoreHome(id));
      }
    },
  });
}

/** Invalidation deletes the entries that no screen uses, and makes the server refuse the others. */
export function purgeHomeQueries(homeId: string): AppThunk {
  return (dispatch) => {
    const homeTags = TAG_TYPES.map((type) => ({ type, id: homeId }));
    dispatch(api.util.invalidateTags([...homeTags, "Activity"]));
  };
}

function removeHome(homeId: string): AppThunk {
  return (dispatch, getState, { push }) => {
    if (selectRemovedHomeIds(getState()).includes(homeId)) return;
    dispatch(homeRemoved(homeId));
    dispatch(purgeHomeQueries(homeId));
    push.dismissDelivered(homeId).catch(console.warn);
  };
}

function restoreHome(homeId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectRemovedHomeIds(getState()).includes(homeId)) dispatch(homeRestored(homeId));
  };
}
