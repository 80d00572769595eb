import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { sessionEnded } from "@/store/slices/session-slice";

const initialState: string[] = [];

/** The ids of the homes that the user lost access to during this session. */
export const removedHomesSlice = createSlice({
  name: "removedHomeIds",
  initialState,
  reducers: {
    homeRemoved(state, { payload: homeId }: PayloadAction<string>): void {
      state.push(homeId);
    },
    homeRestored(state, { payload: homeId }: PayloadAction<string>): string[] {
      return state.filter((removedHomeId) => removedHomeId !== homeId);
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: { selectRemovedHomeIds: (state): string[] => state },
});

export const { homeRemoved, homeRestored } = removedHomesSlice.actions;
export const { selectRemovedHomeIds } = removedHomesSlice.selectors;
