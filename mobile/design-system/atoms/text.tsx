import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";
import { type ContentColor, useContentColor } from "@/design-system/theme";
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from "@/design-system/typography";

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ContentColor;
  align?: "left" | "center" | "right";
  headingLevel?: 1 | 2 | 3;
};

export function Text({
  variant = "body",
  color = "text",
  align,
  headingLevel,
  style,
  ...textProps
}: TextProps): ReactElement {
  const contentColor = useContentColor(color);
  return (
    <NativeText
      role={headingLevel ? "heading" : undefined}
      aria-level={headingLevel}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[styles[variant], { color: contentColor, textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(TEXT_STYLES);
