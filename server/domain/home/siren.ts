import { CHANNELS, SECOND_MS } from "@sillwatch/contract";
import type { EpochMs } from "../time";
import { findCommand, queueCommand, removeCommands, SILENCE_COMMAND_KEY } from "./commands";
import { type Decision, queueNotice, recordEvent } from "./decision";
import type { Actor, EventRecord, HomeRecord, Incident } from "./state";

/** Enough to group a backlog's alarms while they arrive interleaved with live ones. */
const RECENT_INCIDENT_COUNT = 3;

/** Returns when the sounding siren stops, or null if it is not sounding at `now`. */
export function getSirenUntil(home: HomeRecord, now: EpochMs): EpochMs | null {
  const { sirenAlertId, sirenTimeoutAt } = home;
  return sirenAlertId !== null && sirenTimeoutAt !== null && sirenTimeoutAt > now
    ? sirenTimeoutAt
    : null;
}

/** Makes `event` an alarm whose siren time counts from `startsAt`, and notifies the members. */
export function raiseAlarm(decision: Decision, event: EventRecord, startsAt: EpochMs): void {
  const { home } = decision.state;
  const timeoutAt = startsAt + home.sirenSeconds * SECOND_MS;
  const silencedAt =
    home.silencedAt !== null && home.silencedAt > startsAt ? home.silencedAt : null;
  const endsAt = Math.min(timeoutAt, silencedAt ?? timeoutAt);

  const incident = home.recentIncidents.find(
    (recent) => startsAt < recent.endsAt && endsAt >= recent.startsAt,
  ) ?? { id: event.id, startsAt, endsAt, eventTypes: [] };
  const isFirstOfType = !incident.eventTypes.includes(event.type);
  saveIncident(home, {
    id: incident.id,
    startsAt: Math.min(incident.startsAt, startsAt),
    endsAt: Math.max(incident.endsAt, endsAt),
    eventTypes: isFirstOfType ? [...incident.eventTypes, event.type] : incident.eventTypes,
  });
  event.incidentId = incident.id;

  // Mail switches are per event type; delivery then sends each member one mail an incident.
  queueNotice(decision, event, isFirstOfType ? CHANNELS : ["push"]);

  const sirenUntil = getSirenUntil(home, decision.now);
  if (endsAt > decision.now && (sirenUntil === null || endsAt >= sirenUntil)) {
    home.sirenAlertId = event.id;
    home.sirenTimeoutAt = endsAt;
    removeCommands(decision, ({ key }) => key === SILENCE_COMMAND_KEY);
  }
}

/** Silences the siren and leaves the home armed. Works with the gateway offline. */
export function silenceSiren(decision: Decision, actor: Actor): void {
  const { home, gateway } = decision.state;
  if (getSirenUntil(home, decision.now) !== null) {
    stopSiren(decision);
    queueSilenceCommand(decision);
    queueNotice(decision, recordEvent(decision, "sirenSilenced", { actor }));
  } else if (findCommand(gateway, SILENCE_COMMAND_KEY)?.error) {
    queueSilenceCommand(decision);
  }
}

export function stopSiren({ state: { home }, now }: Decision): void {
  home.sirenAlertId = null;
  home.silencedAt = now;
  home.recentIncidents = home.recentIncidents.map((incident) => ({
    ...incident,
    endsAt: Math.min(incident.endsAt, now),
  }));
}

/** Does nothing once the gateway's siren has timed out. */
export function queueSilenceCommand(decision: Decision): void {
  const { sirenTimeoutAt } = decision.state.home;
  if (sirenTimeoutAt !== null && sirenTimeoutAt > decision.now) {
    queueCommand(decision, SILENCE_COMMAND_KEY, { cmd: "silence" }, sirenTimeoutAt);
  }
}

/** Keeps `incident` and the others that end last, so a backlog never evicts the sounding one. */
function saveIncident(home: HomeRecord, incident: Incident): void {
  const otherIncidents = home.recentIncidents
    .filter(({ id }) => id !== incident.id)
    .sort((left, right) => right.endsAt - left.endsAt);
  home.recentIncidents = [incident, ...otherIncidents].slice(0, RECENT_INCIDENT_COUNT);
}
