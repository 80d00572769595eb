import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/design-system/atoms/icon";
import { Text, type TextProps } from "@/design-system/atoms/text";
import { layout } from "@/design-system/layout";
import { SPACING } from "@/design-system/tokens";

type IconTextProps = Omit<TextProps, "style"> & { icon: IconName; iconSize?: number };

/** A status line: a small icon and its text in one colour. */
export function IconText({
  icon,
  iconSize = 16,
  variant = "monoBold",
  ...textProps
}: IconTextProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={iconSize} color={textProps.color} />
      <Text variant={variant} style={layout.shrink} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.small },
});
