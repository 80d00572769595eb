import type { TextStyle } from "react-native";
import type { FontFamily } from "@/design-system/font-weights";

/**
 * Omits `fontWeight`: Android replaces a runtime-loaded font when a bold weight is requested, and
 * both platforms derive the weight of fallback glyphs from the font file.
 */
export function getFontStyle(fontFamily: FontFamily): TextStyle {
  return { fontFamily };
}
