export type AccountParams = {
  SignIn: undefined;
  SignUp: undefined;
  MagicCode: { email?: string; code?: string } | undefined;
  VerifyEmail: { code?: string } | undefined;
  Account: undefined;
  /** `passwordCleared`: a magic sign-in has just ended the account's earlier password. */
  ChangePassword: { reason?: "passwordCleared" } | undefined;
  EnterInvite: { code?: string } | undefined;
  NotificationSettings: { homeId: string };
};
