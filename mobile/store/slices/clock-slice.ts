import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** Smaller corrections would only make countdowns jitter. */
const TOLERANCE_MS = 500;

/** The bounds of the server's time minus the device's, as one timestamp from the server proves. */
type OffsetBounds = { minMs: number; maxMs?: number };

export const clockSlice = createSlice({
  name: "clock",
  initialState: { offsetMs: 0 },
  reducers: {
    offsetMeasured(state, { payload: { minMs, maxMs } }: PayloadAction<OffsetBounds>): void {
      if (state.offsetMs < minMs - TOLERANCE_MS) state.offsetMs = minMs;
      if (maxMs !== undefined && state.offsetMs > maxMs + TOLERANCE_MS) state.offsetMs = maxMs;
    },
  },
  selectors: { selectServerOffsetMs: (state): number => state.offsetMs },
});

export const { offsetMeasured } = clockSlice.actions;
export const { selectServerOffsetMs } = clockSlice.selectors;
