import { createHomeSchema, type Home } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormTextField } from "@/components/form/form-fields";
import { FormSheet } from "@/components/form/form-sheet";
import { WriteConfirmSheet } from "@/components/form/write-confirm-sheet";
import { useWrite } from "@/screens/hooks/use-write";
import { useWriteForm } from "@/screens/hooks/use-write-form";
import { useDeleteHomeMutation, useUpdateHomeMutation } from "@/store/api/homes-api";

type HomeSheetProps = { home: Home; onClose: () => void };

const nameSchema = createHomeSchema.pick(["name"]);

export function RenameHomeSheet({ home, onClose }: HomeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [updateHome] = useUpdateHomeMutation();
  const form = useWriteForm({
    schema: nameSchema,
    defaultValues: { name: home.name },
    write: ({ name }) => updateHome({ homeId: home.id, name }),
    onAccepted: onClose,
  });

  return (
    <FormSheet title={t("settings.rename")} form={form} onClose={onClose}>
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label={t("settings.homeName")}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function DeleteHomeSheet({ home, onClose }: HomeSheetProps): ReactElement {
  const { t } = useTranslation();
  const deleteHome = useWrite(useDeleteHomeMutation(), { showsToast: false });
  return (
    <WriteConfirmSheet
      title={t("settings.delete.title")}
      message={t("settings.delete.message", { name: home.name })}
      confirmLabel={t("settings.delete.action")}
      write={deleteHome}
      onConfirm={() => deleteHome.run({ homeId: home.id })}
      onClose={onClose}
    />
  );
}
