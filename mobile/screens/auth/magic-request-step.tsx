import { magicSchema } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IntroCard } from "@/components/auth/intro-card";
import { FormEmailField } from "@/components/form/form-email-field";
import { SubmitButton } from "@/components/form/submit-button";
import { Button } from "@/design-system";
import { useWriteForm } from "@/screens/hooks/use-write-form";
import { ScreenShell } from "@/screens/shell/screen-shell";
import { useRequestMagicCodeMutation } from "@/store/api/account-api";

type MagicRequestStepProps = {
  initialEmail: string;
  isPasswordForgotten: boolean;
  onContinue: (email: string) => void;
};

const requestSchema = magicSchema.pick(["email"]);

export function MagicRequestStep({
  initialEmail,
  isPasswordForgotten,
  onContinue,
}: MagicRequestStepProps): ReactElement {
  const { t } = useTranslation();
  const [requestCode] = useRequestMagicCodeMutation();
  const form = useWriteForm({
    schema: requestSchema,
    defaultValues: { email: initialEmail },
    write: requestCode,
    onAccepted: (_result, { email }) => onContinue(email),
  });
  const skipRequest = form.handleSubmit(({ email }) => onContinue(email));

  return (
    <ScreenShell
      title={t(isPasswordForgotten ? "auth.magic.forgotTitle" : "auth.magic.title")}
      footer={<SubmitButton label={t("auth.magic.request")} form={form} />}
    >
      <IntroCard
        icon={isPasswordForgotten ? "lock-reset" : "link-variant"}
        title={t(isPasswordForgotten ? "auth.magic.forgotHeading" : "auth.magic.heading")}
        message={t(isPasswordForgotten ? "auth.magic.forgotMessage" : "auth.magic.message")}
      />
      <FormEmailField
        control={form.control}
        name="email"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <Button variant="link" label={t("auth.magic.hasCode")} onPress={skipRequest} />
    </ScreenShell>
  );
}
