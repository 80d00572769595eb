import type { Member } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getReachView } from "@/components/members/member-view";
import { HeroCard, Text } from "@/design-system";

export function ReachCard({ members }: { members: Member[] }): ReactElement {
  const { t } = useTranslation();
  const { reachableCount, tone, messageKey } = getReachView(members);
  return (
    <HeroCard
      label={t("members.reach.label")}
      value={reachableCount}
      unit={t("members.reach.total", { count: members.length })}
      striped={reachableCount === 0}
      level={{ fraction: reachableCount / members.length, tone }}
    >
      <Text variant="bodyMedium">{t(messageKey)}</Text>
    </HeroCard>
  );
}
