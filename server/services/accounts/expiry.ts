import type { SweepTask } from "../SweepLoop";

export const ACCOUNT_EXPIRY_TASK: SweepTask = {
  name: "account_expiry",
  intervalMs: 1_000,
  runBatch: async () => false,
};
