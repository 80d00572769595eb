/** `updating` data is cached and unconfirmed; `offline` data could not be refreshed. */
export type Freshness = "live" | "updating" | "offline";

type QuerySync = { latestRequestId: string; isConfirmed: boolean };

export type ConnectionStatus = {
  isServerReachable: boolean;
  isRealtimeReady: boolean;
  /**
   * The queries requested since the last resync, by cache key. The response to an earlier request
   * may lack changes that no message delivered, however late it arrives.
   */
  querySyncs: Record<string, QuerySync>;
};

export type FetchStatus = { requestId?: string; fulfilledTimeStamp?: number; error?: unknown };

export function getFreshness(fetch: FetchStatus, connection: ConnectionStatus): Freshness {
  if (!connection.isServerReachable || fetch.error) return "offline";
  if (!connection.isRealtimeReady || fetch.fulfilledTimeStamp === undefined) return "updating";
  const sync = Object.values(connection.querySyncs).find(
    ({ latestRequestId }) => latestRequestId === fetch.requestId,
  );
  return sync?.isConfirmed ? "live" : "updating";
}
