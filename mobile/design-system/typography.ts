import type { TextStyle } from "react-native";
import { getFontStyle } from "@/design-system/font-style";
import type { FontFamily } from "@/design-system/font-weights";

export const TEXT_STYLES = {
  display: createTextStyle("Archivo_800ExtraBold", 64, 68, -2),
  hero: createTextStyle("Archivo_800ExtraBold", 42, 48, -1.4),
  figureLarge: createTextStyle("Archivo_800ExtraBold", 32, 38, -0.6),
  figure: createTextStyle("Archivo_800ExtraBold", 24, 30, -0.4),
  title: createTextStyle("Archivo_900Black", 26, 31, -0.6),
  heading: createTextStyle("Archivo_800ExtraBold", 20, 25, -0.2),
  button: createTextStyle("Archivo_800ExtraBold", 17, 22),
  strong: createTextStyle("Archivo_700Bold", 16, 21),
  body: createTextStyle("Archivo_400Regular", 15, 22),
  bodyMedium: createTextStyle("Archivo_500Medium", 15, 22),
  bodyBold: createTextStyle("Archivo_700Bold", 15, 22),
  control: createTextStyle("Archivo_700Bold", 14, 19),
  caption: createTextStyle("Archivo_400Regular", 13, 19),
  chip: createTextStyle("Archivo_700Bold", 13, 19),
  tab: createTextStyle("Archivo_700Bold", 11, 15),
  label: { ...createTextStyle("Archivo_800ExtraBold", 12, 17, 1.2), textTransform: "uppercase" },
  monoLabel: { ...createTextStyle("SpaceMono_700Bold", 11, 16, 0.8), textTransform: "uppercase" },
  mono: createTextStyle("SpaceMono_400Regular", 12, 18),
  monoBold: createTextStyle("SpaceMono_700Bold", 12, 18),
  code: createTextStyle("SpaceMono_700Bold", 20, 28),
  countdown: createTextStyle("SpaceMono_700Bold", 26, 34),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Limits the system text scale of variants whose single words would overflow a narrow phone. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  hero: 1.2,
  figureLarge: 1.4,
  figure: 1.5,
  title: 1.5,
  heading: 1.6,
  countdown: 1.5,
  code: 1.25,
  tab: 1.4,
};

/** Has no line height, which misaligns iOS inputs; 16 points stops Safari zooming on focus. */
export const INPUT_TEXT_STYLE: TextStyle = { ...getFontStyle("Archivo_500Medium"), fontSize: 16 };

export const CODE_INPUT_TEXT_STYLE: TextStyle = {
  ...getFontStyle("SpaceMono_700Bold"),
  fontSize: 20,
};

function createTextStyle(
  fontFamily: FontFamily,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { ...getFontStyle(fontFamily), fontSize, lineHeight, letterSpacing };
}
