import { type CallFailure, isAccessRefused, isCallFailure } from "@/domain/call-outcome";
import { type FetchStatus, type Freshness, getFreshness } from "@/domain/freshness";
import { useAppSelector } from "@/store/hooks";
import { selectServerOffsetMs } from "@/store/slices/clock-slice";
import type { OfflineCache, Snapshot } from "@/store/slices/offline-cache-slice";

/** Server data, with all that the screen shell needs to say how far it can be trusted. */
export type Resource<Data> = {
  data: Data | undefined;
  failure: CallFailure | undefined;
  freshness: Freshness;
  /** The server time at which `data` was last confirmed. Null while it is live or absent. */
  updatedAtMs: number | null;
  refetch(): unknown;
};

type QueryResult<Data> = FetchStatus & { currentData?: Data; refetch(): unknown };

/** Wraps the result of a query hook. `selectSnapshot` supplies the data until the query has any. */
export function useResource<Data>(
  query: QueryResult<Data>,
  selectSnapshot?: (cache: OfflineCache) => Snapshot<Data> | undefined,
): Resource<Data> {
  const freshness = useAppSelector(({ connection }) => getFreshness(query, connection));
  const data = useAppSelector(
    ({ offlineCache }) => query.currentData ?? selectSnapshot?.(offlineCache)?.data,
  );
  const updatedAtMs = useAppSelector((state) => {
    if (freshness === "live" || data === undefined) return null;
    const fetchedAtMs = (query.fulfilledTimeStamp ?? 0) + selectServerOffsetMs(state);
    return Math.max(fetchedAtMs, selectSnapshot?.(state.offlineCache)?.updatedAtMs ?? 0);
  });

  const failure = isCallFailure(query.error) ? query.error : undefined;
  const resource = { data, failure, freshness, updatedAtMs, refetch: query.refetch };
  const isGone = failure !== undefined && isAccessRefused(failure);
  return isGone ? { ...resource, data: undefined, updatedAtMs: null } : resource;
}
