import type { Home, Invite, Member } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WriteConfirmSheet } from "@/components/form/write-confirm-sheet";
import { useWrite } from "@/screens/hooks/use-write";
import {
  useLeaveHomeMutation,
  useRemoveMemberMutation,
  useRevokeInviteMutation,
} from "@/store/api/members-api";

type RemoveMemberSheetProps = { member: Member; onClose: () => void };
type LeaveHomeSheetProps = { home: Home; userId: string; onClose: () => void };
type RevokeInviteSheetProps = { invite: Invite; onClose: () => void };

export function RemoveMemberSheet({ member, onClose }: RemoveMemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const removeMember = useWrite(useRemoveMemberMutation(), { showsToast: false });

  async function confirmRemoval(): Promise<void> {
    const outcome = await removeMember.run({ homeId: member.homeId, userId: member.userId });
    if (outcome.kind === "accepted") onClose();
  }

  return (
    <WriteConfirmSheet
      title={t("members.remove.title")}
      message={t("members.remove.message", { name: member.displayName })}
      confirmLabel={t("members.remove.action")}
      write={removeMember}
      onConfirm={confirmRemoval}
      onClose={onClose}
    />
  );
}

export function LeaveHomeSheet({ home, userId, onClose }: LeaveHomeSheetProps): ReactElement {
  const { t } = useTranslation();
  const leaveHome = useWrite(useLeaveHomeMutation(), { showsToast: false });
  return (
    <WriteConfirmSheet
      title={t("members.leave.title")}
      message={t("members.leave.message", { name: home.name })}
      confirmLabel={t("members.leave.action")}
      write={leaveHome}
      onConfirm={() => leaveHome.run({ homeId: home.id, userId })}
      onClose={onClose}
    />
  );
}

export function RevokeInviteSheet({ invite, onClose }: RevokeInviteSheetProps): ReactElement {
  const { t } = useTranslation();
  const revokeInvite = useWrite(useRevokeInviteMutation(), { showsToast: false });

  async function confirmRevocation(): Promise<void> {
    const outcome = await revokeInvite.run({ homeId: invite.homeId, inviteId: invite.id });
    if (outcome.kind === "accepted") onClose();
  }

  return (
    <WriteConfirmSheet
      title={t("members.revoke.title")}
      message={t("members.revoke.message", { email: invite.email })}
      confirmLabel={t("members.revoke.action")}
      write={revokeInvite}
      onConfirm={confirmRevocation}
      onClose={onClose}
    />
  );
}
