import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WriteConfirmSheet } from "@/components/form/write-confirm-sheet";
import { SettingRow, Sheet, Text } from "@/design-system";
import { useHomes } from "@/screens/hooks/use-homes";
import { useWrite } from "@/screens/hooks/use-write";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";
import { useDeleteAccountMutation } from "@/store/api/account-api";

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteAccount = useWrite(useDeleteAccountMutation(), { showsToast: false });
  const ownedHomes = useHomes().data?.filter(({ role }) => role === "owner") ?? [];

  function openSettings(homeId: string): void {
    onClose();
    navigation.navigate("HomeTabs", { homeId, screen: "Settings" });
  }

  if (ownedHomes.length > 0) {
    return (
      <Sheet
        visible
        title={t("account.delete.blockedTitle")}
        closeLabel={t("common.close")}
        onClose={onClose}
      >
        <Text>{t("account.delete.blockedMessage")}</Text>
        {ownedHomes.map(({ id, name }) => (
          <SettingRow key={id} icon="home" title={name} onPress={() => openSettings(id)} />
        ))}
      </Sheet>
    );
  }

  return (
    <WriteConfirmSheet
      title={t("account.delete.title")}
      message={t("account.delete.message")}
      confirmLabel={t("account.delete.action")}
      write={deleteAccount}
      onConfirm={() => deleteAccount.run()}
      onClose={onClose}
    />
  );
}
