import { accountApi } from "@/store/api/account-api";
import { selectLanguage } from "@/store/slices/preferences-slice";
import { selectUser } from "@/store/slices/session-slice";
import type { StartListening } from "@/store/types";

const { getUser, updateProfile } = accountApi.endpoints;

/** Keeps pushes and mail in the app's language. A failed write is repeated after the next GET /me. */
export function addLanguageListener(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) => {
      const knownLanguage = getUser.matchFulfilled(action)
        ? action.payload.language
        : selectLanguage(previousState);
      return selectUser(state) !== null && selectLanguage(state) !== knownLanguage;
    },
    effect: (_action, { dispatch, getState }) => {
      dispatch(updateProfile.initiate({ language: selectLanguage(getState()) }, { track: false }));
    },
  });
}
