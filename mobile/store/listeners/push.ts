import { isAnyOf } from "@reduxjs/toolkit";
import type { DevicePushToken } from "@/domain/ports/PushReceiver";
import { notificationsApi } from "@/store/api/notifications-api";
import { resyncStarted } from "@/store/slices/connection-slice";
import { pushPermissionAnswered, pushStatusChanged } from "@/store/slices/push-slice";
import { selectIsSignedIn, sessionEnded, sessionStarted } from "@/store/slices/session-slice";
import type { AppThunk, StartListening } from "@/store/types";

const { registerPushToken, unregisterPushToken } = notificationsApi.endpoints;

export function addPushListeners(startListening: StartListening): void {
  // A resync follows each return from system settings and each failed call, so this self-repairs.
  startListening({
    matcher: isAnyOf(sessionStarted, resyncStarted),
    effect: (_action, { dispatch }) => dispatch(syncPushRegistration()),
  });

  startListening({
    actionCreator: sessionStarted,
    effect: async (_action, { dispatch, condition, extra: { push } }) => {
      const unsubscribe = push.onTokenChange((token) => dispatch(registerToken(token)));
      await condition(sessionEnded.match);
      unsubscribe();
      await Promise.allSettled([push.dismissDelivered(), push.revokeToken()]);
    },
  });
}

export function requestPushPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { push }) => {
    dispatch(pushStatusChanged(await push.requestPermission()));
    dispatch(pushPermissionAnswered());
    await dispatch(syncPushRegistration());
  };
}

function syncPushRegistration(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { push }) => {
    const permission = await push.getPermission();
    if (!selectIsSignedIn(getState())) return;
    if (permission !== "granted") {
      dispatch(pushStatusChanged(permission));
      // The server must not count this device as reachable.
      if (permission !== "unsupported") {
        dispatch(unregisterPushToken.initiate(undefined, { track: false }));
      }
      return;
    }
    const token = await push.getToken().catch(() => null);
    dispatch(pushStatusChanged(token ? "granted" : "failed"));
    if (token) dispatch(registerToken(token));
  };
}

function registerToken(token: DevicePushToken): AppThunk {
  return (dispatch, getState) => {
    if (selectIsSignedIn(getState())) dispatch(registerPushToken.initiate(token, { track: false }));
  };
}
