import { MINUTE_MS, type Place, type RouteInput } from "@sillwatch/contract";
import { parseCoordinates } from "../../domain/places/parse-coordinates";
import { PlaceSearchProcess } from "../../infrastructure/places/PlaceSearchProcess";

const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

const searchProcess = new PlaceSearchProcess(IDLE_TIMEOUT_MS);

export async function searchPlaces({ q }: RouteInput<"GET /places">): Promise<{ places: Place[] }> {
  return { places: await searchProcess.findPlaces(parseCoordinates(q) ?? q) };
}
