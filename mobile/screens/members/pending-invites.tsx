import { type Home, type Invite, MINUTE_MS } from "@sillwatch/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { InviteCard } from "@/components/members/invite-card";
import { usePorts } from "@/composition/PortsProvider";
import { Banner, SectionLabel } from "@/design-system";
import { isFuture } from "@/domain/protection";
import { useDeviceAction } from "@/screens/hooks/use-device-action";
import { useServerNow, useTimeFormat } from "@/screens/hooks/use-time";
import { RevokeInviteSheet } from "@/screens/members/membership-sheets";
import { useGetInvitesQuery } from "@/store/api/members-api";

export function PendingInvites({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const { sharing, toast } = usePorts();
  const runDeviceAction = useDeviceAction();
  const nowMs = useServerNow(MINUTE_MS);
  const timeFormat = useTimeFormat(home.timezone);
  const { data, isError, refetch } = useGetInvitesQuery({ homeId: home.id });
  const [inviteToRevoke, setInviteToRevoke] = useState<Invite | null>(null);
  const invites = data?.filter(({ expiresAt }) => isFuture(expiresAt, nowMs)) ?? [];

  async function copyCode({ code }: Invite): Promise<void> {
    await sharing.copyText(code);
    toast.show(t("members.invite.copied"));
  }

  async function shareInvite({ code, link }: Invite): Promise<void> {
    await sharing.shareText?.(t("members.invite.shareText", { name: home.name, code, link }));
  }

  if (isError && !data) {
    const action = { label: t("common.retry"), onPress: refetch };
    return <Banner tone="red" message={t("members.invite.loadFailed")} action={action} />;
  }

  return (
    <>
      {invites.length > 0 && <SectionLabel>{t("members.invite.pending")}</SectionLabel>}
      {invites.map((invite) => (
        <InviteCard
          key={invite.id}
          invite={invite}
          expiryTime={timeFormat.formatDateTime(invite.expiresAt, nowMs)}
          onCopy={() => runDeviceAction(() => copyCode(invite))}
          onShare={sharing.shareText ? () => runDeviceAction(() => shareInvite(invite)) : undefined}
          onRevoke={() => setInviteToRevoke(invite)}
        />
      ))}
      {inviteToRevoke && (
        <RevokeInviteSheet invite={inviteToRevoke} onClose={() => setInviteToRevoke(null)} />
      )}
    </>
  );
}
