import { type Alert, SECOND_MS } from "@sillwatch/contract";
import { useMemo } from "react";
import { isDeliveryPending } from "@/domain/alerts";
import { findCachedAlert } from "@/domain/cached-alert";
import { type Resource, useResource } from "@/screens/hooks/use-resource";
import { alertsApi, useGetAlertQuery } from "@/store/api/alerts-api";
import { useAppSelector } from "@/store/hooks";
import type { Snapshot } from "@/store/slices/offline-cache-slice";

const DELIVERY_POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Polls while a delivery is pending, because no realtime message reports deliveries. */
export function useAlert(alertId: string, homeId: string | undefined): Resource<Alert> {
  const query = useGetAlertQuery({ alertId });
  const snapshot = useAlertSnapshot(alertId, homeId);
  const resource = useResource(query, () => snapshot);
  const isPending = resource.data?.deliveries.some(isDeliveryPending);
  alertsApi.endpoints.getAlert.useQuerySubscription(
    { alertId },
    { pollingInterval: isPending ? DELIVERY_POLL_INTERVAL_MS : 0 },
  );
  return resource;
}

function useAlertSnapshot(
  alertId: string,
  homeId: string | undefined,
): Snapshot<Alert> | undefined {
  const dashboard = useAppSelector(({ offlineCache }) => offlineCache[`dashboard/${homeId}`]);
  const history = useAppSelector(({ offlineCache }) => offlineCache[`history/${homeId}`]?.data);

  return useMemo(() => {
    if (!dashboard) return undefined;
    const alert = findCachedAlert(alertId, dashboard.data, history ?? []);
    return alert && { data: alert, updatedAtMs: dashboard.updatedAtMs };
  }, [alertId, dashboard, history]);
}
