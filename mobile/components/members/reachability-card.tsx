import type { Member } from "@sillwatch/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isMemberReachable } from "@/components/members/member-view";
import { HeroCard, IconText } from "@/design-system";

export function ReachabilityCard({ members }: { members: Member[] }): ReactElement {
  const { t } = useTranslation();
  const reachableCount = members.filter(isMemberReachable).length;
  const unreachableCount = members.length - reachableCount;
  const isComplete = unreachableCount === 0;

  return (
    <HeroCard
      label={t("members.reach.label")}
      value={reachableCount}
      unit={t("members.reach.total", { count: members.length })}
      striped={reachableCount === 0}
      level={isComplete ? undefined : { fraction: reachableCount / members.length, tone: "amber" }}
    >
      <IconText icon={isComplete ? "bell-check" : "bell-off"}>
        {isComplete
          ? t("members.reach.everyone")
          : t("members.reach.unreachable", { count: unreachableCount })}
      </IconText>
    </HeroCard>
  );
}
