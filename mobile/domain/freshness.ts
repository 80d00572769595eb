/** `updating` data is cached and unconfirmed; `offline` data could not be refreshed. */
export type Freshness = "live" | "updating" | "offline";

export type ConnectionStatus = {
  isServerReachable: boolean;
  isRealtimeReady: boolean;
  /** Device time. A response from before it may lack changes that no message delivered. */
  resyncStartedAtMs: number;
};

export type FetchStatus = { fulfilledTimeStamp?: number; error?: unknown };

export function getFreshness(fetch: FetchStatus, connection: ConnectionStatus): Freshness {
  if (!connection.isServerReachable || fetch.error) return "offline";
  const isCurrent =
    fetch.fulfilledTimeStamp !== undefined &&
    fetch.fulfilledTimeStamp >= connection.resyncStartedAtMs;
  return isCurrent && connection.isRealtimeReady ? "live" : "updating";
}
