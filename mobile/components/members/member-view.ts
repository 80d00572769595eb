import type { Channel, Member } from "@sillwatch/contract";
import type { Tone } from "@/design-system";
import type { TextKey } from "@/i18n/keys";

export type ReachView = { reachableCount: number; tone: Tone; messageKey: TextKey };

export function isReachable({ reachableBy }: Pick<Member, "reachableBy">): boolean {
  return reachableBy.length > 0;
}

export function getChannelsKey(channels: Channel[]): TextKey {
  if (channels.length > 1) return "members.channels.both";
  return `members.channels.${channels[0] ?? "none"}`;
}

export function getReachView(members: Pick<Member, "reachableBy">[]): ReachView {
  const reachableCount = members.filter(isReachable).length;
  if (reachableCount === 0) {
    return { reachableCount, tone: "amber", messageKey: "members.reach.nobody" };
  }
  if (reachableCount < members.length) {
    return { reachableCount, tone: "amber", messageKey: "members.reach.advice" };
  }
  return { reachableCount, tone: "quiet", messageKey: "members.reach.everyone" };
}
