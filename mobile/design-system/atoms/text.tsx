import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { LINE_BREAKING } from "@/design-system/line-breaking";
import { type ContentColor, useContentColor } from "@/design-system/theme";
import { TEXT_VARIANTS, type TextVariant } from "@/design-system/typography";

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ContentColor;
  align?: "left" | "center" | "right";
  headingLevel?: 1 | 2 | 3;
};

const PARAGRAPH_VARIANTS = new Set<TextVariant>(["body", "bodyMedium", "caption"]);

export function Text({
  variant = "body",
  color = "text",
  align,
  headingLevel,
  style,
  ...textProps
}: TextProps): ReactElement {
  const contentColor = useContentColor(color);
  const lineBreaking = LINE_BREAKING[PARAGRAPH_VARIANTS.has(variant) ? "paragraph" : "balanced"];
  return (
    <NativeText
      {...lineBreaking}
      role={headingLevel ? "heading" : undefined}
      aria-level={headingLevel}
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxFontSizeMultiplier}
      style={[
        TEXT_VARIANTS[variant].style,
        lineBreaking.style,
        { color: contentColor, textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
