import type { ServiceContext } from "../context";
import type { SweepRun, SweepTask } from "../SweepLoop";
import { RefreshRound } from "./RefreshRound";

export const WEATHER_REFRESH_TASK: SweepTask = {
  name: "weather_refresh",
  intervalMs: 500,
  runBatch: refreshDueHomes,
};

async function refreshDueHomes(context: ServiceContext, { signal }: SweepRun): Promise<boolean> {
  const source = context.adapters.weather;
  if (source) await new RefreshRound(context, source, signal).run();
  return false;
}
