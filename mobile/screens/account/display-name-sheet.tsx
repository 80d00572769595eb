import { updateProfileSchema } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/form/form-fields";
import { FormSheet } from "@/components/form/form-sheet";
import { useWriteForm } from "@/screens/hooks/use-write-form";
import { useUpdateProfileMutation } from "@/store/api/account-api";

type DisplayNameSheetProps = { displayName: string; onClose: () => void };

const displayNameSchema = updateProfileSchema.pick(["displayName"]);

export function DisplayNameSheet({ displayName, onClose }: DisplayNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useWriteForm({
    schema: displayNameSchema,
    defaultValues: { displayName },
    write: updateProfile,
    onAccepted: onClose,
  });

  return (
    <FormSheet title={t("account.editName")} form={form} onClose={onClose}>
      <FormTextField
        autoFocus
        control={form.control}
        name="displayName"
        label={t("account.displayName")}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
