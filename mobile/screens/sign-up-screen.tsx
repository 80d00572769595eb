import { RANGES, signUpSchema } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BrandHero } from "@/components/auth/brand-hero";
import { PromptLink } from "@/components/auth/prompt-link";
import { FormEmailField } from "@/components/form/form-email-field";
import { FormPasswordField, FormTextField } from "@/components/form/form-fields";
import { SubmitButton } from "@/components/form/submit-button";
import { useWriteForm } from "@/screens/hooks/use-write-form";
import type { ScreenProps } from "@/screens/navigation/params";
import { ScreenShell } from "@/screens/shell/screen-shell";
import { useSignUpMutation } from "@/store/api/account-api";

export function SignUpScreen({ navigation, route }: ScreenProps<"SignUp">): ReactElement {
  const { t } = useTranslation();
  const [signUp] = useSignUpMutation();
  const form = useWriteForm({
    schema: signUpSchema,
    defaultValues: { displayName: "", email: route.params?.email ?? "", password: "" },
    write: signUp,
  });

  return (
    <ScreenShell
      title={t("auth.signUp")}
      footer={<SubmitButton label={t("auth.signUp")} form={form} />}
    >
      <BrandHero />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t("auth.displayName")}
        hint={t("auth.displayNameHint")}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("email")}
      />
      <FormEmailField
        control={form.control}
        name="email"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t("auth.password")}
        hint={t("auth.passwordHint", { count: RANGES.passwordLength.min })}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <PromptLink
        prompt={t("auth.hasAccount")}
        label={t("auth.signIn")}
        onPress={() => navigation.popTo("SignIn", { email: form.getValues("email") || undefined })}
      />
    </ScreenShell>
  );
}
