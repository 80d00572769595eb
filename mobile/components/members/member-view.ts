import type { Channel, Member } from "@sillwatch/contract";
import type { TextKey } from "@/i18n/keys";

export function isMemberReachable({ reachableBy }: Pick<Member, "reachableBy">): boolean {
  return reachableBy.length > 0;
}

export function getChannelsKey(channels: Channel[]): TextKey {
  if (channels.length > 1) return "members.channels.both";
  return `members.channels.${channels[0] ?? "none"}`;
}
