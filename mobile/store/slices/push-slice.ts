import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { PushPermission } from "@/domain/ports/PushReceiver";

/** `failed` means that permission is granted but the device could not get a token. */
export type PushStatus = PushPermission | "unknown" | "failed";

type PushState = { status: PushStatus; hasRequestedPermission: boolean };

const initialState: PushState = { status: "unknown", hasRequestedPermission: false };

export const pushSlice = createSlice({
  name: "push",
  initialState,
  reducers: {
    pushStatusChanged(state, { payload }: PayloadAction<PushStatus>): void {
      state.status = payload;
    },
    pushPermissionAnswered(state): void {
      state.hasRequestedPermission = true;
    },
  },
  selectors: {
    /** Android allows a second prompt, so its first refusal still reads as `undetermined`. */
    selectPushStatus: ({ status, hasRequestedPermission }): PushStatus =>
      status === "undetermined" && hasRequestedPermission ? "denied" : status,
  },
});

export const { pushStatusChanged, pushPermissionAnswered } = pushSlice.actions;
export const { selectPushStatus } = pushSlice.selectors;
