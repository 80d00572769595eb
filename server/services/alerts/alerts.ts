import type { Alert } from "@sillwatch/contract";
import { getSirenUntil, silenceSiren } from "../../domain/home/siren";
import { RefusalError } from "../../domain/RefusalError";
import { toIsoDateTime } from "../../domain/time";
import { toGateway, toSensor } from "../../domain/views/home-view";
import type { Database } from "../../infrastructure/postgres/database";
import { findEvent, listIncidentEvents } from "../../infrastructure/postgres/queries/alerts";
import type { EventRow } from "../../infrastructure/postgres/queries/events";
import type { HomeCaller } from "../access";
import type { ServiceContext } from "../context";
import { localizeEvent } from "../history/localize-event";
import { getHomeState, updateHome } from "../homes/home-state";
import { listAlertDeliveries } from "../notifications/alert-deliveries";

const MAX_INCIDENT_EVENT_COUNT = 20;

export async function getAlert(
  context: ServiceContext,
  { homeId, language }: HomeCaller,
  { alertId }: { alertId: string },
): Promise<Alert> {
  const { database, clock } = context;
  const event = await getEvent(database, alertId);
  const { incidentId, sensorId } = event;
  const [state, incidentEvents, deliveries] = await Promise.all([
    getHomeState(context, homeId),
    incidentId ? listIncidentEvents(database, incidentId, MAX_INCIDENT_EVENT_COUNT) : [],
    listAlertDeliveries(context, event),
  ]);

  const now = clock.now();
  const { home, gateway, sensors } = state;
  const sensor = sensors.find(({ id }) => id === sensorId);
  const isOngoing = home.recentIncidents.some(
    ({ id, endsAt }) => id === incidentId && endsAt > now,
  );
  const sirenUntil = isOngoing ? getSirenUntil(home, now) : null;
  return {
    ...localizeEvent(event, language),
    homeName: home.name,
    timezone: home.timezone,
    sirenActive: sirenUntil !== null,
    sirenUntil: toIsoDateTime(sirenUntil),
    sirenSeconds: home.sirenSeconds,
    gateway: gateway && toGateway(home, gateway, now),
    sensor: sensor ? toSensor(state, sensor) : null,
    incidentEvents: incidentEvents.map((row) => localizeEvent(row, language)),
    deliveries,
    serverTime: toIsoDateTime(now),
  };
}

/** Silences the home's siren, even if a later incident than the alert's is sounding it. */
export async function silenceAlert(
  context: ServiceContext,
  caller: HomeCaller,
  input: { alertId: string },
): Promise<Alert> {
  await updateHome(context, caller.homeId, (decision) => silenceSiren(decision, caller));
  return getAlert(context, caller, input);
}

export async function getEvent(database: Database, eventId: string): Promise<EventRow> {
  const event = await findEvent(database, eventId);
  if (!event) throw new RefusalError("alertNotFound");
  return event;
}
