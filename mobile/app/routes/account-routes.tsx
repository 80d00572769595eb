import type { PathConfigMap } from "@react-navigation/native";
import { Stack } from "@/app/stack";
import { AccountScreen } from "@/screens/account-screen";
import { ChangePasswordScreen } from "@/screens/change-password-screen";
import { EnterInviteScreen } from "@/screens/enter-invite-screen";
import { MagicCodeScreen } from "@/screens/magic-code-screen";
import type { RootParams } from "@/screens/navigation/params";
import { NotificationSettingsScreen } from "@/screens/notification-settings-screen";
import { SignInScreen } from "@/screens/sign-in-screen";
import { SignUpScreen } from "@/screens/sign-up-screen";
import { VerifyEmailScreen } from "@/screens/verify-email-screen";

export const ACCOUNT_PATHS: PathConfigMap<RootParams> = {
  SignIn: "sign-in",
  SignUp: "sign-up",
  MagicCode: "magic",
  VerifyEmail: "verify",
  Account: "account",
  ChangePassword: "account/password",
  EnterInvite: "invite",
  NotificationSettings: "homes/:homeId/notifications",
};

export const signedOutScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="MagicCode" component={MagicCodeScreen} />
  </Stack.Group>
);

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </Stack.Group>
);

/** Registered with and without a session. */
export const publicScreens = <Stack.Screen name="EnterInvite" component={EnterInviteScreen} />;
