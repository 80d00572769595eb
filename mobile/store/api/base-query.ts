import { addListener, type Dispatch, isAnyOf, type UnsubscribeListener } from "@reduxjs/toolkit";
import type { BaseQueryApi, BaseQueryFn } from "@reduxjs/toolkit/query/react";
import { HOME_NOT_FOUND_CODE, SESSION_EXPIRED_CODE } from "@sillwatch/contract";
import type { CallFailure } from "@/domain/call-outcome";
import type { ApiRequest } from "@/domain/ports/Api";
import type { Ports } from "@/domain/ports/Ports";
import type { RealtimeMessage } from "@/domain/ports/Realtime";
import { messagesReceived } from "@/store/actions";
import { offsetMeasured } from "@/store/slices/clock-slice";
import { connectionFailed, resyncStarted, serverAnswered } from "@/store/slices/connection-slice";
import { type PreferencesState, selectLanguage } from "@/store/slices/preferences-slice";
import { type SessionState, selectToken, sessionEnded } from "@/store/slices/session-slice";

/** From 429 up, a refusal is about the server's condition and not about the request. */
const MIN_TRANSIENT_STATUS = 429;

/** The messages that arrived during the call. They may be newer than its response. */
export type CallMeta = { concurrentMessages: RealtimeMessage[] };

type CallerState = { session: SessionState; preferences: PreferencesState };

export const baseQuery: BaseQueryFn<ApiRequest, unknown, CallFailure, object, CallMeta> = async (
  request,
  context,
) => {
  const { dispatch } = context;
  const getState = context.getState as () => CallerState;
  const caller = { token: selectToken(getState()), language: selectLanguage(getState()) };

  const sentAtMs = Date.now();
  const stopRecording = recordMessages(dispatch);
  const outcome = await (context.extra as Ports).api.call(request, caller);
  const concurrentMessages = stopRecording();

  // A call from before a sign-in or sign-out must not affect the current session.
  if (selectToken(getState()) !== caller.token) return { error: { kind: "unanswered" } };
  if (outcome.kind !== "accepted") {
    handleFailure(outcome, request, context);
    return { error: outcome };
  }
  dispatch(serverAnswered());
  measureClockOffset(outcome.data, sentAtMs, dispatch);
  return { data: outcome.data, meta: { concurrentMessages } };
};

/** Records a resync as `cache:invalidate`, so that a write which spans one is read back. */
function recordMessages(dispatch: Dispatch): () => RealtimeMessage[] {
  const messages: RealtimeMessage[] = [];
  const listener = addListener({
    matcher: isAnyOf(messagesReceived, resyncStarted),
    effect: (action) => {
      if (messagesReceived.match(action)) messages.push(...action.payload);
      else messages.push({ name: "cache:invalidate", payload: {} });
    },
  });
  const unsubscribe = dispatch(listener) as unknown as UnsubscribeListener;
  return () => {
    unsubscribe();
    return messages;
  };
}

function handleFailure(
  failure: CallFailure,
  { args }: ApiRequest,
  { dispatch, type }: BaseQueryApi,
): void {
  if (failure.kind !== "refused" || (type === "query" && failure.status >= MIN_TRANSIENT_STATUS)) {
    dispatch(connectionFailed());
    // The write may have been applied, so its result is read back.
    if (type === "mutation" && failure.kind === "unanswered") dispatch(resyncStarted());
    return;
  }
  dispatch(serverAnswered());
  if (failure.refusal.code === SESSION_EXPIRED_CODE) dispatch(sessionEnded());
  if (failure.refusal.code === HOME_NOT_FOUND_CODE && "homeId" in args) {
    dispatch(
      messagesReceived([{ name: "home:removed", payload: { homeId: String(args.homeId) } }]),
    );
  }
}

function measureClockOffset(data: object | null, sentAtMs: number, dispatch: Dispatch): void {
  if (data === null || !("serverTime" in data)) return;
  const serverTimeMs = Date.parse(String(data.serverTime));
  dispatch(offsetMeasured({ minMs: serverTimeMs - Date.now(), maxMs: serverTimeMs - sentAtMs }));
}
