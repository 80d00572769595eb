import { StyleSheet, useWindowDimensions } from "react-native";
import { useFontScale } from "@/design-system/font-scale";
import { SIZES, SPACING } from "@/design-system/tokens";

const MIN_INLINE_WIDTH = 280;

export const layout = StyleSheet.create({
  /** The app's gutters, centred on wide screens. */
  column: {
    width: "100%",
    maxWidth: SIZES.column,
    alignSelf: "center",
    paddingHorizontal: SPACING.gutter,
  },
  /** The top padding keeps the focus ring of the first control inside the scroll view. */
  scrollContent: { flexGrow: 1, paddingTop: 2, paddingBottom: SPACING.gutter },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  stack: { gap: SPACING.gap },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  wrap: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  /** Places children at opposite ends, and wraps them when they do not fit. */
  spread: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.small,
  },
});

/** Returns true when the text scale leaves no room for a label and its value on one line. */
export function useIsStacked(): boolean {
  return useScaledWidth() < MIN_INLINE_WIDTH;
}

/** Returns the width of the column divided by the font scale. */
export function useScaledWidth(): number {
  return Math.min(useWindowDimensions().width, SIZES.column) / useFontScale();
}
