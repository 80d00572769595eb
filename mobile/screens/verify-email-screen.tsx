import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IntroCard } from "@/components/auth/intro-card";
import { Button, useAnnouncement } from "@/design-system";
import { VerifyEmailForm } from "@/screens/auth/verify-email-form";
import type { ScreenProps } from "@/screens/navigation/params";
import { useGoBack } from "@/screens/navigation/use-app-navigation";
import { ScreenShell } from "@/screens/shell/screen-shell";
import { useAppSelector } from "@/store/hooks";
import { selectUser } from "@/store/slices/session-slice";

export function VerifyEmailScreen({ route }: ScreenProps<"VerifyEmail">): ReactElement | null {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const user = useAppSelector(selectUser);
  const code = route.params?.code;
  useAnnouncement(user?.emailVerified ? t("auth.verify.doneHeading") : undefined);

  if (!user) return null;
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
