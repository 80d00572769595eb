import { DAY_MS, type HomeWithRole, LIMITS, type RouteInput } from "@sillwatch/contract";
import { pauseWatchOver } from "../../domain/home/watch-over";
import { RefusalError } from "../../domain/RefusalError";
import { getEndOfDay, getStartOfDay } from "../../infrastructure/time-zones";
import type { HomeCaller } from "../access";
import type { ServiceContext } from "../context";
import { applyHomeRule } from "./home-state";

/** Pauses watch-over through the whole of the day `until`, in the home's time zone. */
export function pauseWatchOverUntil(
  context: ServiceContext,
  caller: HomeCaller,
  { until }: RouteInput<"POST /homes/:homeId/watch-over-pause">,
): Promise<HomeWithRole> {
  return applyHomeRule(context, caller, (decision) => {
    const { timezone } = decision.state.home;
    const endsAt = getEndOfDay(until, timezone);
    const latestStart = decision.now + LIMITS.watchOverPauseDays * DAY_MS;
    if (endsAt <= decision.now || getStartOfDay(until, timezone) > latestStart) {
      throw new RefusalError("pauseDateOutOfRange", "until");
    }
    pauseWatchOver(decision, caller, endsAt);
  });
}
