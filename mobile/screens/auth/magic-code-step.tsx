import { LIMITS, verifyEmailSchema } from "@sillwatch/contract";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { IntroCard } from "@/components/auth/intro-card";
import { MailedCodeField } from "@/components/auth/mailed-code-field";
import { SubmitButton } from "@/components/form/submit-button";
import { Button, SwitchRow } from "@/design-system";
import { ResendCode } from "@/screens/auth/resend-code";
import { useWrite } from "@/screens/hooks/use-write";
import { useWriteForm } from "@/screens/hooks/use-write-form";
import { ScreenShell } from "@/screens/shell/screen-shell";
import { useRequestMagicCodeMutation, useSignInWithCodeMutation } from "@/store/api/account-api";
import { useAppDispatch } from "@/store/hooks";
import { passwordResetRequested } from "@/store/slices/session-slice";

type MagicCodeStepProps = {
  email: string;
  /** The code of the mailed link. Only the user's tap submits it, because mail scanners open links. */
  linkCode: string | undefined;
  isPasswordForgotten: boolean;
  onChangeEmail: () => void;
};

export function MagicCodeStep({
  email,
  linkCode,
  isPasswordForgotten,
  onChangeEmail,
}: MagicCodeStepProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [signInWithCode] = useSignInWithCodeMutation();
  const requestCode = useWrite(useRequestMagicCodeMutation(), { showsToast: false });
  const [resetsPassword, setResetsPassword] = useState(isPasswordForgotten);
  const form = useWriteForm({
    schema: verifyEmailSchema,
    defaultValues: { code: linkCode ?? "" },
    write: ({ code }) => signInWithCode({ email, code }),
    onAccepted: ({ passwordCleared }) => {
      if (resetsPassword && !passwordCleared) dispatch(passwordResetRequested());
    },
  });
  const showsLinkCode = useWatch({ control: form.control, name: "code" }) === linkCode;

  return (
    <ScreenShell
      title={t(isPasswordForgotten ? "auth.magic.forgotTitle" : "auth.magic.title")}
      footer={<SubmitButton label={t("auth.signIn")} form={form} />}
    >
      <IntroCard
        icon={showsLinkCode ? "login" : "email"}
        title={t(showsLinkCode ? "auth.magic.linkHeading" : "auth.code.heading")}
        email={email}
        message={
          showsLinkCode
            ? t("auth.magic.linkMessage")
            : t("auth.code.message", { count: LIMITS.mailedCodeLifetimeMinutes })
        }
      />
      <MailedCodeField form={form} />
      <SwitchRow
        title={t("auth.magic.setPassword")}
        value={resetsPassword}
        onValueChange={setResetsPassword}
      />
      <ResendCode write={requestCode} args={{ email }} onResent={() => form.reset({ code: "" })} />
      <Button variant="link" label={t("auth.magic.changeAddress")} onPress={onChangeEmail} />
    </ScreenShell>
  );
}
