import type { ComponentProps, ReactElement } from "react";
import type { Control, FieldValues, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useBoundField } from "@/components/form/form-fields";
import { DateField } from "@/design-system";

type FormDateFieldProps<Values extends FieldValues> = Pick<
  ComponentProps<typeof DateField>,
  "label" | "hint" | "placeholder" | "min" | "max"
> & { control: Control<Values>; name: Path<Values> };

export function FormDateField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormDateFieldProps<Values>): ReactElement {
  const { language } = useTranslation().i18n;
  const { value, error, onChangeText } = useBoundField({ control, name });
  return (
    <DateField
      locale={language}
      value={value}
      error={error}
      onChange={onChangeText}
      {...fieldProps}
    />
  );
}
