import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IntroCard } from "@/components/auth/intro-card";
import { SubmitButton } from "@/components/form/submit-button";
import { Button } from "@/design-system";
import { useWrite } from "@/screens/hooks/use-write";
import { ScreenShell } from "@/screens/shell/screen-shell";
import { useResendVerificationMutation } from "@/store/api/account-api";

type VerifyRequestStepProps = { email: string; onContinue: () => void };

export function VerifyRequestStep({ email, onContinue }: VerifyRequestStepProps): ReactElement {
  const { t } = useTranslation();
  const { run, isPending, errorMessage } = useWrite(useResendVerificationMutation(), {
    showsToast: false,
  });

  async function requestCode(): Promise<void> {
    const outcome = await run();
    if (outcome.kind === "accepted") onContinue();
  }

  return (
    <ScreenShell
      title={t("auth.verify.title")}
      footer={
        <SubmitButton
          label={t("auth.verify.request")}
          form={{ submit: requestCode, isSubmitting: isPending, errorMessage }}
        />
      }
    >
      <IntroCard
        icon="email-alert"
        title={t("auth.verify.requestHeading")}
        email={email}
        message={t("auth.verify.reason")}
      />
      <Button variant="link" label={t("auth.magic.hasCode")} onPress={onContinue} />
    </ScreenShell>
  );
}
