import type { Member } from "@sillwatch/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getChannelsKey, isMemberReachable } from "@/components/members/member-view";
import { IconButton, ListRow, Text } from "@/design-system";
import { joinTexts, type TextRef } from "@/i18n/keys";

type MemberRowProps = {
  member: Member;
  isCurrentUser: boolean;
  /** Omitted when the viewer may not remove `member`. */
  onRemove?: (member: Member) => void;
};

export const MemberRow = memo(function MemberRow({
  member,
  isCurrentUser,
  onRemove,
}: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const isReachable = isMemberReachable(member);
  const facts: TextRef[] = [{ key: `common.roles.${member.role}` }];
  if (isCurrentUser) facts.push({ key: "members.you" });
  facts.push({ key: getChannelsKey(member.reachableBy) });

  return (
    <ListRow
      striped={!isReachable}
      icon={member.role === "owner" ? "crown" : "account"}
      iconTone={isReachable ? "quiet" : "red"}
      title={member.displayName}
      subline={member.email}
      accessory={
        onRemove && (
          <IconButton
            icon="account-remove"
            label={t("members.remove.label", { name: member.displayName })}
            onPress={() => onRemove(member)}
          />
        )
      }
    >
      <Text variant="monoBold" color={isReachable ? "text" : "red"}>
        {joinTexts(t, facts)}
      </Text>
    </ListRow>
  );
});
