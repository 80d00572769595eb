import { createInviteSchema, LIMITS } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormEmailField } from "@/components/form/form-email-field";
import { FormSheet } from "@/components/form/form-sheet";
import { usePorts } from "@/composition/PortsProvider";
import { Text } from "@/design-system";
import { useWriteForm } from "@/screens/hooks/use-write-form";
import { useCreateInviteMutation } from "@/store/api/members-api";

type InviteSheetProps = { homeId: string; onClose: () => void };

const inviteSchema = createInviteSchema.pick(["email"]);

export function InviteSheet({ homeId, onClose }: InviteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { toast } = usePorts();
  const [createInvite] = useCreateInviteMutation();
  const form = useWriteForm({
    schema: inviteSchema,
    defaultValues: { email: "" },
    write: ({ email }) => createInvite({ homeId, email }),
    onAccepted: () => {
      toast.show(t("members.invite.sent"));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t("members.invite.action")}
      submitLabel={t("members.invite.submit")}
      form={form}
      onClose={onClose}
    >
      <Text>{t("members.invite.message", { count: LIMITS.inviteLifetimeDays })}</Text>
      <FormEmailField
        autoFocus
        control={form.control}
        name="email"
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
