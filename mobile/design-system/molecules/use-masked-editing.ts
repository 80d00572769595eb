import type { RefObject } from "react";
import type { TextInput } from "react-native";

type MaskedEditing = { compositionText?: string; trackEdit?: (text: string) => void };

/** Native inputs keep their own caret, and CodeField requests keyboards that do not compose. */
export function useMaskedEditing(
  _inputRef: RefObject<TextInput | null>,
  _formatText: (text: string) => string,
): MaskedEditing {
  return {};
}
