import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BrandHero, FeatureTiles } from "@/components/auth/brand-hero";
import { IntroCard } from "@/components/auth/intro-card";
import { Button } from "@/design-system";
import { InviteCodeForm } from "@/screens/members/invite-code-form";
import type { ScreenProps } from "@/screens/navigation/params";
import { useIsSignedIn } from "@/screens/navigation/use-app-navigation";
import { ScreenShell } from "@/screens/shell/screen-shell";

/** It stays in the stack during a sign-up or sign-in, so the link's code is still here afterwards. */
export function EnterInviteScreen({ navigation, route }: ScreenProps<"EnterInvite">): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const code = route.params?.code;
  if (isSignedIn) return <InviteCodeForm key={code} linkCode={code} />;

  return (
    <ScreenShell
      title={t("members.join.signedOutTitle")}
      footer={
        <>
          <Button label={t("auth.signUp")} onPress={() => navigation.navigate("SignUp")} />
          <Button
            variant="outline"
            label={t("auth.signIn")}
            onPress={() => navigation.navigate("SignIn")}
          />
        </>
      }
    >
      <BrandHero />
      <FeatureTiles />
      <IntroCard
        icon="ticket-confirmation"
        title={t("members.join.signedOutHeading")}
        message={t("members.join.signedOutMessage")}
      />
    </ScreenShell>
  );
}
