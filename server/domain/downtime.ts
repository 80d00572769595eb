import { GATEWAY_OFFLINE_AFTER_MS, SECOND_MS } from "@sillwatch/contract";
import type { EpochMs } from "./time";

/** A longer gap between sweeps means that no process was there to receive heartbeats. */
const DOWNTIME_GAP_MS = 90 * SECOND_MS;

export type Downtime = { startsAt: EpochMs; endsAt: EpochMs };

/** `downtimes` holds those after the heartbeat cutoff, newest first. */
export type SweepState = { lastSweepAt: EpochMs; downtimes: Downtime[] };

/** How long gateways take to reconnect and send their backlogs after a downtime. */
export const RECOVERY_PERIOD_MS = 90 * SECOND_MS;

export function isRecovering({ lastSweepAt, downtimes }: SweepState): boolean {
  return downtimes.some(({ endsAt }) => lastSweepAt - endsAt < RECOVERY_PERIOD_MS);
}

export function recordSweep(previous: SweepState, now: EpochMs): SweepState {
  const downtimes =
    now - previous.lastSweepAt > DOWNTIME_GAP_MS
      ? [{ startsAt: previous.lastSweepAt, endsAt: now }, ...previous.downtimes]
      : previous.downtimes;
  const pastDowntimes = downtimes.filter(({ startsAt }) => startsAt < now);
  const cutoff = getHeartbeatCutoff(pastDowntimes, now);
  return { lastSweepAt: now, downtimes: pastDowntimes.filter(({ endsAt }) => endsAt > cutoff) };
}

/** Returns the time since which the service has been up for GATEWAY_OFFLINE_AFTER_MS in total. */
export function getHeartbeatCutoff(downtimes: readonly Downtime[], now: EpochMs): EpochMs {
  let cutoff = now - GATEWAY_OFFLINE_AFTER_MS;
  for (const { startsAt, endsAt } of downtimes) {
    if (endsAt > cutoff) cutoff -= endsAt - startsAt;
  }
  return cutoff;
}
