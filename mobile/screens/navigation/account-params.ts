import type { PasswordOffer } from "@/store/slices/session-slice";

export type AccountParams = {
  SignIn: { email?: string } | undefined;
  SignUp: { email?: string } | undefined;
  /** The mailed link carries `email` and `code`. */
  MagicCode: { email?: string; code?: string; reason?: "passwordForgotten" } | undefined;
  VerifyEmail: { code?: string } | undefined;
  Account: undefined;
  /** `reason` is set just after a magic sign-in, when the current password is not needed. */
  ChangePassword: { reason?: PasswordOffer } | undefined;
  EnterInvite: { code?: string } | undefined;
  NotificationSettings: { homeId: string };
};
