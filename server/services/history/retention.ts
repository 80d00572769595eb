import type { SweepTask } from "../SweepLoop";

export const RETENTION_TASK: SweepTask = {
  name: "retention",
  intervalMs: 1_000,
  runBatch: async () => false,
};
