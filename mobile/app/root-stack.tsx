import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { HomeTabs } from "@/app/home-tabs";
import { AccountScreen } from "@/screens/account-screen";
import { AddGatewayScreen } from "@/screens/add-gateway-screen";
import { AddSensorScreen } from "@/screens/add-sensor-screen";
import { AlertDetailScreen } from "@/screens/alert-detail-screen";
import { AlreadySignedInScreen } from "@/screens/already-signed-in-screen";
import { ChangePasswordScreen } from "@/screens/change-password-screen";
import { CreateHomeScreen } from "@/screens/create-home-screen";
import { EnterInviteScreen } from "@/screens/enter-invite-screen";
import { EntryRecordsScreen } from "@/screens/entry-records-screen";
import { HomeListScreen } from "@/screens/home-list-screen";
import { HomeLocationScreen } from "@/screens/home-location-screen";
import { MagicCodeScreen } from "@/screens/magic-code-screen";
import type { RootParams } from "@/screens/navigation/params";
import { useIsSignedIn } from "@/screens/navigation/use-app-navigation";
import { NotificationSettingsScreen } from "@/screens/notification-settings-screen";
import { SensorDetailScreen } from "@/screens/sensor-detail-screen";
import { ScreenSheetHost } from "@/screens/shell/screen-sheet-host";
import { SignInScreen } from "@/screens/sign-in-screen";
import { SignUpScreen } from "@/screens/sign-up-screen";
import { VerifyEmailScreen } from "@/screens/verify-email-screen";
import { WalkTestScreen } from "@/screens/walk-test-screen";
import { WatchOverScreen } from "@/screens/watch-over-screen";
import { WeatherScreen } from "@/screens/weather-screen";

const Stack = createNativeStackNavigator<RootParams>();

// Both groups have MagicCode. Their navigationKey closes it when a session starts or ends.
const signedOutScreens = (
  <Stack.Group navigationKey="signedOut">
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="MagicCode" component={MagicCodeScreen} />
  </Stack.Group>
);

const signedInScreens = (
  <Stack.Group navigationKey="signedIn">
    <Stack.Screen name="HomeList" component={HomeListScreen} />
    <Stack.Screen name="HomeTabs" component={HomeTabs} />
    <Stack.Screen name="AddGateway" component={AddGatewayScreen} />
    <Stack.Screen name="AddSensor" component={AddSensorScreen} />
    <Stack.Screen name="SensorDetail" component={SensorDetailScreen} />
    <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
    <Stack.Screen name="WalkTest" component={WalkTestScreen} />
    <Stack.Screen name="CreateHome" component={CreateHomeScreen} />
    <Stack.Screen name="HomeLocation" component={HomeLocationScreen} />
    <Stack.Screen name="EntryRecords" component={EntryRecordsScreen} />
    <Stack.Screen name="WatchOver" component={WatchOverScreen} />
    <Stack.Screen name="Weather" component={WeatherScreen} />
    <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="MagicCode" component={AlreadySignedInScreen} />
  </Stack.Group>
);

export function RootStack(): ReactElement {
  const isSignedIn = useIsSignedIn();

  return (
    <Stack.Navigator
      // From iOS 26 a swipe anywhere goes back by default, which competes with the slider.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={({ children }) => <ScreenSheetHost>{children}</ScreenSheetHost>}
      // A link that needs a session opens after the sign-in.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {isSignedIn ? signedInScreens : signedOutScreens}
      <Stack.Screen name="EnterInvite" component={EnterInviteScreen} />
    </Stack.Navigator>
  );
}
