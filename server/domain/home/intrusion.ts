import { SECOND_MS } from "@sillwatch/contract";
import type { ArmedPeriod } from "./arm-history";
import { type Decision, queueNotice } from "./decision";
import { raiseAlarm } from "./siren";
import type { EventRecord, SensorRecord } from "./state";
import { wasWatchOverAt } from "./watch-over";

/** Decides whether a detection alarms. `armedPeriod` is the one that contains its own time. */
export function evaluateDetection(
  decision: Decision,
  sensor: SensorRecord,
  event: EventRecord,
  armedPeriod: ArmedPeriod | null,
): void {
  if (armedPeriod === null || wasWatchOverAt(sensor, event.occurredAt)) return;

  const { exitDelayUntil } = armedPeriod;
  if (sensor.entryDoor && exitDelayUntil !== null && event.occurredAt < exitDelayUntil) return;

  if (event.type === "close") queueNotice(decision, event);
  else if (sensor.entryDoor && event.type !== "impact")
    startEntryDelay(decision, event, armedPeriod);
  else raiseAlarm(decision, event, event.occurredAt);
}

/** Turns the event that started the entry delay into an alarm once the delay has passed. */
export function expireEntryDelay(decision: Decision): void {
  const { home } = decision.state;
  if (home.entryDelay === null || home.entryDelay.until > decision.now) return;

  const event = { ...home.entryDelay.event };
  raiseAlarm(decision, event, home.entryDelay.until);
  decision.escalatedEvents.push(event);
  home.entryDelay = null;
}

function startEntryDelay(decision: Decision, event: EventRecord, armedPeriod: ArmedPeriod): void {
  const { home } = decision.state;
  const until = event.occurredAt + home.entryDelaySeconds * SECOND_MS;
  if (armedPeriod.disarmedAt !== null && armedPeriod.disarmedAt < until) return;

  if (until <= decision.now) raiseAlarm(decision, event, until);
  else if (home.entryDelay === null || until < home.entryDelay.until) {
    home.entryDelay = { event, until };
  }
}
