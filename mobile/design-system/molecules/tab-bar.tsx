import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName, Text, Touchable } from "@/design-system/atoms";
import { useThemedStyles } from "@/design-system/theme";
import { type Palette, RADII, SIZES, SPACING } from "@/design-system/tokens";

export type TabItem<Key extends string = string> = { key: Key; label: string; icon: IconName };

type TabBarProps<Key extends string> = {
  tabs: readonly TabItem<Key>[];
  activeKey: Key;
  onSelect: (key: Key) => void;
};

export function TabBar<Key extends string>({
  tabs,
  activeKey,
  onSelect,
}: TabBarProps<Key>): ReactElement {
  const styles = useThemedStyles(createStyles);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.small);
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ key, label, icon }) => {
          const isActive = key === activeKey;
          const color = isActive ? "text" : "muted";
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={() => onSelect(key)}
              style={styles.tab}
            >
              {isActive && <View style={styles.indicator} />}
              <Icon name={icon} size={26} color={color} />
              <Text variant="tab" color={color} align="center">
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

function createStyles(palette: Palette): Record<"bar" | "tabs" | "tab" | "indicator", ViewStyle> {
  return StyleSheet.create({
    bar: { backgroundColor: palette.tabBar, borderTopWidth: 1, borderTopColor: palette.divider },
    tabs: { flexDirection: "row", alignSelf: "center", width: "100%", maxWidth: SIZES.column },
    tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: SPACING.gap, paddingBottom: 2 },
    indicator: {
      position: "absolute",
      top: -1,
      width: 28,
      height: 3,
      borderRadius: RADII.pill,
      backgroundColor: palette.text,
    },
  });
}
