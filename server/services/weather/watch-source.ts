import type { Adapters } from "../../domain/ports/Adapters";
import { incrementWeatherGeneration } from "../../infrastructure/postgres/queries/weather-claims";
import type { ServiceContext } from "../context";

/** The adapters whose weather source has requested a refresh that is not stored yet. */
const pendingRequests = new WeakSet<Adapters>();

/** Returns the function that unsubscribes. */
export function watchWeatherSource({ adapters, log }: ServiceContext): () => void {
  // A faulty weather source must not stop the server from starting or from draining.
  function callSource<Result>(call: () => Result): Result | undefined {
    try {
      return call();
    } catch (error) {
      log.error({ err: error }, "weather.watch failed");
      return undefined;
    }
  }

  const unsubscribe = callSource(() =>
    adapters.weather?.watch?.(() => pendingRequests.add(adapters)),
  );
  return () => callSource(() => unsubscribe?.());
}

/**
 * Makes every home due if the source has asked for that. The sweep calls it, so a burst of requests
 * costs one round, and a request outlasts a database outage.
 */
export async function storeRefreshRequest({ adapters, database }: ServiceContext): Promise<void> {
  if (!pendingRequests.delete(adapters)) return;
  try {
    await incrementWeatherGeneration(database);
  } catch (error) {
    pendingRequests.add(adapters);
    throw error;
  }
}
