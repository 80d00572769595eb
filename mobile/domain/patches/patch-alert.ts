import type { Alert, Gateway, HomeEvent } from "@sillwatch/contract";
import { applyEventUpdate, insertEvent } from "@/domain/events";
import type { RealtimeMessage } from "@/domain/ports/Realtime";

export function patchAlert(alert: Alert, { name, payload }: RealtimeMessage): Alert {
  switch (name) {
    case "gateway:status":
      return payload.homeId === alert.homeId ? applyGateway(alert, payload) : alert;
    case "sensor:update":
      return payload.id === alert.sensorId ? { ...alert, sensor: payload } : alert;
    case "event:new":
    case "event:update":
      return applyEvent(applyEventUpdate(alert, payload), payload);
    default:
      return alert;
  }
}

export function applyGateway(alert: Alert, gateway: Gateway): Alert {
  const sirenActive =
    gateway.sirenActive &&
    [alert, ...alert.incidentEvents].some(({ id }) => id === gateway.sirenAlertId);
  return { ...alert, gateway, sirenActive, sirenUntil: sirenActive ? gateway.sirenUntil : null };
}

function applyEvent(alert: Alert, event: HomeEvent): Alert {
  if (event.incidentId === null || event.incidentId !== alert.incidentId) return alert;
  const incidentEvents = insertEvent(alert.incidentEvents, event).map((incidentEvent) =>
    applyEventUpdate(incidentEvent, event),
  );
  const updatedAlert = { ...alert, incidentEvents };
  // The gateway's status can name `event` as its siren's alarm before `event` itself arrives.
  return alert.gateway?.sirenAlertId === event.id
    ? applyGateway(updatedAlert, alert.gateway)
    : updatedAlert;
}
