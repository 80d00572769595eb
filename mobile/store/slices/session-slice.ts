import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Session, User } from "@sillwatch/contract";

/** A magic sign-in ended the earlier password, or the user asked to replace it. */
export type PasswordOffer = "passwordCleared" | "passwordReset";

export type SessionState = {
  token: string | null;
  user: User | null;
  /** Set from a magic sign-in until the screen that offers a new password opens. */
  passwordOffer: PasswordOffer | null;
  /** Tokens signed out on this device that the server has not yet confirmed as ended. */
  tokensToRevoke: string[];
};

const initialState: SessionState = {
  token: null,
  user: null,
  passwordOffer: null,
  tokensToRevoke: [],
};

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionStarted(state, { payload }: PayloadAction<Session>): void {
      state.token = payload.token;
      state.user = payload.user;
      if (payload.passwordCleared) state.passwordOffer = "passwordCleared";
    },
    sessionEnded(state): SessionState {
      return { ...initialState, tokensToRevoke: state.tokensToRevoke };
    },
    userReceived(state, { payload }: PayloadAction<User>): void {
      if (state.user?.id === payload.id) Object.assign(state.user, payload);
    },
    passwordResetRequested(state): void {
      state.passwordOffer = "passwordReset";
    },
    passwordOffered(state): void {
      state.passwordOffer = null;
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
    selectPasswordOffer: (state): PasswordOffer | null => state.passwordOffer,
  },
});

export const {
  sessionStarted,
  sessionEnded,
  userReceived,
  passwordResetRequested,
  passwordOffered,
  revocationRequested,
  tokenRevoked,
} = sessionSlice.actions;

export const { selectToken, selectUser, selectUserId, selectIsSignedIn, selectPasswordOffer } =
  sessionSlice.selectors;
