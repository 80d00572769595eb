import {
  getValidationMessage,
  type Language,
  normalizeCode,
  toValidationCode,
} from "@sillwatch/contract";
import type { ComponentProps, ReactElement } from "react";
import { type Control, type FieldValues, type Path, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { CodeField, PasswordField, TextField, type TextFieldProps } from "@/design-system";

/** The type of a field error whose message is the server's own sentence. */
export const REFUSAL_ERROR_TYPE = "refusal";

type Binding<Values extends FieldValues> = { control: Control<Values>; name: Path<Values> };

type BoundProps = Pick<TextFieldProps, "error" | "onBlur" | "ref"> & {
  value: string;
  onChangeText: (text: string) => void;
};

type FormFieldProps<Values extends FieldValues> = Binding<Values> &
  Omit<TextFieldProps, keyof BoundProps>;

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values>): ReactElement {
  return <TextField {...useBoundField({ control, name })} {...fieldProps} />;
}

export function FormPasswordField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      showLabel={t("common.showPassword")}
      hideLabel={t("common.hidePassword")}
      {...useBoundField({ control, name })}
      {...fieldProps}
    />
  );
}

export function FormCodeField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values> & Pick<ComponentProps<typeof CodeField>, "pattern">): ReactElement {
  return (
    <CodeField normalize={normalizeCode} {...useBoundField({ control, name })} {...fieldProps} />
  );
}

/** Returns the props that connect an input to its form, with the error already translated. */
export function useBoundField<Values extends FieldValues>(binding: Binding<Values>): BoundProps {
  const language = useTranslation().i18n.language as Language;
  const { field, fieldState } = useController(binding);
  const { error } = fieldState;
  const isSchemaError = error !== undefined && error.type !== REFUSAL_ERROR_TYPE;
  return {
    ref: field.ref,
    value: field.value ?? "",
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: isSchemaError
      ? getValidationMessage(toValidationCode(error.message ?? ""), language)
      : error?.message,
  };
}
