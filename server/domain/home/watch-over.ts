import { HOUR_MS } from "@sillwatch/contract";
import { type EpochMs, toIsoDateTime } from "../time";
import { type Decision, queueNotice, recordEvent } from "./decision";
import type { Actor, HomeRecord, SensorRecord } from "./state";

export function wasWatchOverAt(sensor: SensorRecord, time: EpochMs): boolean {
  const isWatchOver = sensor.watchOverSince !== null;
  const hasChangedSince = sensor.watchOverChangedAt !== null && sensor.watchOverChangedAt > time;
  return hasChangedSince ? !isWatchOver : isWatchOver;
}

/** Returns the end of the sensor's quiet period, or null if no alert can follow. */
export function getInactivityDueAt(home: HomeRecord, sensor: SensorRecord): EpochMs | null {
  const { watchOverSince, lastActivityAt, inactivityAlert, watchOverHours } = sensor;
  if (watchOverSince === null || inactivityAlert || home.watchOverPausedUntil !== null) return null;
  return Math.max(watchOverSince, lastActivityAt ?? watchOverSince) + watchOverHours * HOUR_MS;
}

export function detectInactivity(decision: Decision, sensor: SensorRecord): void {
  const { home, gateway } = decision.state;
  const dueAt = getInactivityDueAt(home, sensor);
  if (dueAt === null || decision.now <= dueAt) return;

  const equipmentUnreachable =
    gateway?.status !== "online" || sensor.status === "lost" || sensor.status === "pairing";
  const event = recordEvent(decision, "inactivity", {
    sensor,
    details: { quietHours: sensor.watchOverHours, equipmentUnreachable },
  });
  sensor.inactivityAlert = { eventId: event.id, occurredAt: event.occurredAt };
  queueNotice(decision, event);
}

/** Ends an inactivity alert, unless the activity at `occurredAt` is itself older than the period. */
export function resolveInactivity(
  decision: Decision,
  sensor: SensorRecord,
  occurredAt: EpochMs,
): void {
  const alert = sensor.inactivityAlert;
  if (!alert || occurredAt + sensor.watchOverHours * HOUR_MS < decision.now) return;

  sensor.inactivityAlert = null;
  const details = { inactivityEventId: alert.eventId };
  queueNotice(decision, recordEvent(decision, "activityResumed", { sensor, occurredAt, details }));
}

export function pauseWatchOver(decision: Decision, actor: Actor, until: EpochMs): void {
  const { home } = decision.state;
  if (home.watchOverPausedUntil === until) return;

  home.watchOverPausedUntil = until;
  const details = { pausedUntil: toIsoDateTime(until) };
  queueNotice(decision, recordEvent(decision, "watchOverPaused", { actor, details }));
}

/** Ends the pause and restarts every quiet period. `actor` is null when the pause expired. */
export function resumeWatchOver(decision: Decision, actor: Actor | null): void {
  const { home, sensors } = decision.state;
  if (home.watchOverPausedUntil === null) return;

  const occurredAt = Math.min(home.watchOverPausedUntil, decision.now);
  home.watchOverPausedUntil = null;
  for (const sensor of sensors.filter(({ watchOverSince }) => watchOverSince !== null)) {
    sensor.watchOverSince = occurredAt;
    sensor.inactivityAlert = null;
  }
  queueNotice(decision, recordEvent(decision, "watchOverResumed", { actor, occurredAt }));
}
