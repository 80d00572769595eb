export type Position = { lat: number; lon: number };

export type Town = Position & {
  name: string;
  /** `toSearchKey(name)`. */
  key: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
  /** The postal abbreviation in some countries, such as TX; otherwise a number. */
  regionCode: string;
  region: string | null;
  district: string | null;
  /** An estimate that serves only for ranking. */
  population: number;
};

const KM_PER_DEGREE = 111.2;

/** Uses the equirectangular approximation, which is accurate between nearby positions. */
export function getDistanceKm(from: Position, to: Position): number {
  const lonDifference = Math.abs(from.lon - to.lon);
  const eastDegrees =
    Math.min(lonDifference, 360 - lonDifference) * Math.cos((from.lat * Math.PI) / 180);
  return Math.sqrt((from.lat - to.lat) ** 2 + eastDegrees ** 2) * KM_PER_DEGREE;
}

export function findNearestTown(
  towns: Town[],
  position: Position,
  maxDistanceKm: number,
): Town | undefined {
  return towns
    .filter((town) => getDistanceKm(position, town) <= maxDistanceKm)
    .sort((left, right) => getDistanceKm(position, left) - getDistanceKm(position, right))[0];
}
