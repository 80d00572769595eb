import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { Text } from "@/design-system/atoms";
import { useThemedStyles } from "@/design-system/theme";
import { type Palette, RADII, SIZES, SPACING } from "@/design-system/tokens";

type ToastViewProps = { message: string | null | undefined };

/** Clears the tab bar and a footer of two buttons. */
const BOTTOM_OFFSET = 176;

/** The browser's toast. Keep it mounted: a live region announces only changes to its content. */
export function ToastView({ message }: ToastViewProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="status" aria-live="polite" style={styles.region}>
      {message ? (
        <View style={styles.toast}>
          <Text variant="control" color="inverse" align="center">
            {message}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

function createStyles(palette: Palette): Record<"region" | "toast", ViewStyle> {
  return StyleSheet.create({
    region: {
      position: "absolute",
      left: SPACING.gutter,
      right: SPACING.gutter,
      bottom: BOTTOM_OFFSET,
      flexDirection: "row",
      justifyContent: "center",
      pointerEvents: "none",
    },
    toast: {
      flexShrink: 1,
      maxWidth: SIZES.column,
      paddingHorizontal: SPACING.hero,
      paddingVertical: SPACING.row,
      borderRadius: RADII.row,
      borderWidth: 2,
      borderColor: palette.page,
      backgroundColor: palette.text,
    },
  });
}
