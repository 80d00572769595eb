import type { Dashboard, HomeSummary } from "@sillwatch/contract";
import { type Resource, useResource } from "@/screens/hooks/use-resource";
import { selectHomesQuery, useGetDashboardQuery, useGetHomesQuery } from "@/store/api/homes-api";
import { useAppSelector } from "@/store/hooks";

export function useHomes(): Resource<HomeSummary[]> {
  return useResource(useGetHomesQuery(), (cache) => cache.homes);
}

export function useDashboard(
  homeId: string,
  options?: { pollingInterval?: number },
): Resource<Dashboard> {
  const query = useGetDashboardQuery({ homeId }, options);
  return useResource(query, (cache) => cache[`dashboard/${homeId}`]);
}

/** Returns one home of the list. Unlike `useDashboard`, it does not render on sensor updates. */
export function useHomeSummary(homeId: string | undefined): HomeSummary | undefined {
  return useAppSelector((state) => {
    const homes = selectHomesQuery(state).data ?? state.offlineCache.homes?.data;
    return homes?.find(({ id }) => id === homeId);
  });
}
