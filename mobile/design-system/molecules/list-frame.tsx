import type { ReactElement, Ref } from "react";
import { FlatList, type FlatListProps, StyleSheet, View } from "react-native";
import {
  FrameLayout,
  type FrameLayoutProps,
  type RefreshProps,
  useBodyScrollProps,
} from "@/design-system/molecules/frame-layout";
import { SPACING } from "@/design-system/tokens";

export type ListFrameProps<Item> = FrameLayoutProps &
  RefreshProps &
  Omit<FlatListProps<Item>, keyof RefreshProps> & { ref?: Ref<FlatList<Item>> };

/** In viewport heights. FlatList's default of 21 would mount about 200 rows. */
const WINDOW_SIZE = 5;

/** A screen whose body is a virtualised list. Other props go to the FlatList. */
export function ListFrame<Item>({
  header,
  footer,
  hasTabBar,
  onRefresh,
  refreshing,
  ...listProps
}: ListFrameProps<Item>): ReactElement {
  const scrollProps = useBodyScrollProps({ onRefresh, refreshing });
  return (
    <FrameLayout header={header} footer={footer} hasTabBar={hasTabBar}>
      <FlatList
        {...scrollProps}
        ItemSeparatorComponent={ListSeparator}
        windowSize={WINDOW_SIZE}
        {...listProps}
      />
    </FrameLayout>
  );
}

/** FlatList measures separators as part of a cell, whereas a flex gap would skew its offsets. */
export function ListSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({ separator: { height: SPACING.gap } });
