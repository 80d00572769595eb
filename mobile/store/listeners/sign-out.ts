import { isAnyOf } from "@reduxjs/toolkit";
import { SESSION_EXPIRED_CODE } from "@sillwatch/contract";
import { api } from "@/store/api/api";
import { connectionFailed, resyncStarted } from "@/store/slices/connection-slice";
import { selectLanguage } from "@/store/slices/preferences-slice";
import {
  revocationRequested,
  selectToken,
  sessionEnded,
  sessionStarted,
  tokenRevoked,
} from "@/store/slices/session-slice";
import type { AppThunk, StartListening } from "@/store/types";

/** Ends the session on this device at once, and on the server as soon as it can be reached. */
export function signOut(): AppThunk {
  return (dispatch, getState) => {
    const token = selectToken(getState());
    if (token === null) return;
    dispatch(revocationRequested([token]));
    dispatch(sessionEnded());
  };
}

export function addSignOutListeners(startListening: StartListening): void {
  startListening({
    actionCreator: sessionEnded,
    effect: (_action, { dispatch, getOriginalState }) => {
      if (selectToken(getOriginalState()) !== null) dispatch(api.util.resetApiState());
    },
  });

  // Until the server ends a session, it keeps pushing that user's alerts to this device.
  startListening({
    matcher: isAnyOf(revocationRequested, sessionStarted, resyncStarted),
    effect: (_action, { dispatch, getState }) => {
      for (const token of getState().session.tokensToRevoke) dispatch(revokeToken(token));
    },
  });
}

function revokeToken(token: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, ports) => {
    const caller = { token, language: selectLanguage(getState()) };
    const outcome = await ports.api.call({ route: "POST /auth/logout", args: {} }, caller);
    const hasExpired = outcome.kind === "refused" && outcome.refusal.code === SESSION_EXPIRED_CODE;
    if (outcome.kind === "accepted" || hasExpired) dispatch(tokenRevoked(token));
    else if (outcome.kind !== "refused") dispatch(connectionFailed());
  };
}
