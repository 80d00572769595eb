import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useFontScale } from "@/design-system/font-scale";
import { SPACING } from "@/design-system/tokens";

type ColumnsProps = {
  /** The narrowest column at the default text scale. */
  minColumnWidth?: number;
  children: ReactNode;
};

/** Lays out children, such as two buttons, in equal columns that wrap when the text is large. */
export function Columns({ minColumnWidth = 130, children }: ColumnsProps): ReactElement {
  const flexBasis = minColumnWidth * useFontScale();
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) =>
        child ? <View style={[styles.column, { flexBasis }]}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap },
  column: { flexGrow: 1, flexShrink: 1 },
});
