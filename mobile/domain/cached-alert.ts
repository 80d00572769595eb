import { type Alert, type Dashboard, type HomeEvent, isAlert } from "@sillwatch/contract";
import { insertEvent } from "@/domain/events";
import { applyGateway } from "@/domain/patches/patch-alert";

/** Builds an alert, without its deliveries, from a home's cached dashboard and history. */
export function findCachedAlert(
  alertId: string,
  { home, gateway, sensors, alerts, serverTime }: Dashboard,
  history: HomeEvent[],
): Alert | undefined {
  // Other detections are excluded, because an entry delay may have made them alarms since.
  const events = history.filter(isAlert).reduce(insertEvent, alerts);
  const event = events.find(({ id }) => id === alertId);
  if (!event) return undefined;

  const alert: Alert = {
    ...event,
    homeName: home.name,
    timezone: home.timezone,
    sirenSeconds: home.sirenSeconds,
    sirenActive: false,
    sirenUntil: null,
    gateway: null,
    sensor: sensors.find(({ id }) => id === event.sensorId) ?? null,
    incidentEvents: events.filter(
      ({ alarm, incidentId }) => alarm && incidentId === event.incidentId,
    ),
    deliveries: [],
    serverTime,
  };
  return gateway ? applyGateway(alert, gateway) : alert;
}
