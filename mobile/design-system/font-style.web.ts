import type { TextStyle } from "react-native";
import { FONT_WEIGHTS, type FontFamily } from "@/design-system/font-weights";

const FALLBACK_FAMILIES = '"Hiragino Sans", "Noto Sans CJK JP", "Yu Gothic UI", sans-serif';

/** `fontWeight` selects the fallback's weight; `fontSynthesis` prevents faux bold on our files. */
export function getFontStyle(fontFamily: FontFamily): TextStyle & { fontSynthesis: "none" } {
  return {
    fontFamily: `${fontFamily}, ${FALLBACK_FAMILIES}`,
    fontWeight: FONT_WEIGHTS[fontFamily],
    fontSynthesis: "none",
  };
}
