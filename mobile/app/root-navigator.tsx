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
import { createLinking } from "@/app/linking";
import { RootStack } from "@/app/root-stack";
import { usePorts } from "@/composition/PortsProvider";
import { usePalette, useThemeName } from "@/design-system";
import type { RootParams } from "@/screens/navigation/params";
import { useNavigationEffects } from "@/screens/navigation/use-navigation-effects";

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const { system } = usePorts();
  const theme = useNavigationTheme();
  const linking = useMemo(() => createLinking(system.getLinkPrefixes()), [system]);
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
      <RootStack />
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
