import { combineSlices } from "@reduxjs/toolkit";
import { api } from "@/store/api/api";
import { clockSlice } from "@/store/slices/clock-slice";
import { connectionSlice } from "@/store/slices/connection-slice";
import { liveEventsSlice } from "@/store/slices/live-events-slice";
import { offlineCacheSlice } from "@/store/slices/offline-cache-slice";
import { preferencesSlice } from "@/store/slices/preferences-slice";
import { pushSlice } from "@/store/slices/push-slice";
import { removedHomesSlice } from "@/store/slices/removed-homes-slice";
import { sessionSlice } from "@/store/slices/session-slice";

export const rootReducer = combineSlices(
  api,
  clockSlice,
  connectionSlice,
  liveEventsSlice,
  offlineCacheSlice,
  preferencesSlice,
  pushSlice,
  removedHomesSlice,
  sessionSlice,
);
