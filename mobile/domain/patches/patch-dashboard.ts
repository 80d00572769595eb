import { type Dashboard, type HomeEvent, isAlert } from "@sillwatch/contract";
import { applyEventUpdate, insertEvent } from "@/domain/events";
import type { RealtimeMessage } from "@/domain/ports/Realtime";

export function patchDashboard(dashboard: Dashboard, message: RealtimeMessage): Dashboard {
  if (getHomeId(message) !== dashboard.home.id) return dashboard;
  const { name, payload } = message;
  switch (name) {
    case "arm:changed":
    case "home:update":
      return { ...dashboard, home: { ...dashboard.home, ...payload } };
    case "gateway:status":
      return { ...dashboard, gateway: payload };
    case "sensor:update":
      return { ...dashboard, sensors: upsertById(dashboard.sensors, payload) };
    case "warning:new":
      return { ...dashboard, warnings: upsertById(dashboard.warnings, payload) };
    case "event:new":
    case "event:update":
      return { ...dashboard, alerts: updateAlerts(dashboard.alerts, payload) };
    default:
      return dashboard;
  }
}

function getHomeId({ name, payload }: RealtimeMessage): string | undefined {
  return name === "arm:changed" || name === "home:update" ? payload.id : payload.homeId;
}

function upsertById<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  if (!items.some(({ id }) => id === item.id)) return [...items, item];
  return items.map((current) => (current.id === item.id ? item : current));
}

function updateAlerts(alerts: HomeEvent[], event: HomeEvent): HomeEvent[] {
  if (!isAlert(event)) return alerts;
  return insertEvent(alerts, event)
    .map((alert) => applyEventUpdate(alert, event))
    .filter((alert) => alert.reviewedAt === null);
}
