import { useState } from "react";
import type { Resource } from "@/screens/hooks/use-resource";

/** `refreshing` covers only a refetch that the user asked for, not one in the background. */
export function useRefresh(resource?: Resource<unknown>): {
  refreshing: boolean;
  onRefresh(): Promise<void>;
} {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    await resource?.refetch();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
