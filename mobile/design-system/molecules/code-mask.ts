import { formatWithMask } from "react-native-mask-input";

const CHARACTER_CLASSES: Record<string, RegExp> = { X: /[A-Z0-9]/, "9": /\d/ };

/** In `pattern`, X accepts a capital letter or digit, 9 accepts a digit, and the rest is literal. */
export function applyCodeMask(text: string, pattern: string): { masked: string; unmasked: string } {
  const mask = Array.from(pattern, (symbol) => CHARACTER_CLASSES[symbol] ?? symbol);
  return formatWithMask({ text, mask });
}
