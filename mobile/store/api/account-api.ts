import type { Session } from "@sillwatch/contract";
import { api } from "@/store/api/api";
import { defineRoute, dispatchOnAccepted } from "@/store/api/endpoint-helpers";
import { sessionEnded, sessionStarted, userReceived } from "@/store/slices/session-slice";

const startSession = dispatchOnAccepted(sessionStarted);
const storeUser = dispatchOnAccepted(userReceived);
const endSession = dispatchOnAccepted(() => sessionEnded());

/** POST /auth/logout outlives its session, so the `signOut` thunk owns it. */
export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    signUp: build.mutation({ ...defineRoute("POST /auth/signup"), onQueryStarted: startSession }),
    signIn: build.mutation({ ...defineRoute("POST /auth/login"), onQueryStarted: startSession }),
    requestMagicCode: build.mutation<null, { email: string }>({
      query: ({ email }) => ({ route: "POST /auth/magic", args: { email } }),
    }),
    signInWithCode: build.mutation<Session, { email: string; code: string }>({
      query: (args) => ({ route: "POST /auth/magic", args }),
      onQueryStarted: startSession,
    }),
    // These two are refused if another device confirmed the address, so they refetch the user.
    verifyEmail: build.mutation({
      ...defineRoute("POST /auth/verify"),
      invalidatesTags: ["User", "Members"],
      onQueryStarted: storeUser,
    }),
    resendVerification: build.mutation({
      ...defineRoute("POST /auth/verify/resend"),
      invalidatesTags: ["User"],
    }),
    signOutEverywhere: build.mutation({
      ...defineRoute("POST /auth/logout-all"),
      onQueryStarted: endSession,
    }),
    getUser: build.query({
      ...defineRoute("GET /me"),
      providesTags: ["User"],
      onQueryStarted: storeUser,
    }),
    updateProfile: build.mutation({ ...defineRoute("PATCH /me"), onQueryStarted: storeUser }),
    changePassword: build.mutation({
      ...defineRoute("POST /me/password"),
      onQueryStarted: storeUser,
    }),
    deleteAccount: build.mutation({ ...defineRoute("DELETE /me"), onQueryStarted: endSession }),
  }),
});

export const {
  useSignUpMutation,
  useSignInMutation,
  useRequestMagicCodeMutation,
  useSignInWithCodeMutation,
  useVerifyEmailMutation,
  useResendVerificationMutation,
  useSignOutEverywhereMutation,
  useUpdateProfileMutation,
  useChangePasswordMutation,
  useDeleteAccountMutation,
} = accountApi;
