import { signInSchema } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormPasswordField, FormTextField } from "@/components/form/form-fields";
import { Banner, Button } from "@/design-system";
import { useWriteForm } from "@/screens/hooks/use-write-form";
import { ScreenShell } from "@/screens/shell/screen-shell";
import { useSignInMutation } from "@/store/api/account-api";

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const [signIn] = useSignInMutation();
  const form = useWriteForm({
    schema: signInSchema,
    defaultValues: { email: "", password: "" },
    write: signIn,
  });

  return (
    <ScreenShell
      placement="root"
      title={t("common.appName")}
      footer={<Button label={t("auth.signIn")} busy={form.isSubmitting} onPress={form.submit} />}
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t("auth.email")}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t("auth.password")}
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
      {form.errorMessage ? <Banner tone="red" message={form.errorMessage} /> : null}
    </ScreenShell>
  );
}
