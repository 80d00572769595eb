import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { IntroCard } from "@/components/auth/intro-card";
import { Button } from "@/design-system";
import { SignOutSheet } from "@/screens/account/sign-out-sheets";
import type { ScreenProps } from "@/screens/navigation/params";
import { useGoBack } from "@/screens/navigation/use-app-navigation";
import { ScreenShell } from "@/screens/shell/screen-shell";
import { useAppSelector } from "@/store/hooks";
import { selectUser } from "@/store/slices/session-slice";

/** What a magic link opens during a session. The link's code stays unused. */
export function AlreadySignedInScreen({ route }: ScreenProps<"MagicCode">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const userEmail = useAppSelector(selectUser)?.email;
  const [isSigningOut, setIsSigningOut] = useState(false);
  const linkEmail = route.params?.email ?? userEmail;
  const isOtherAccount = linkEmail !== userEmail;

  return (
    <ScreenShell
      title={t("auth.magic.title")}
      footer={
        <>
          <Button label={t("auth.magic.staySignedIn")} onPress={goBack} />
          {isOtherAccount && (
            <Button
              variant="outline"
              label={t("account.signOut.action")}
              onPress={() => setIsSigningOut(true)}
            />
          )}
        </>
      }
    >
      <IntroCard
        icon="account-check"
        title={t("auth.magic.signedInHeading")}
        email={userEmail}
        message={
          isOtherAccount
            ? t("auth.magic.otherAccount", { email: linkEmail })
            : t("auth.magic.sameAccount")
        }
      />
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </ScreenShell>
  );
}
