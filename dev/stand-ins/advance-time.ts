import { setTimeout as sleep } from "node:timers/promises";
import { HEARTBEAT_INTERVAL_MS, SECOND_MS } from "@sillwatch/contract";
import type { AdjustableClock } from "./clocks";
import type { StandInGateway } from "./gateway/StandInGateway";

export type Simulation = {
  clock: AdjustableClock;
  gateways: readonly StandInGateway[];
  sweep(): Promise<void>;
};

/**
 * Advances the clock by `durationMs` in one-minute steps, with heartbeats and a sweep after each,
 * so that the server sees neither offline gateways nor downtime of its own.
 */
export async function advanceTime(simulation: Simulation, durationMs: number): Promise<void> {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= HEARTBEAT_INTERVAL_MS) {
    simulation.clock.advance(Math.min(remainingMs, HEARTBEAT_INTERVAL_MS));
    await Promise.all(simulation.gateways.map(flushWithinRateLimit));
    await simulation.sweep();
  }
}

/** The rate limit counts real minutes, so many simulated hours can exhaust it. */
async function flushWithinRateLimit(gateway: StandInGateway): Promise<void> {
  while ((await gateway.flush()) === "throttled") await sleep(SECOND_MS);
}
