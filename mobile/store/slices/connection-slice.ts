import { createSlice, isFulfilled, isPending, type PayloadAction } from "@reduxjs/toolkit";
import type { ConnectionStatus } from "@/domain/freshness";
import { sessionEnded } from "@/store/slices/session-slice";

type ConnectionState = ConnectionStatus & { isForeground: boolean };

/** RTK Query gives a cache key to queries, and none to mutations. */
type RequestArg = { queryCacheKey?: string };

const initialState: ConnectionState = {
  isServerReachable: true,
  isRealtimeReady: false,
  querySyncs: {},
  isForeground: true,
};

export const connectionSlice = createSlice({
  name: "connection",
  initialState,
  reducers: {
    serverAnswered(state): void {
      state.isServerReachable = true;
    },
    connectionFailed(state): void {
      state.isServerReachable = false;
    },
    networkChanged(state, { payload: isReachable }: PayloadAction<boolean>): void {
      if (!isReachable) state.isServerReachable = false;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>): void {
      state.isForeground = payload;
    },
    realtimeConnected(state): void {
      state.isRealtimeReady = true;
    },
    realtimeInterrupted(state): void {
      state.isRealtimeReady = false;
    },
    /** Marks all server data as unconfirmed, and refetches what is in use. */
    resyncStarted(state): void {
      state.querySyncs = {};
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, (state) => {
        state.querySyncs = {};
      })
      .addMatcher(isPending, ({ querySyncs }, { meta }) => {
        const { queryCacheKey } = meta.arg as RequestArg;
        if (queryCacheKey === undefined) return;
        const isConfirmed = querySyncs[queryCacheKey]?.isConfirmed ?? false;
        querySyncs[queryCacheKey] = { latestRequestId: meta.requestId, isConfirmed };
      })
      .addMatcher(isFulfilled, ({ querySyncs }, { meta }) => {
        for (const sync of Object.values(querySyncs)) {
          if (sync.latestRequestId === meta.requestId) sync.isConfirmed = true;
        }
      }),
});

export const {
  serverAnswered,
  connectionFailed,
  networkChanged,
  foregroundChanged,
  realtimeConnected,
  realtimeInterrupted,
  resyncStarted,
} = connectionSlice.actions;
