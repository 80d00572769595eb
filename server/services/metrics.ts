import { SECOND_MS } from "@sillwatch/contract";
import { collectDefaultMetrics, Gauge } from "prom-client";
import { countOnlineGateways } from "../infrastructure/postgres/queries/gateway-registry";
import type { ServiceContext } from "./context";
import type { SweepLoop } from "./SweepLoop";

export function registerServerMetrics(
  { metrics, database }: ServiceContext,
  sweepLoops: SweepLoop[],
  isDatabaseConnected: () => boolean,
): void {
  const registers = [metrics];
  collectDefaultMetrics({ register: metrics });

  new Gauge({
    name: "sillwatch_database_up",
    help: "1 while the database answers this process, otherwise 0.",
    registers,
    collect() {
      this.set(Number(isDatabaseConnected()));
    },
  });

  new Gauge({
    name: "sillwatch_sweep_lag_seconds",
    help: "Time since this process last finished all that a sweep task had due.",
    labelNames: ["task"],
    registers,
    collect() {
      for (const { task, lagMs } of sweepLoops) this.set({ task: task.name }, lagMs / SECOND_MS);
    },
  });

  new Gauge({
    name: "sillwatch_gateways_online",
    help: "Online gateways of the whole service. NaN while the database is unavailable.",
    registers,
    async collect() {
      this.set(await countOnlineGateways(database).catch(() => Number.NaN));
    },
  });
}
