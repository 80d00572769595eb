import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { type ContentColor, useContentColor } from "@/design-system/theme";
import { SPACING } from "@/design-system/tokens";

type SpinnerProps = {
  /** Omit inside a control that reports `aria-busy` itself. */
  label?: string;
  /** A large spinner centres itself in the free space of its parent. */
  size?: "small" | "large";
  color?: ContentColor;
};

export function Spinner({ label, size = "small", color = "text" }: SpinnerProps): ReactElement {
  return (
    <ActivityIndicator
      accessible={label !== undefined}
      // The native indicator is not a View, so it does not translate `aria-label`.
      accessibilityLabel={label}
      aria-hidden={label === undefined}
      size={size}
      color={useContentColor(color)}
      style={size === "large" && styles.large}
    />
  );
}

const styles = StyleSheet.create({ large: { flexGrow: 1, padding: SPACING.hero } });
