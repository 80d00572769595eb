import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ProfileCard } from "@/components/account/profile-card";
import { Banner, SectionLabel, SettingRow } from "@/design-system";
import { AboutApp } from "@/screens/account/about-app";
import { AppearanceCards } from "@/screens/account/appearance-cards";
import { DeleteAccountSheet } from "@/screens/account/delete-account-sheet";
import { DisplayNameSheet } from "@/screens/account/display-name-sheet";
import { SignOutEverywhereSheet, SignOutSheet } from "@/screens/account/sign-out-sheets";
import type { ScreenProps } from "@/screens/navigation/params";
import { ScreenShell } from "@/screens/shell/screen-shell";
import { useAppSelector } from "@/store/hooks";
import { selectUser } from "@/store/slices/session-slice";

type SheetName = "displayName" | "signOut" | "signOutEverywhere" | "deleteAccount";

export function AccountScreen({ navigation }: ScreenProps<"Account">): ReactElement | null {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  if (!user) return null;

  return (
    <ScreenShell title={t("account.title")}>
      <ProfileCard user={user} onEditName={() => setOpenSheet("displayName")} />
      {!user.emailVerified && (
        <Banner
          tone="amber"
          icon="email-alert"
          message={t("account.confirmEmail")}
          detail={t("auth.verify.reason")}
          onPress={() => navigation.navigate("VerifyEmail")}
        />
      )}
      <AppearanceCards />

      <SectionLabel>{t("account.access")}</SectionLabel>
      <SettingRow
        icon="key"
        iconTone="quiet"
        title={t(user.hasPassword ? "account.password.change" : "account.password.set")}
        onPress={() => navigation.navigate("ChangePassword")}
      />
      <SettingRow
        icon="logout"
        iconTone="quiet"
        title={t("account.signOut.action")}
        onPress={() => setOpenSheet("signOut")}
      />
      <SettingRow
        icon="earth"
        iconTone="quiet"
        title={t("account.signOutEverywhere.action")}
        onPress={() => setOpenSheet("signOutEverywhere")}
      />
      <SettingRow
        icon="delete"
        iconTone="red"
        title={t("account.delete.action")}
        titleColor="red"
        onPress={() => setOpenSheet("deleteAccount")}
      />
      <AboutApp />

      {openSheet === "displayName" && (
        <DisplayNameSheet displayName={user.displayName} onClose={closeSheet} />
      )}
      {openSheet === "signOut" && <SignOutSheet onClose={closeSheet} />}
      {openSheet === "signOutEverywhere" && <SignOutEverywhereSheet onClose={closeSheet} />}
      {openSheet === "deleteAccount" && <DeleteAccountSheet onClose={closeSheet} />}
    </ScreenShell>
  );
}
