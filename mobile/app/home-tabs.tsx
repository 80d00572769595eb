import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { DashboardScreen } from "@/screens/dashboard-screen";
import { HistoryScreen } from "@/screens/history-screen";
import { useOpenHomeEffects } from "@/screens/hooks/use-open-home-effects";
import { MembersScreen } from "@/screens/members-screen";
import { HomeTabBar } from "@/screens/navigation/home-tab-bar";
import type { ScreenProps, TabParams } from "@/screens/navigation/params";
import { SettingsScreen } from "@/screens/settings-screen";
import { ScreenSheetHost } from "@/screens/shell/screen-sheet-host";

const Tabs = createBottomTabNavigator<TabParams>();

export function HomeTabs({ route }: ScreenProps<"HomeTabs">): ReactElement {
  const { homeId } = route.params;
  useOpenHomeEffects(homeId);
  return (
    <Tabs.Navigator
      key={homeId}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenSheetHost>{children}</ScreenSheetHost>}
      tabBar={(props) => <HomeTabBar {...props} />}
    >
      <Tabs.Screen name="Dashboard">{() => <DashboardScreen homeId={homeId} />}</Tabs.Screen>
      <Tabs.Screen name="History">{() => <HistoryScreen homeId={homeId} />}</Tabs.Screen>
      <Tabs.Screen name="Members">{() => <MembersScreen homeId={homeId} />}</Tabs.Screen>
      <Tabs.Screen name="Settings">{() => <SettingsScreen homeId={homeId} />}</Tabs.Screen>
    </Tabs.Navigator>
  );
}
