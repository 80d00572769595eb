import { weakMapMemoize } from "@reduxjs/toolkit";
import { type Alert, type Dashboard, type HomeEvent, SECOND_MS } from "@sillwatch/contract";
import { isDeliveryPending } from "@/domain/alerts";
import { findCachedAlert } from "@/domain/cached-alert";
import { type Resource, useResource } from "@/screens/hooks/use-resource";
import { alertsApi, useGetAlertQuery } from "@/store/api/alerts-api";
import type { Snapshot } from "@/store/slices/offline-cache-slice";

const DELIVERY_POLL_INTERVAL_MS = 2 * SECOND_MS;

const findAlertSnapshot = weakMapMemoize(
  (
    dashboard: Snapshot<Dashboard> | undefined,
    history: Snapshot<HomeEvent[]> | undefined,
    alertId: string,
  ): Snapshot<Alert> | undefined => {
    if (!dashboard) return undefined;
    const alert = findCachedAlert(alertId, dashboard.data, history?.data ?? []);
    return alert && { data: alert, updatedAtMs: dashboard.updatedAtMs };
  },
);

/** Polls while a delivery is pending, because no realtime message reports deliveries. */
export function useAlert(alertId: string, homeId: string | undefined): Resource<Alert> {
  const query = useGetAlertQuery({ alertId });
  const resource = useResource(query, (cache) =>
    findAlertSnapshot(cache[`dashboard/${homeId}`], cache[`history/${homeId}`], alertId),
  );
  const isPending = resource.data?.deliveries.some(isDeliveryPending);
  alertsApi.endpoints.getAlert.useQuerySubscription(
    { alertId },
    { pollingInterval: isPending ? DELIVERY_POLL_INTERVAL_MS : 0 },
  );
  return resource;
}
