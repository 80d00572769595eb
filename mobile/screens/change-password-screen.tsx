import { changePasswordSchema, RANGES } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IntroCard } from "@/components/auth/intro-card";
import { FormPasswordField } from "@/components/form/form-fields";
import { SubmitButton } from "@/components/form/submit-button";
import { usePorts } from "@/composition/PortsProvider";
import { Button } from "@/design-system";
import { useWriteForm } from "@/screens/hooks/use-write-form";
import type { ScreenProps } from "@/screens/navigation/params";
import { useGoBack } from "@/screens/navigation/use-app-navigation";
import { DiscardGuard } from "@/screens/shell/discard-guard";
import { ScreenShell } from "@/screens/shell/screen-shell";
import { useChangePasswordMutation } from "@/store/api/account-api";
import { useAppSelector } from "@/store/hooks";
import { selectUser } from "@/store/slices/session-slice";

export function ChangePasswordScreen({ route }: ScreenProps<"ChangePassword">): ReactElement {
  const reason = route.params?.reason;
  const { t } = useTranslation();
  const { toast } = usePorts();
  const goBack = useGoBack();
  const hasPassword = useAppSelector(selectUser)?.hasPassword ?? false;
  const [changePassword] = useChangePasswordMutation();
  const form = useWriteForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: undefined, newPassword: "" },
    write: changePassword,
    onAccepted: () => {
      toast.show(t("account.password.saved"));
      goBack();
    },
  });

  const isChange = hasPassword && !reason;
  // The server asks for the current password again once the magic sign-in is no longer recent.
  const { errors, dirtyFields } = form.formState;
  const asksCurrentPassword = isChange || errors.currentPassword || dirtyFields.currentPassword;

  return (
    <ScreenShell
      title={t(isChange ? "account.password.change" : "account.password.set")}
      footer={<SubmitButton label={t("account.password.submit")} form={form} />}
    >
      <IntroCard
        icon="key"
        title={t("account.password.heading")}
        message={t(
          reason === "passwordCleared"
            ? "account.password.clearedMessage"
            : "account.password.message",
        )}
      />
      {asksCurrentPassword && (
        <FormPasswordField
          control={form.control}
          name="currentPassword"
          label={t("account.password.current")}
          hint={t("account.password.currentHint")}
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("newPassword")}
        />
      )}
      <FormPasswordField
        control={form.control}
        name="newPassword"
        label={t("account.password.new")}
        hint={t("auth.passwordHint", { count: RANGES.passwordLength.min })}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      {reason && <Button variant="link" label={t("account.password.skip")} onPress={goBack} />}
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </ScreenShell>
  );
}
