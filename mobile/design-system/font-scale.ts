import { useWindowDimensions } from "react-native";

export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** Android and iOS apply the font scale themselves, up to a text's `maxFontSizeMultiplier`. */
export function scaleFontSize(size: number, _maxScale?: number): number {
  return size;
}
