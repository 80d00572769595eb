import {
  type Alert,
  type Dashboard,
  type DeliveryReport,
  type Home,
  type HomeEvent,
  SECOND_MS,
} from "@sillwatch/contract";
import { isAcknowledgementOverdue } from "@/domain/acknowledgement";
import { isFuture } from "@/domain/protection";

/** `stopping` and `stopOverdue` mean that a silence or disarm is unacknowledged. */
export type SirenState = "sounding" | "stopping" | "stopOverdue" | "ended" | "none";

export type AlertGroup = { id: string; latestEvent: HomeEvent; sensorNames: string[] };

export function getSirenState(alert: Alert, home: Home | undefined, nowMs: number): SirenState {
  if (!alert.alarm) return "none";
  if (alert.sirenActive && isFuture(alert.sirenUntil, nowMs)) return "sounding";

  const disarmPendingSince = home?.armState === "disarmed" ? home.armPendingSince : null;
  const pendingSince = alert.gateway?.silencePendingSince ?? disarmPendingSince;
  if (!pendingSince || nowMs >= getLatestSirenTimeoutMs(alert, home)) return "ended";
  return isAcknowledgementOverdue(pendingSince, nowMs) ? "stopOverdue" : "stopping";
}

/** An unacknowledged silence stops mattering once the siren must have timed out. */
export function isSilencePending({ home, gateway }: Dashboard, nowMs: number): boolean {
  if (!gateway?.silencePendingSince) return false;
  return nowMs < Date.parse(gateway.silencePendingSince) + home.sirenSeconds * SECOND_MS;
}

export function isNotified({ push, mail }: DeliveryReport): boolean {
  return push === "sent" || mail === "sent";
}

export function isDeliveryPending({ push, mail }: DeliveryReport): boolean {
  return push === "pending" || mail === "pending";
}

/** Groups `events`, which are newest first. An alert without an incident is its own group. */
export function groupByIncident(events: HomeEvent[]): AlertGroup[] {
  const groups = new Map<string, AlertGroup>();
  for (const event of events) {
    const id = event.incidentId ?? event.id;
    const group = groups.get(id) ?? { id, latestEvent: event, sensorNames: [] };
    if (event.sensorName && !group.sensorNames.includes(event.sensorName)) {
      group.sensorNames.push(event.sensorName);
    }
    groups.set(id, group);
  }
  return [...groups.values()];
}

/** An upper bound: the siren of an entry door starts one entry delay after its event. */
function getLatestSirenTimeoutMs(alert: Alert, home: Home | undefined): number {
  const { occurredAt } = alert.incidentEvents[0] ?? alert;
  return Date.parse(occurredAt) + (alert.sirenSeconds + (home?.entryDelaySeconds ?? 0)) * SECOND_MS;
}
