import lookUpTimeZone from "@photostructure/tz-lookup";
import type { Place } from "@sillwatch/contract";
import { isKana } from "wanakana";
import { findNearestTown, type Position, type Town } from "../../domain/places/town";
import { loadMunicipalities, romanizeKana } from "./load-municipalities";
import { loadTownIndex } from "./load-towns";
import { MunicipalityIndex } from "./MunicipalityIndex";

/** Typed text, or typed coordinates. */
export type PlaceQuery = string | Position;

const MAX_RESULT_COUNT = 10;
const NEARBY_DISTANCE_KM = 50;

/** Tokyo is one city to its residents, but only a prefecture in the list of municipalities. */
const TOKYO_PATTERN = /^東京都?$/;

/** Holds the world's towns in memory. Only the search process constructs it. */
export class Gazetteer {
  readonly #townIndex = loadTownIndex();
  #municipalityIndex: MunicipalityIndex | undefined;

  findPlaces(query: PlaceQuery): Place[] {
    if (typeof query !== "string") return [this.#describePosition(query)];

    const text = query.normalize("NFKC").replace(TOKYO_PATTERN, "Tokyo");
    const japanesePlaces = /^\p{Script=Latin}/u.test(text) ? [] : this.#findMunicipalities(text);
    if (japanesePlaces.length > 0) return japanesePlaces;

    const latinText = isKana(text) ? `${romanizeKana(text)}, Japan` : text;
    return this.#townIndex.searchTowns(latinText).slice(0, MAX_RESULT_COUNT).map(toPlace);
  }

  #findMunicipalities(text: string): Place[] {
    this.#municipalityIndex ??= new MunicipalityIndex(loadMunicipalities(this.#townIndex.towns));
    return this.#municipalityIndex
      .searchMunicipalities(text)
      .slice(0, MAX_RESULT_COUNT)
      .map(({ town, placeName, prefectureName }) => ({
        ...toPlace(town),
        name: placeName,
        region: prefectureName,
      }));
  }

  #describePosition({ lat, lon }: Position): Place {
    const town = findNearestTown(this.#townIndex.towns, { lat, lon }, NEARBY_DISTANCE_KM);
    const names = town ? toPlace(town) : { name: `${lat}, ${lon}`, region: null, country: null };
    return { ...names, lat, lon, timezone: lookUpTimeZone(lat, lon) };
  }
}

function toPlace({ name, lat, lon, region, country }: Town): Place {
  return { name, region, country, lat, lon, timezone: lookUpTimeZone(lat, lon) };
}
