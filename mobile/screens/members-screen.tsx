import { useFocusEffect } from "@react-navigation/native";
import type { Member } from "@sillwatch/contract";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MemberRow } from "@/components/members/member-row";
import { isMemberReachable } from "@/components/members/member-view";
import { ReachabilityCard } from "@/components/members/reachability-card";
import { Banner, Button, layout, SectionLabel, SPACING, Text } from "@/design-system";
import { useHomeSummary } from "@/screens/hooks/use-homes";
import { useResource } from "@/screens/hooks/use-resource";
import { InviteSheet } from "@/screens/members/invite-sheet";
import { LeaveHomeSheet, RemoveMemberSheet } from "@/screens/members/membership-sheets";
import { PendingInvites } from "@/screens/members/pending-invites";
import type { TabScreenProps } from "@/screens/navigation/params";
import { useAppNavigation } from "@/screens/navigation/use-app-navigation";
import { ListScreenShell } from "@/screens/shell/list-screen-shell";
import { useGetMembersQuery } from "@/store/api/members-api";
import { useAppSelector } from "@/store/hooks";
import { selectUserId } from "@/store/slices/session-slice";

/** As many as a phone shows below the reachability card. */
const FIRST_PAINT_ROW_COUNT = 6;

export function MembersScreen({ homeId }: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const userId = useAppSelector(selectUserId);
  const home = useHomeSummary(homeId);
  const resource = useResource<Member[]>(useGetMembersQuery({ homeId }));
  const [openSheet, setOpenSheet] = useState<"invite" | "leave" | null>(null);
  const [memberToRemove, setMemberToRemove] = useState<Member | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const members = resource.data;
  const isOwner = home?.role === "owner";

  // Another member's push token and switches can change without a realtime message.
  const { refetch } = resource;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  const footer = isOwner ? (
    <Button
      icon="account-plus"
      label={t("members.invite.action")}
      onPress={() => setOpenSheet("invite")}
    />
  ) : (
    <Button
      variant="dangerOutline"
      label={t("members.leave.action")}
      onPress={() => setOpenSheet("leave")}
    />
  );

  return (
    <>
      <ListScreenShell
        placement="tab"
        title={t("common.tabs.Members")}
        timezone={home?.timezone}
        resource={resource}
        data={members}
        initialNumToRender={FIRST_PAINT_ROW_COUNT}
        keyExtractor={(member) => member.userId}
        renderItem={({ item: member }) => (
          <MemberRow
            member={member}
            isCurrentUser={member.userId === userId}
            onRemove={isOwner && member.role !== "owner" ? setMemberToRemove : undefined}
          />
        )}
        ListHeaderComponent={
          members && (
            <View style={[layout.stack, styles.header]}>
              {members.some((member) => member.userId === userId && !isMemberReachable(member)) && (
                <Banner
                  tone="amber"
                  icon="bell-off"
                  message={t("members.unreachableSelf")}
                  detail={t("members.unreachableSelfAdvice")}
                  onPress={() => navigation.navigate("NotificationSettings", { homeId })}
                />
              )}
              <ReachabilityCard members={members} />
              {isOwner && <PendingInvites home={home} />}
              <SectionLabel>{t("members.people")}</SectionLabel>
            </View>
          )
        }
        ListFooterComponent={
          members && !members.every(isMemberReachable) ? (
            <Text variant="caption" color="muted" style={styles.advice}>
              {t("members.reach.advice")}
            </Text>
          ) : null
        }
        footer={home && members && footer}
      />
      {openSheet === "invite" && <InviteSheet homeId={homeId} onClose={closeSheet} />}
      {openSheet === "leave" && home && userId && (
        <LeaveHomeSheet home={home} userId={userId} onClose={closeSheet} />
      )}
      {memberToRemove && (
        <RemoveMemberSheet member={memberToRemove} onClose={() => setMemberToRemove(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.gap },
  advice: { paddingTop: SPACING.gap },
});
