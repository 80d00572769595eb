import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Dashboard, HomeEvent, HomeSummary } from "@sillwatch/contract";
import { homeRemoved } from "@/store/slices/removed-homes-slice";
import { sessionEnded } from "@/store/slices/session-slice";

/** `updatedAtMs` is the server time at which `data` was last known to be current. */
export type Snapshot<Data> = { data: Data; updatedAtMs: number };

export type OfflineCache = {
  homes?: Snapshot<HomeSummary[]>;
  [key: `dashboard/${string}`]: Snapshot<Dashboard> | undefined;
  [key: `history/${string}`]: Snapshot<HomeEvent[]> | undefined;
};

const initialState: OfflineCache = {};

/** The last known copy of the main queries. It outlives their RTK Query entries and the process. */
export const offlineCacheSlice = createSlice({
  name: "offlineCache",
  initialState,
  reducers: {
    snapshotsRestored(_state, { payload }: PayloadAction<OfflineCache>): OfflineCache {
      return payload;
    },
    snapshotsTaken(state, { payload }: PayloadAction<OfflineCache>): void {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(homeRemoved, (state, { payload: homeId }) => {
        if (state.homes) state.homes.data = state.homes.data.filter(({ id }) => id !== homeId);
        delete state[`dashboard/${homeId}`];
        delete state[`history/${homeId}`];
      })
      .addCase(sessionEnded, () => initialState),
});

export const { snapshotsRestored, snapshotsTaken } = offlineCacheSlice.actions;
