import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { ConnectionStatus } from "@/domain/freshness";

type ConnectionState = ConnectionStatus & { isForeground: boolean };

const initialState: ConnectionState = {
  isServerReachable: true,
  isRealtimeReady: false,
  resyncStartedAtMs: 0,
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
    resyncStarted: {
      prepare: (): { payload: number } => ({ payload: Date.now() }),
      reducer(state, { payload }: PayloadAction<number>): void {
        state.resyncStartedAtMs = payload;
      },
    },
  },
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
