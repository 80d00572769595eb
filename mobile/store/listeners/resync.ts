import { SECOND_MS } from "@sillwatch/contract";
import { api, TAG_TYPES } from "@/store/api/api";
import {
  connectionFailed,
  foregroundChanged,
  networkChanged,
  realtimeInterrupted,
  resyncStarted,
} from "@/store/slices/connection-slice";
import { deviceLocaleRead } from "@/store/slices/preferences-slice";
import type { AppThunk, StartListening } from "@/store/types";

export const RETRY_DELAY_MS = 5 * SECOND_MS;

export function addResyncListeners(startListening: StartListening): void {
  startListening({
    actionCreator: resyncStarted,
    effect: (_action, { dispatch }) => {
      dispatch(api.util.invalidateTags([...TAG_TYPES]));
    },
  });

  // Each failed retry schedules the next, which also polls on networks that block WebSockets.
  startListening({
    predicate: (action) => connectionFailed.match(action) || realtimeInterrupted.match(action),
    effect: async (_action, { dispatch, getState, condition, subscribe, unsubscribe }) => {
      unsubscribe();
      const hasResynced = await condition(resyncStarted.match, RETRY_DELAY_MS);
      subscribe();
      if (!hasResynced && getState().connection.isForeground) dispatch(resyncStarted());
    },
  });
}

/** Reports the device's network and foreground changes to the store until it is unsubscribed. */
export function subscribeToDevice(): AppThunk<() => void> {
  return (dispatch, _getState, { network, system }) => {
    const unsubscribeNetwork = network.onChange((isReachable) => {
      dispatch(networkChanged(isReachable));
      if (isReachable) dispatch(resyncStarted());
    });
    const unsubscribeForeground = system.onForegroundChange((isForeground) => {
      dispatch(foregroundChanged(isForeground));
      if (!isForeground) return;
      dispatch(deviceLocaleRead(system.getLocale()));
      dispatch(resyncStarted());
    });
    return () => {
      unsubscribeNetwork();
      unsubscribeForeground();
    };
  };
}
