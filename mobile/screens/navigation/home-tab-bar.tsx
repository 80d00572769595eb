import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type IconName, TabBar } from "@/design-system";
import type { TabParams } from "@/screens/navigation/params";

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Dashboard: "shield",
  History: "history",
  Members: "account-multiple",
  Settings: "cog",
};

export function HomeTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const tabs = state.routes.map((route) => {
    const name = route.name as keyof TabParams;
    return { key: route.name, label: t(`common.tabs.${name}`), icon: TAB_ICONS[name] };
  });

  function selectTab(name: string): void {
    // `useScrollToTop` listens for this event.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <TabBar tabs={tabs} activeKey={state.routeNames[state.index] ?? ""} onSelect={selectTab} />
  );
}
