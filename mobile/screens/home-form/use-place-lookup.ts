import type { Place } from "@sillwatch/contract";
import { usePorts } from "@/composition/PortsProvider";
import type { CallOutcome } from "@/domain/call-outcome";
import { formatPosition, mergePlaces } from "@/domain/places";
import type { Position } from "@/domain/ports/Locator";
import { awaitOutcome } from "@/screens/hooks/use-write";
import { useSearchPlacesMutation } from "@/store/api/homes-api";

type PlaceLookup = {
  /** Returns `position` with the name of the nearest town and its time zone. */
  findByPosition(position: Position): Promise<CallOutcome<Place[]>>;
  /** Combines the matches of the phone's geocoder and of the server's list of towns. */
  findByText(text: string): Promise<CallOutcome<Place[]>>;
};

export function usePlaceLookup(): PlaceLookup {
  const { locator } = usePorts();
  const [searchPlaces] = useSearchPlacesMutation();

  function findByPosition(position: Position): Promise<CallOutcome<Place[]>> {
    return awaitOutcome(searchPlaces({ q: formatPosition(position) }));
  }

  async function geocodeText(text: string): Promise<Place[]> {
    const positions = await locator.geocode(text);
    const outcomes = await Promise.all(positions.map(findByPosition));
    return outcomes.flatMap((outcome) => (outcome.kind === "accepted" ? outcome.data : []));
  }

  async function findByText(text: string): Promise<CallOutcome<Place[]>> {
    const [geocodedPlaces, outcome] = await Promise.all([
      geocodeText(text),
      awaitOutcome(searchPlaces({ q: text })),
    ]);
    if (outcome.kind !== "accepted") return outcome;
    return { kind: "accepted", data: mergePlaces(geocodedPlaces, outcome.data) };
  }

  return { findByPosition, findByText };
}
