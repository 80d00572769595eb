import type { ReactElement } from "react";
import type { Control, FieldValues, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/form/form-fields";
import type { TextFieldProps } from "@/design-system";

type FormEmailFieldProps<Values extends FieldValues> = Pick<
  TextFieldProps,
  "autoComplete" | "autoFocus" | "enterKeyHint" | "onSubmitEditing" | "submitBehavior"
> & { control: Control<Values>; name: Path<Values> };

export function FormEmailField<Values extends FieldValues>(
  props: FormEmailFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t("auth.email")}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      {...props}
    />
  );
}
