import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WriteConfirmSheet } from "@/components/form/write-confirm-sheet";
import { useWrite } from "@/screens/hooks/use-write";
import { useSignOutEverywhereMutation } from "@/store/api/account-api";
import { useAppDispatch } from "@/store/hooks";
import { signOut } from "@/store/listeners/sign-out";

type SignOutSheetProps = { onClose: () => void };

export function SignOutSheet({ onClose }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <WriteConfirmSheet
      title={t("account.signOut.title")}
      message={t("account.signOut.message")}
      confirmLabel={t("account.signOut.action")}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    />
  );
}

export function SignOutEverywhereSheet({ onClose }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const signOutEverywhere = useWrite(useSignOutEverywhereMutation(), { showsToast: false });
  return (
    <WriteConfirmSheet
      title={t("account.signOutEverywhere.title")}
      message={t("account.signOutEverywhere.message")}
      confirmLabel={t("account.signOutEverywhere.action")}
      write={signOutEverywhere}
      onConfirm={() => signOutEverywhere.run()}
      onClose={onClose}
    />
  );
}
