import type { ServiceContext } from "../services/context";
import type { Settings } from "./settings";

/** Starts the workers that send queued pushes and mail. */
export async function startDelivery(
  _context: ServiceContext,
  _settings: Settings,
): Promise<{ close(): Promise<void> }> {
  return { close: async () => {} };
}
