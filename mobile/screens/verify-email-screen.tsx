import { LIMITS, MINUTE_MS } from "@sillwatch/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { IntroCard } from "@/components/auth/intro-card";
import { Button, useAnnouncement } from "@/design-system";
import { VerifyEmailForm } from "@/screens/auth/verify-email-form";
import { VerifyRequestStep } from "@/screens/auth/verify-request-step";
import { useServerNow } from "@/screens/hooks/use-time";
import type { ScreenProps } from "@/screens/navigation/params";
import { useGoBack } from "@/screens/navigation/use-app-navigation";
import { ScreenShell } from "@/screens/shell/screen-shell";
import { useAppSelector } from "@/store/hooks";
import { selectUser } from "@/store/slices/session-slice";

const CODE_LIFETIME_MS = LIMITS.mailedCodeLifetimeMinutes * MINUTE_MS;

export function VerifyEmailScreen({ route }: ScreenProps<"VerifyEmail">): ReactElement | null {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const user = useAppSelector(selectUser);
  const code = route.params?.code;
  const nowMs = useServerNow(MINUTE_MS);
  // The only code that is sent without a request is the one at sign-up.
  const [needsCode, setNeedsCode] = useState(
    user !== null && nowMs - Date.parse(user.createdAt) >= CODE_LIFETIME_MS,
  );
  useAnnouncement(user?.emailVerified ? t("auth.verify.doneHeading") : undefined);

  if (!user) return null;
  if (!user.emailVerified && !code && needsCode) {
    return <VerifyRequestStep email={user.email} onContinue={() => setNeedsCode(false)} />;
  }
  if (!user.emailVerified) return <VerifyEmailForm key={code} email={user.email} linkCode={code} />;

  return (
    <ScreenShell
      title={t("auth.verify.title")}
      footer={<Button label={t("common.done")} onPress={goBack} />}
    >
      <IntroCard
        icon="check-circle"
        title={t("auth.verify.doneHeading")}
        email={user.email}
        message={t("auth.verify.doneMessage")}
      />
    </ScreenShell>
  );
}
