import type { RealtimeMessage } from "@/domain/ports/Realtime";
import { messagesReceived } from "@/store/actions";
import { accountApi } from "@/store/api/account-api";
import { api } from "@/store/api/api";
import { homesApi, selectHomesQuery } from "@/store/api/homes-api";
import { createBatcher } from "@/store/listeners/batcher";
import {
  foregroundChanged,
  networkChanged,
  realtimeConnected,
  realtimeInterrupted,
  resyncStarted,
} from "@/store/slices/connection-slice";
import { selectToken, sessionStarted } from "@/store/slices/session-slice";
import type { StartListening } from "@/store/types";

/** Longer than a slow phone takes to render a batch, so that taps get a turn during a burst. */
const BURST_INTERVAL_MS = 250;

/** For the length of a session, keeps one socket in the rooms of all the user's homes. */
export function addRealtimeListener(startListening: StartListening): void {
  startListening({
    actionCreator: sessionStarted,
    effect: async ({ payload: { token } }, { dispatch, getState, condition, extra: ports }) => {
      const batcher = createBatcher<RealtimeMessage>(BURST_INTERVAL_MS, (messages) =>
        dispatch(messagesReceived(messages)),
      );
      const connection = ports.realtime.connect(token, {
        onMessage: batcher.add,
        onReady: () => {
          dispatch(resyncStarted());
          dispatch(realtimeConnected());
        },
        onInterrupted: () => dispatch(realtimeInterrupted()),
        // GET /me tells a revoked token from an outage.
        onRejected: () => dispatch(api.util.invalidateTags(["User"])),
      });

      const stopJoining = startListening({
        predicate: (_action, state, previousState) =>
          selectHomesQuery(previousState).data !== selectHomesQuery(state).data,
        effect: () => {
          const homes = selectHomesQuery(getState()).data;
          if (homes) connection.setHomeIds(homes.map(({ id }) => id));
        },
      });
      const stopReconnecting = startListening({
        predicate: (action) =>
          networkChanged.match(action) || (foregroundChanged.match(action) && action.payload),
        effect: () => connection.reconnect(),
      });
      // Resetting the API state at sign-out ends these two subscriptions.
      dispatch(accountApi.endpoints.getUser.initiate());
      dispatch(homesApi.endpoints.getHomes.initiate());

      await condition((_action, state) => selectToken(state) !== token);
      stopJoining();
      stopReconnecting();
      batcher.cancel();
      connection.close();
      dispatch(realtimeInterrupted());
    },
  });
}
