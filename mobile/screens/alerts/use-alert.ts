import { type Alert, SECOND_MS } from "@sillwatch/contract";
import { isDeliveryPending } from "@/domain/alerts";
import { type Resource, useResource } from "@/screens/hooks/use-resource";
import { alertsApi, useGetAlertQuery } from "@/store/api/alerts-api";

const DELIVERY_POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Polls while a delivery is pending, because no realtime message reports deliveries. */
export function useAlert(alertId: string): Resource<Alert> {
  const query = useGetAlertQuery({ alertId });
  const resource = useResource(query);
  const isPending = resource.data?.deliveries.some(isDeliveryPending);
  alertsApi.endpoints.getAlert.useQuerySubscription(
    { alertId },
    { pollingInterval: isPending ? DELIVERY_POLL_INTERVAL_MS : 0 },
  );
  return resource;
}
