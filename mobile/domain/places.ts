import type { Place } from "@sillwatch/contract";
import type { Position } from "@/domain/ports/Locator";

/** About 100 m, which is enough for weather and does not single out a dwelling. */
const POSITION_DECIMALS = 3;
const JAPANESE_PREFECTURE = /[都道府県]$/;

/** Returns a query that the server's place search reads as coordinates. */
export function formatPosition({ lat, lon }: Position): string {
  return `${lat.toFixed(POSITION_DECIMALS)}, ${lon.toFixed(POSITION_DECIMALS)}`;
}

/** "Setagaya, Tokyo", or "東京都世田谷区". */
export function formatPlaceName({ name, region }: Place): string {
  if (region === null || region === name) return name;
  return JAPANESE_PREFECTURE.test(region) ? region + name : `${name}, ${region}`;
}

export function getPlaceKey(place: Place): string {
  return `${formatPlaceName(place)} ${formatPosition(place)}`;
}

/** Puts the geocoder's places first, and omits the listed towns that repeat one of them. */
export function mergePlaces(geocodedPlaces: Place[], listedPlaces: Place[]): Place[] {
  const geocodedNames = new Set(geocodedPlaces.map(formatPlaceName));
  const otherPlaces = listedPlaces.filter((place) => !geocodedNames.has(formatPlaceName(place)));
  return [...geocodedPlaces, ...otherPlaces];
}
