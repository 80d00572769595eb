import { resendVerificationCode, verifyEmail } from "../../services/accounts/email-verification";
import { requestMagicCode, signInWithMagicCode } from "../../services/accounts/magic-auth";
import { changePassword, signIn, signUp } from "../../services/accounts/password-auth";
import { deleteAccount, getProfile, updateProfile } from "../../services/accounts/profile";
import { registerPushToken, unregisterPushTokens } from "../../services/accounts/push-tokens";
import { signOut, signOutEverywhere } from "../../services/accounts/sessions";
import { searchPlaces } from "../../services/places/search-places";
import { defineRoute, type Route } from "../route";

export const ACCOUNT_ROUTES: Route[] = [
  defineRoute("POST /auth/signup", "public", signUp),
  defineRoute("POST /auth/login", "public", signIn),
  defineRoute("POST /auth/magic", "public", async (context, { language }, input, reply) => {
    const { email, code } = input;
    if (code !== undefined) return signInWithMagicCode(context, language, { email, code });
    await requestMagicCode(context, language, email);
    reply.status(202);
    return undefined;
  }),
  defineRoute("POST /auth/verify", "user", verifyEmail),
  defineRoute("POST /auth/verify/resend", "user", async (context, caller, _input, reply) => {
    await resendVerificationCode(context, caller);
    reply.status(202);
  }),
  defineRoute("POST /auth/logout", "user", signOut),
  defineRoute("POST /auth/logout-all", "user", signOutEverywhere),
  defineRoute("GET /me", "user", getProfile),
  defineRoute("PATCH /me", "user", updateProfile),
  defineRoute("DELETE /me", "user", deleteAccount),
  defineRoute("POST /me/password", "user", changePassword),
  defineRoute("POST /push-tokens", "user", registerPushToken),
  defineRoute("DELETE /push-tokens", "user", unregisterPushTokens),
  defineRoute("GET /places", "user", (_context, _caller, input) => searchPlaces(input)),
];
