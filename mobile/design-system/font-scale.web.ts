const DEFAULT_FONT_SIZE = 16;

/** The browser's font size setting, which react-native-web ignores. */
const FONT_SCALE =
  Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

export function useFontScale(): number {
  return FONT_SCALE;
}

export function scaleFontSize(size: number, maxScale = FONT_SCALE): number {
  return size * Math.min(FONT_SCALE, maxScale);
}
