import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Session, User } from "@sillwatch/contract";

export type SessionState = {
  token: string | null;
  user: User | null;
  /** True from a magic sign-in that ended an earlier password until the user is offered a new one. */
  isPasswordOfferDue: boolean;
  /** Tokens signed out on this device that the server has not yet confirmed as ended. */
  tokensToRevoke: string[];
};

const initialState: SessionState = {
  token: null,
  user: null,
  isPasswordOfferDue: false,
  tokensToRevoke: [],
};

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionStarted(state, { payload }: PayloadAction<Session>): void {
      state.token = payload.token;
      state.user = payload.user;
      state.isPasswordOfferDue = payload.passwordCleared;
    },
    sessionEnded(state): SessionState {
      return { ...initialState, tokensToRevoke: state.tokensToRevoke };
    },
    userReceived(state, { payload }: PayloadAction<User>): void {
      if (state.user?.id === payload.id) Object.assign(state.user, payload);
    },
    passwordOffered(state): void {
      state.isPasswordOfferDue = false;
    },
    revocationRequested(state, { payload: tokens }: PayloadAction<string[]>): void {
      state.tokensToRevoke.push(...tokens);
    },
    tokenRevoked(state, { payload }: PayloadAction<string>): void {
      state.tokensToRevoke = state.tokensToRevoke.filter((token) => token !== payload);
    },
  },
  selectors: {
    selectToken: (state): string | null => state.token,
    selectUser: (state): User | null => state.user,
    selectUserId: (state): string | undefined => state.user?.id,
    selectIsSignedIn: (state): boolean => state.token !== null,
    selectIsPasswordOfferDue: (state): boolean => state.isPasswordOfferDue,
  },
});

export const {
  sessionStarted,
  sessionEnded,
  userReceived,
  passwordOffered,
  revocationRequested,
  tokenRevoked,
} = sessionSlice.actions;

export const { selectToken, selectUser, selectUserId, selectIsSignedIn, selectIsPasswordOfferDue } =
  sessionSlice.selectors;
