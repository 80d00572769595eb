import { acceptInviteSchema, CODE_LENGTHS } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IntroCard } from "@/components/auth/intro-card";
import { FormCodeField } from "@/components/form/form-fields";
import { SubmitButton } from "@/components/form/submit-button";
import { INVITE_CODE_PATTERN } from "@/components/members/invite-card";
import { usePorts } from "@/composition/PortsProvider";
import { useWriteForm } from "@/screens/hooks/use-write-form";
import { useOpenHome } from "@/screens/navigation/use-app-navigation";
import { ScreenShell } from "@/screens/shell/screen-shell";
import { useAcceptInviteMutation } from "@/store/api/homes-api";

export function InviteCodeForm({ linkCode }: { linkCode: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { toast, haptics } = usePorts();
  const openHome = useOpenHome();
  const [acceptInvite] = useAcceptInviteMutation();
  const form = useWriteForm({
    schema: acceptInviteSchema,
    defaultValues: { code: linkCode ?? "" },
    write: acceptInvite,
    onAccepted: ({ id, name }) => {
      haptics.play("success");
      toast.show(t("members.join.joined", { name }));
      openHome(id);
    },
  });

  return (
    <ScreenShell
      title={t("members.join.title")}
      footer={<SubmitButton label={t("members.join.submit")} form={form} />}
    >
      <IntroCard
        icon="ticket-confirmation"
        title={t("members.join.heading")}
        message={t("members.join.message", { count: CODE_LENGTHS.inviteCode })}
      />
      <FormCodeField
        autoFocus={!linkCode}
        control={form.control}
        name="code"
        label={t("members.join.code")}
        pattern={INVITE_CODE_PATTERN}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
    </ScreenShell>
  );
}
