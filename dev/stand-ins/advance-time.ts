import { HEARTBEAT_INTERVAL_MS } from "@sillwatch/contract";
import type { AdjustableClock } from "./clocks";
import type { StandInGateway } from "./gateway/StandInGateway";

export type Simulation = {
  clock: AdjustableClock;
  gateways: readonly StandInGateway[];
  sweep(): Promise<void>;
};

/**
 * Advances the clock by `durationMs` in one-minute steps, with heartbeats and a sweep after each,
 * so that the server sees neither offline gateways nor downtime of its own. `signal` ends it early.
 */
export async function advanceTime(
  simulation: Simulation,
  durationMs: number,
  signal?: AbortSignal,
): Promise<void> {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= HEARTBEAT_INTERVAL_MS) {
    if (signal?.aborted) return;
    simulation.clock.advance(Math.min(remainingMs, HEARTBEAT_INTERVAL_MS));
    await Promise.all(simulation.gateways.map((gateway) => gateway.flush()));
    await simulation.sweep();
  }
}
