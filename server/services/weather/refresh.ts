import type { SweepTask } from "../SweepLoop";

export const WEATHER_REFRESH_TASK: SweepTask = {
  name: "weather_refresh",
  intervalMs: 1_000,
  runBatch: async () => false,
};
