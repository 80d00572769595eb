import { type RefObject, useEffect, useState } from "react";

/** Holds the input's raw text during IME composition, and null at other times. */
export function useCompositionText(
  inputRef: RefObject<HTMLInputElement | null>,
): [text: string | null, updateText: (text: string) => void] {
  const [text, setText] = useState<string | null>(null);

  useEffect(() => {
    const input = inputRef.current;
    if (!input) return;
    // react-native-web does not forward composition handlers to the element.
    const startComposition = (): void => setText(input.value);
    const endComposition = (): void => setText(null);
    input.addEventListener("compositionstart", startComposition);
    input.addEventListener("compositionend", endComposition);
    return () => {
      input.removeEventListener("compositionstart", startComposition);
      input.removeEventListener("compositionend", endComposition);
    };
  }, [inputRef]);

  function updateText(nextText: string): void {
    setText((currentText) => (currentText === null ? null : nextText));
  }

  return [text, updateText];
}
