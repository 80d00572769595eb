import { type ReactElement, useImperativeHandle, useRef } from "react";
import { type KeyboardTypeOptions, Platform, type TextInput } from "react-native";
import { applyCodeMask } from "@/design-system/molecules/code-mask";
import { TextField, type TextFieldProps } from "@/design-system/molecules/text-field";
import { useMaskedEditing } from "@/design-system/molecules/use-masked-editing";
import { CODE_INPUT_PROPS } from "@/design-system/typography";

type CodeFieldProps = Omit<TextFieldProps, "value" | "onChangeText" | "maxLength"> & {
  /** For example "XXXX XXXX" for letters and digits, or "999 999" for digits. */
  pattern: string;
  /** Runs before the mask, which would drop lower-case and full-width characters. */
  normalize: (text: string) => string;
  /** The code without separators. */
  value: string;
  onChangeText: (code: string) => void;
};

const ASCII_KEYBOARD = Platform.select<KeyboardTypeOptions>({
  ios: "ascii-capable",
  android: "visible-password",
});

export function CodeField({
  pattern,
  normalize,
  value,
  onChangeText,
  ref,
  ...fieldProps
}: CodeFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const { compositionText, trackEdit } = useMaskedEditing(inputRef, formatCode);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  function formatCode(text: string): string {
    return applyCodeMask(normalize(text), pattern).masked;
  }

  function handleChangeText(text: string): void {
    trackEdit?.(text);
    onChangeText(applyCodeMask(normalize(text), pattern).unmasked);
  }

  return (
    <TextField
      ref={inputRef}
      value={compositionText ?? formatCode(value)}
      onChangeText={handleChangeText}
      keyboardType={pattern.includes("X") ? ASCII_KEYBOARD : "number-pad"}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      placeholder={pattern.replace(/[X9]/g, "·")}
      {...CODE_INPUT_PROPS}
      {...fieldProps}
    />
  );
}
