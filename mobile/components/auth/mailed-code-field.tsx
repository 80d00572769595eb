import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormCodeField } from "@/components/form/form-fields";

type MailedCodeFieldProps = {
  form: { control: Control<{ code: string }>; submit(): void };
};

export function MailedCodeField({ form }: MailedCodeFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormCodeField
      control={form.control}
      name="code"
      label={t("auth.code.label")}
      pattern="9999 9999"
      autoComplete="one-time-code"
      enterKeyHint="go"
      onSubmitEditing={form.submit}
    />
  );
}
