import { type HomeSummary, isAlert } from "@sillwatch/contract";
import type { RealtimeMessage } from "@/domain/ports/Realtime";
import { summarizeGateway } from "@/domain/protection";

export function patchHomes(
  homes: HomeSummary[],
  { name, payload }: RealtimeMessage,
): HomeSummary[] {
  switch (name) {
    case "arm:changed":
    case "home:update":
      return updateHome(homes, payload.id, payload);
    case "gateway:status":
      return updateHome(homes, payload.homeId, summarizeGateway(payload));
    case "event:new":
    case "event:update":
      return isAlert(payload) && payload.reviewedAt === null
        ? updateHome(homes, payload.homeId, { hasUnreviewedAlerts: true })
        : homes;
    case "home:removed":
      return homes.filter((home) => home.id !== payload.homeId);
    default:
      return homes;
  }
}

function updateHome(
  homes: HomeSummary[],
  homeId: string,
  changes: Partial<HomeSummary>,
): HomeSummary[] {
  return homes.map((home) => (home.id === homeId ? { ...home, ...changes } : home));
}
