import { StyleSheet, type TextStyle } from "react-native";
import { scaleFontSize } from "@/design-system/font-scale";
import { getFontStyle } from "@/design-system/font-style";
import type { FontFamily } from "@/design-system/font-weights";

type VariantOptions = Pick<TextStyle, "letterSpacing" | "textTransform"> & {
  /** Limits the font scale of a variant whose single words would overflow a narrow phone. */
  maxScale?: number;
};

type VariantProps = { style: TextStyle; maxFontSizeMultiplier?: number };

const UPPERCASE = { textTransform: "uppercase" } as const;

export const TEXT_VARIANTS = {
  display: createVariant("Archivo_800ExtraBold", 64, 68, { letterSpacing: -2, maxScale: 1.2 }),
  hero: createVariant("Archivo_800ExtraBold", 42, 48, { letterSpacing: -1.4, maxScale: 1.15 }),
  figureLarge: createVariant("Archivo_800ExtraBold", 32, 38, {
    letterSpacing: -0.6,
    maxScale: 1.4,
  }),
  figure: createVariant("Archivo_800ExtraBold", 24, 30, { letterSpacing: -0.4, maxScale: 1.5 }),
  title: createVariant("Archivo_900Black", 26, 31, { letterSpacing: -0.6, maxScale: 1.5 }),
  heading: createVariant("Archivo_800ExtraBold", 20, 25, { letterSpacing: -0.2, maxScale: 1.6 }),
  // A header is pinned, so it scales less to leave room for the body.
  headerLarge: createVariant("Archivo_900Black", 26, 31, { letterSpacing: -0.6, maxScale: 1.25 }),
  header: createVariant("Archivo_800ExtraBold", 20, 25, { letterSpacing: -0.2, maxScale: 1.25 }),
  headerSmall: createVariant("Archivo_800ExtraBold", 17, 22, { maxScale: 1.25 }),
  button: createVariant("Archivo_800ExtraBold", 17, 22, { maxScale: 1.7 }),
  strong: createVariant("Archivo_700Bold", 16, 21, { maxScale: 1.85 }),
  body: createVariant("Archivo_400Regular", 15, 22),
  bodyMedium: createVariant("Archivo_500Medium", 15, 22),
  bodyBold: createVariant("Archivo_700Bold", 15, 22),
  control: createVariant("Archivo_700Bold", 14, 19),
  caption: createVariant("Archivo_400Regular", 13, 19),
  chip: createVariant("Archivo_700Bold", 13, 19),
  tab: createVariant("Archivo_700Bold", 11, 15, { maxScale: 1.4 }),
  label: createVariant("Archivo_800ExtraBold", 12, 17, { letterSpacing: 1.2, ...UPPERCASE }),
  monoLabel: createVariant("SpaceMono_700Bold", 11, 16, { letterSpacing: 0.8, ...UPPERCASE }),
  mono: createVariant("SpaceMono_400Regular", 12, 18),
  monoBold: createVariant("SpaceMono_700Bold", 12, 18),
  code: createVariant("SpaceMono_700Bold", 20, 28, { maxScale: 1.25 }),
  countdown: createVariant("SpaceMono_700Bold", 26, 34, { maxScale: 1.5 }),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Has no line height, which misaligns iOS inputs; 16 points stops Safari zooming on focus. */
export const INPUT_TEXT_STYLE: TextStyle = {
  ...getFontStyle("Archivo_500Medium"),
  fontSize: scaleFontSize(16),
};

export const CODE_INPUT_PROPS: VariantProps = {
  style: { ...getFontStyle("SpaceMono_700Bold"), fontSize: TEXT_VARIANTS.code.style.fontSize },
  maxFontSizeMultiplier: TEXT_VARIANTS.code.maxFontSizeMultiplier,
};

function createVariant(
  fontFamily: FontFamily,
  fontSize: number,
  lineHeight: number,
  { maxScale, ...textStyle }: VariantOptions = {},
): VariantProps {
  const { style } = StyleSheet.create({
    style: {
      ...getFontStyle(fontFamily),
      ...textStyle,
      fontSize: scaleFontSize(fontSize, maxScale),
      lineHeight: scaleFontSize(lineHeight, maxScale),
    },
  });
  return { style, maxFontSizeMultiplier: maxScale };
}
