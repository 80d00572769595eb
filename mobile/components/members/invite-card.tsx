import type { Invite } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { applyCodeMask, Button, Card, Columns, IconButton, layout, Text } from "@/design-system";

export const INVITE_CODE_PATTERN = "XXXX XXXX";

type InviteCardProps = {
  invite: Invite;
  expiryTime: string;
  onCopy: () => void;
  /** Omitted when the device has no share sheet. */
  onShare?: () => void;
  onRevoke: () => void;
};

export function InviteCard({
  invite,
  expiryTime,
  onCopy,
  onShare,
  onRevoke,
}: InviteCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="strong">{invite.email}</Text>
          <Text selectable variant="countdown">
            {applyCodeMask(invite.code, INVITE_CODE_PATTERN).masked}
          </Text>
          <Text variant="mono" color="muted">
            {t("members.invite.expires", { time: expiryTime })}
          </Text>
        </View>
        <IconButton
          icon="delete"
          label={t("members.revoke.label", { email: invite.email })}
          onPress={onRevoke}
        />
      </View>
      <Columns minColumnWidth={138}>
        <Button
          compact
          variant="outline"
          icon="content-copy"
          label={t("members.invite.copy")}
          onPress={onCopy}
        />
        {onShare && (
          <Button
            compact
            variant="outline"
            icon="share-variant"
            label={t("members.invite.share")}
            onPress={onShare}
          />
        )}
      </Columns>
    </Card>
  );
}
