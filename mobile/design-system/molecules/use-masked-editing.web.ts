import { type RefObject, useEffect, useState } from "react";

type MaskedEditing = {
  /** The input's raw text, defined only during IME composition. */
  compositionText: string | undefined;
  trackEdit: (text: string) => void;
};

/** Assigning an input's value ends its composition and moves its caret; this hook protects both. */
export function useMaskedEditing(
  inputRef: RefObject<HTMLInputElement | null>,
  formatText: (text: string) => string,
): MaskedEditing {
  const [compositionText, setCompositionText] = useState<string>();

  useEffect(() => {
    const input = inputRef.current;
    if (!input) return;
    // react-native-web does not forward composition handlers to the element.
    const startComposition = (): void => setCompositionText(input.value);
    const endComposition = (): void => setCompositionText(undefined);
    input.addEventListener("compositionstart", startComposition);
    input.addEventListener("compositionend", endComposition);
    return () => {
      input.removeEventListener("compositionstart", startComposition);
      input.removeEventListener("compositionend", endComposition);
    };
  }, [inputRef]);

  function trackEdit(text: string): void {
    if (compositionText !== undefined) {
      setCompositionText(text);
      return;
    }
    const input = inputRef.current;
    const caretIndex = formatText(text.slice(0, input?.selectionStart ?? text.length)).length;
    // React assigns the formatted value at the end of the current event.
    queueMicrotask(() => input?.setSelectionRange(caretIndex, caretIndex));
  }

  return { compositionText, trackEdit };
}
