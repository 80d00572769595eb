import type { ReactElement } from "react";
import { Text as NativeText } from "react-native";
import { Text } from "@/design-system/atoms/text";
import type { ContentColor } from "@/design-system/theme";
import { TEXT_VARIANTS } from "@/design-system/typography";

export type FigureVariant = "display" | "hero" | "figureLarge" | "figure" | "heading" | "button";

type FigureProps = {
  value: string | number;
  unit?: string;
  variant?: FigureVariant;
  color?: ContentColor;
};

const UNIT_SIZE_RATIO = 0.58;

/** A large value followed by a smaller unit, such as "82%". */
export function Figure({ value, unit, variant = "figure", color }: FigureProps): ReactElement {
  const fontSize = Math.round(Number(TEXT_VARIANTS[variant].style.fontSize) * UNIT_SIZE_RATIO);
  return (
    <Text variant={variant} color={color}>
      {value}
      {unit ? <NativeText style={{ fontSize, letterSpacing: 0 }}>{unit}</NativeText> : null}
    </Text>
  );
}
