import type { ServiceContext } from "../context";

/** Returns the function that unsubscribes. */
export function watchWeatherSource(_context: ServiceContext): () => void {
  return () => {};
}
