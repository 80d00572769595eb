import { type EpochMs, getEarliestTime } from "../time";
import { isCommandExpired, removeCommands } from "./commands";
import { createDecision, type Decision } from "./decision";
import { detectOfflineGateway, queueDueOfflineMail } from "./gateway-health";
import { expireEntryDelay } from "./intrusion";
import { detectLostSensor, getLostDueAt } from "./sensor-health";
import { getSirenUntil } from "./siren";
import type { HomeState } from "./state";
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

/** Sets each record's `dueAt` to the first time at which a sweep would change it. */
export function scheduleDeadlines({ home, sensors }: HomeState): void {
  home.dueAt = getEarliestTime([
    home.entryDelay?.until ?? null,
    home.sirenAlertId === null ? null : home.sirenTimeoutAt,
    home.watchOverPausedUntil,
    home.deferredOfflineMail?.dueAt ?? null,
  ]);
  for (const sensor of sensors) {
    const inactivityDueAt = getInactivityDueAt(home, sensor);
    // The quiet period must be exceeded, not only reached.
    const inactivityAlertAt = inactivityDueAt === null ? null : inactivityDueAt + 1;
    sensor.dueAt = getEarliestTime([getLostDueAt(sensor), inactivityAlertAt]);
  }
}
