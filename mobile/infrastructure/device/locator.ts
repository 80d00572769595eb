import { SECOND_MS } from "@sillwatch/contract";
import * as Location from "expo-location";
import pTimeout from "p-timeout";
import type { Locator, Position, PositionResult } from "@/domain/ports/Locator";

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

export const locator: Locator = {
  async getCurrentPosition(): Promise<PositionResult> {
    try {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (!granted) return { status: "denied" };
      // getCurrentPositionAsync has no timeout option, and can wait indefinitely indoors.
      const location = await pTimeout(
        Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }),
        { milliseconds: POSITION_TIMEOUT_MS },
      );
      return { status: "found", position: toPosition(location.coords) };
    } catch {
      return { status: "unavailable" };
    }
  },

  async geocode(address): Promise<Position[]> {
    // Android's geocoder rejects without the location permission; the server's search remains.
    const matches = await Location.geocodeAsync(address).catch(() => []);
    return matches.map(toPosition);
  },
};

function toPosition(coordinates: { latitude: number; longitude: number }): Position {
  return { lat: coordinates.latitude, lon: coordinates.longitude };
}
