import { type ReactElement, useState } from "react";
import { IconButton } from "@/design-system/atoms";
import { TextField, type TextFieldProps } from "@/design-system/molecules/text-field";

type PasswordFieldProps = TextFieldProps & { showLabel: string; hideLabel: string };

export function PasswordField({
  showLabel,
  hideLabel,
  ...fieldProps
}: PasswordFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? "eye-off" : "eye"}
          label={isRevealed ? hideLabel : showLabel}
          color="muted"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
