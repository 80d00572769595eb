import { type EpochMs, getEarliestTime } from "../time";
import { isCommandExpired, removeCommands } from "./commands";
import { createDecision, type Decision } from "./decision";
import { detectOfflineGateway, queueDueOfflineMail } from "./gateway-health";
import { expireEntryDelay } from "./intrusion";
import { detectLostSensor, getLostDueAt } from "./sensor-health";
import { getSirenUntil } from "./siren";
import type { HomeState } from "./state";
import { getStateChanges, type StateChanges } from "./state-changes";
import { detectInactivity, getInactivityDueAt, resumeWatchOver } from "./watch-over";

/**
 * Starts a decision with the home's expired timers applied, so that no input depends on whether
 * the sweep ran first: a disarm after the entry delay still raises the alarm.
 */
export function beginDecision(state: HomeState, now: EpochMs, createId: () => string): Decision {
  const decision = createDecision(state, now, createId);
  const { home } = decision.state;
  expireEntryDelay(decision);
  if (getSirenUntil(home, now) === null) home.sirenAlertId = null;
  if (home.watchOverPausedUntil !== null && home.watchOverPausedUntil <= now) {
    resumeWatchOver(decision, null);
  }
  removeCommands(decision, (command) => isCommandExpired(command, now));
  return decision;
}

export function superviseGateway(decision: Decision, heartbeatCutoff: EpochMs): void {
  detectOfflineGateway(decision, heartbeatCutoff);
  queueDueOfflineMail(decision);
}

export function superviseSensors(decision: Decision): void {
  for (const sensor of decision.state.sensors) {
    detectLostSensor(decision, sensor);
    detectInactivity(decision, sensor);
  }
}

/** Follows the last rule of a decision, and returns the records to store. */
export function endDecision(decision: Decision): StateChanges {
  scheduleDeadlines(decision);
  return getStateChanges(decision);
}

/** Sets each record's `dueAt` to no later than the first time at which a sweep would change it. */
function scheduleDeadlines({ state: { home, sensors }, now }: Decision): void {
  const homeDeadline = getEarliestTime([
    home.entryDelay?.until ?? null,
    home.sirenAlertId === null ? null : home.sirenTimeoutAt,
    home.watchOverPausedUntil,
    home.deferredOfflineMail?.dueAt ?? null,
  ]);
  home.dueAt = getDueAt(homeDeadline, home.dueAt, now);
  for (const sensor of sensors) {
    const inactivityDueAt = getInactivityDueAt(home, sensor);
    // The quiet period must be exceeded, not only reached.
    const inactivityAlertAt = inactivityDueAt === null ? null : inactivityDueAt + 1;
    const sensorDeadline = getEarliestTime([getLostDueAt(sensor), inactivityAlertAt]);
    sensor.dueAt = getDueAt(sensorDeadline, sensor.dueAt, now);
  }
}

/**
 * Keeps `storedDueAt` while it lies in the second half of the wait for `deadline`, because each
 * report postpones a deadline, and changing the indexed value costs more than one early sweep.
 */
function getDueAt(
  deadline: EpochMs | null,
  storedDueAt: EpochMs | null,
  now: EpochMs,
): EpochMs | null {
  if (deadline === null || storedDueAt === null) return deadline;
  return storedDueAt < deadline && storedDueAt > (now + deadline) / 2 ? storedDueAt : deadline;
}
