import {
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
  type Theme,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { HomeTabs } from "@/app/home-tabs";
import { createLinking } from "@/app/linking";
import { accountScreens, publicScreens, signedOutScreens } from "@/app/routes/account-routes";
import { homeScreens } from "@/app/routes/home-routes";
import { recordsScreens } from "@/app/routes/records-routes";
import { Stack } from "@/app/stack";
import { usePorts } from "@/composition/PortsProvider";
import { usePalette, useThemeName } from "@/design-system";
import { HomeListScreen } from "@/screens/home-list-screen";
import type { RootParams } from "@/screens/navigation/params";
import { useIsSignedIn } from "@/screens/navigation/use-app-navigation";
import { useNavigationEffects } from "@/screens/navigation/use-navigation-effects";

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const { system } = usePorts();
  const isSignedIn = useIsSignedIn();
  const theme = useNavigationTheme();
  const linking = useMemo(() => createLinking(system.getLinkPrefix()), [system]);
  const navigation = useNavigationContainerRef<RootParams>();
  const [state, setState] = useState<NavigationState>();
  useNavigationEffects(navigation, state);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t("common.appName") }}
      onReady={() => setState(navigation.getRootState())}
      onStateChange={setState}
    >
      <StatusBar style={theme.dark ? "light" : "dark"} />
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        // A link that needs a session opens after the sign-in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {isSignedIn ? (
          <>
            <Stack.Screen name="HomeList" component={HomeListScreen} />
            <Stack.Screen name="HomeTabs" component={HomeTabs} />
            {homeScreens}
            {accountScreens}
            {recordsScreens}
          </>
        ) : (
          signedOutScreens
        )}
        {publicScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const dark = useThemeName() === "dark";
  const { page } = usePalette();
  return useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: page } }),
    [dark, page],
  );
}
