import { LIMITS, MINUTE_MS } from "@sillwatch/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { IntroCard } from "@/components/auth/intro-card";
import { Button, useAnnouncement } from "@/design-system";
import { VerifyEmailForm } from "@/screens/auth/verify-email-form";
import { VerifyRequestStep } from "@/screens/auth/verify-request-step";
import type { ScreenProps } from "@/screens/navigation/params";
import { useGoBack } from "@/screens/navigation/use-app-navigation";
import { ScreenShell } from "@/screens/shell/screen-shell";
import { useAppSelector } from "@/store/hooks";
import { selectServerOffsetMs } from "@/store/slices/clock-slice";
import { selectUser } from "@/store/slices/session-slice";

const CODE_LIFETIME_MS = LIMITS.mailedCodeLifetimeMinutes * MINUTE_MS;

export function VerifyEmailScreen({ route }: ScreenProps<"VerifyEmail">): ReactElement | null {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const user = useAppSelector(selectUser);
  const code = route.params?.code;
  const [hasCode, setHasCode] = useState(false);
  // Fixed at the mount, so that the form does not disappear while a code is being typed.
  const [openedAtDeviceMs] = useState(Date.now);
  const openedAtMs = openedAtDeviceMs + useAppSelector(selectServerOffsetMs);
  useAnnouncement(user?.emailVerified ? t("auth.verify.doneHeading") : undefined);

  if (!user) return null;
  const hasSignUpCodeExpired = openedAtMs - Date.parse(user.createdAt) >= CODE_LIFETIME_MS;
  if (!user.emailVerified && hasSignUpCodeExpired && !code && !hasCode) {
    return <VerifyRequestStep email={user.email} onContinue={() => setHasCode(true)} />;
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
