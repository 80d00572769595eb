import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, useAnnouncement } from "@/design-system/atoms";
import { usePalette, useSurfaceColor } from "@/design-system/theme";
import { RADII, SIZES, SPACING } from "@/design-system/tokens";

export type FieldTextProps = { label: string; hint?: string; error?: string };

type FieldProps = FieldTextProps & {
  /** The id of the hint or error, for the input's `aria-describedby`. */
  messageId?: string;
  isFocused: boolean;
  children: ReactNode;
};

/** The label, box and message that surround every kind of input. */
export function Field({
  label,
  hint,
  error,
  messageId,
  isFocused,
  children,
}: FieldProps): ReactElement {
  const palette = usePalette();
  const backgroundColor = useSurfaceColor();
  const validBorderColor = isFocused ? palette.text : palette.border;
  const borderColor = error ? palette.edge.red : validBorderColor;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text variant="monoLabel" color="muted" aria-hidden>
        {label}
      </Text>
      <View
        style={[
          styles.box,
          { backgroundColor, borderColor, outlineColor: borderColor },
          isFocused && styles.focused,
        ]}
      >
        {children}
      </View>
      {error ? (
        <Text id={messageId} role="alert" variant="control" color="red">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text id={messageId} variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, paddingTop: SPACING.tight },
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: SIZES.control,
    paddingRight: SPACING.tight,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
  focused: { outlineWidth: 1, outlineStyle: "solid" },
});
