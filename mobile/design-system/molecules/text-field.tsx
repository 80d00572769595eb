import { type ReactElement, type ReactNode, type Ref, useId, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { useFontScale } from "@/design-system/font-scale";
import { Field, type FieldTextProps } from "@/design-system/molecules/field";
import { usePalette, useThemeName } from "@/design-system/theme";
import { SPACING } from "@/design-system/tokens";
import { INPUT_TEXT_STYLE } from "@/design-system/typography";

export type TextFieldProps = FieldTextProps &
  TextInputProps & { trailing?: ReactNode; ref?: Ref<TextInput> };

const MULTILINE_HEIGHT = 96;

export function TextField({
  label,
  hint,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const themeName = useThemeName();
  const fontScale = useFontScale();
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error} messageId={messageId} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? messageId : undefined}
        accessibilityHint={error ?? hint}
        keyboardAppearance={themeName}
        placeholderTextColor={palette.muted}
        cursorColor={palette.text}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && [styles.multiline, { minHeight: MULTILINE_HEIGHT * fontScale }],
          { color: palette.text },
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...INPUT_TEXT_STYLE,
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    paddingLeft: SPACING.card,
    paddingRight: SPACING.small,
    paddingVertical: SPACING.gap,
    // Field draws the focus ring around the input and its trailing control.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { paddingTop: SPACING.row, textAlignVertical: "top" },
});
