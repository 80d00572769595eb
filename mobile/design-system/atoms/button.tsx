import type { ReactElement } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import { Icon, type IconName } from "@/design-system/atoms/icon";
import { Spinner } from "@/design-system/atoms/spinner";
import { Text } from "@/design-system/atoms/text";
import { type ControlState, Touchable } from "@/design-system/atoms/touchable";
import { layout, useIsStacked } from "@/design-system/layout";
import { type ContentColor, useThemedStyles } from "@/design-system/theme";
import { type Palette, RADII, SIZES, SPACING } from "@/design-system/tokens";

const CONTENT_COLORS = {
  primary: "inverse",
  outline: "text",
  danger: "onAlarm",
  dangerOutline: "red",
  alarm: "onAlarm",
  link: "text",
} satisfies Record<string, ContentColor>;

export type ButtonVariant = keyof typeof CONTENT_COLORS;

type ButtonProps = ControlState & {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Omitted when large text needs its space. */
  icon?: IconName;
  /** A 44-high button for use inside a row, card or banner. A link is compact by default. */
  compact?: boolean;
};

export function Button({
  label,
  variant = "primary",
  icon,
  compact,
  ...controlProps
}: ButtonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const isStacked = useIsStacked();
  const color = CONTENT_COLORS[variant];
  const isAlarm = variant === "alarm";
  const isCompact = compact ?? variant === "link";
  const textVariant = isCompact ? "control" : "button";
  return (
    <Touchable
      aria-label={label}
      style={[styles.base, isCompact && styles.compact, styles[variant]]}
      {...controlProps}
    >
      {controlProps.busy ? (
        <Spinner color={color} />
      ) : (
        icon && !isStacked && <Icon name={icon} size={isAlarm ? 28 : 20} color={color} />
      )}
      <Text
        variant={isAlarm ? "heading" : textVariant}
        color={color}
        align="center"
        style={[layout.shrink, variant === "link" && { textDecorationLine: "underline" }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function createStyles(palette: Palette): Record<"base" | "compact" | ButtonVariant, ViewStyle> {
  return StyleSheet.create({
    base: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: SPACING.gap,
      minHeight: SIZES.control,
      maxWidth: "100%",
      paddingHorizontal: SPACING.card,
      paddingVertical: SPACING.small,
      borderRadius: RADII.button,
    },
    compact: { minHeight: SIZES.target, borderRadius: RADII.field, gap: SPACING.small },
    primary: { backgroundColor: palette.text },
    outline: { borderWidth: 1.5, borderColor: palette.text },
    danger: { backgroundColor: palette.alarm },
    dangerOutline: { borderWidth: 1.5, borderColor: palette.edge.red },
    alarm: { minHeight: SIZES.alarmButton, borderRadius: 24, backgroundColor: palette.alarm },
    link: { paddingHorizontal: SPACING.small },
  });
}
