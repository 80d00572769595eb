import { useEffect } from "react";
import { usePushStatus } from "@/screens/hooks/use-push-status";
import { historyApi } from "@/store/api/history-api";
import { homesApi } from "@/store/api/homes-api";

/** Fills the offline cache of the open home, and asks for push once there is a home to hear from. */
export function useOpenHomeEffects(homeId: string): void {
  homesApi.endpoints.getDashboard.useQuerySubscription({ homeId });
  historyApi.endpoints.getHistory.useInfiniteQuerySubscription({ homeId });

  const { status, requestPermission } = usePushStatus();
  useEffect(() => {
    if (status === "undetermined") void requestPermission();
  }, [status, requestPermission]);
}
