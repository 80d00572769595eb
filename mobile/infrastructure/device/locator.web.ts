import { SECOND_MS } from "@sillwatch/contract";
import type { Locator, Position, PositionResult } from "@/domain/ports/Locator";

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

export const locator: Locator = {
  getCurrentPosition(): Promise<PositionResult> {
    return new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ status: "found", position: { lat: coords.latitude, lon: coords.longitude } }),
        (error) =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? "denied" : "unavailable" }),
        { timeout: POSITION_TIMEOUT_MS },
      );
    });
  },

  /** Browsers have no geocoder. */
  async geocode(): Promise<Position[]> {
    return [];
  },
};
