import { LIMITS, verifyEmailSchema } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { IntroCard } from "@/components/auth/intro-card";
import { MailedCodeField } from "@/components/auth/mailed-code-field";
import { SubmitButton } from "@/components/form/submit-button";
import { ResendCode } from "@/screens/auth/resend-code";
import { useWrite } from "@/screens/hooks/use-write";
import { useWriteForm } from "@/screens/hooks/use-write-form";
import { ScreenShell } from "@/screens/shell/screen-shell";
import { useResendVerificationMutation, useVerifyEmailMutation } from "@/store/api/account-api";

type VerifyEmailFormProps = { email: string; linkCode: string | undefined };

export function VerifyEmailForm({ email, linkCode }: VerifyEmailFormProps): ReactElement {
  const { t } = useTranslation();
  const [verifyEmail] = useVerifyEmailMutation();
  const resend = useWrite(useResendVerificationMutation(), { showsToast: false });
  const form = useWriteForm({
    schema: verifyEmailSchema,
    defaultValues: { code: linkCode ?? "" },
    write: verifyEmail,
  });
  const showsLinkCode = useWatch({ control: form.control, name: "code" }) === linkCode;

  return (
    <ScreenShell
      title={t("auth.verify.title")}
      footer={<SubmitButton label={t("auth.verify.submit")} form={form} />}
    >
      <IntroCard
        icon="email"
        title={t(showsLinkCode ? "auth.verify.linkHeading" : "auth.code.heading")}
        email={email}
        message={
          showsLinkCode
            ? t("auth.verify.reason")
            : t("auth.code.message", { count: LIMITS.mailedCodeLifetimeMinutes })
        }
      />
      <MailedCodeField form={form} />
      <ResendCode write={resend} args={undefined} onResent={() => form.reset({ code: "" })} />
    </ScreenShell>
  );
}
