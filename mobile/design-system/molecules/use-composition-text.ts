import type { RefObject } from "react";
import type { TextInput } from "react-native";

/** Phones report no composition events; CodeField requests keyboards that do not compose. */
export function useCompositionText(
  _inputRef: RefObject<TextInput | null>,
): [text: string | null, updateText?: (text: string) => void] {
  return [null];
}
