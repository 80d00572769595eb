import { InvalidInputError } from "../RefusalError";
import type { Position } from "./town";

/** Applied in order to NFKC text. They leave the form `35°38'46"N 139.653`. */
const REWRITES: [RegExp, string][] = [
  [/[\p{Pd}ー−]/gu, "-"],
  [/′′|''|[”秒]/g, '"'],
  [/[′’分]/g, "'"],
  // NFKC turns the ordinal indicator, which keyboards offer for the degree sign, into a letter.
  [/度|(?<=\d)O/g, "°"],
  [/北緯/g, " N"],
  [/南緯/g, " S"],
  [/東経/g, " E"],
  [/西経/g, " W"],
  [/。/g, "."],
  // Two decimal commas, as in "48,857 2,352".
  [/^([^.,]*\d),(\d+[^\d.][^.]*\d),(\d[^.,]*)$/, "$1.$2.$3"],
  [/GEO|LAT(ITUDE)?|LON(G(ITUDE)?)?|LNG|[()[\]:=,;/、]/g, " "],
  [/\s+/g, " "],
];

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const ANGLE = `[+-]?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?`;
const PAIR_PATTERNS = [
  new RegExp(`^(${ANGLE}) (${ANGLE})$`),
  new RegExp(`^(${ANGLE} ?[NSEW]) ?(${ANGLE} ?[NSEW])$`),
  new RegExp(`^([NSEW] ?${ANGLE}) ?([NSEW] ?${ANGLE})$`),
];

/** Two groups of digits, as in Sweden's "114 55", where the first is too long for a latitude. */
const POSTAL_CODE_PATTERN = /^\d{3} \d+$/;

/** Returns null if `text` is not a pair of coordinates, and throws if it is one out of range. */
export function parseCoordinates(text: string): Position | null {
  const normalized = REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize("NFKC").toUpperCase(),
  ).trim();
  const [, first, second] = PAIR_PATTERNS.flatMap((pattern) => pattern.exec(normalized) ?? []);
  if (!first || !second || POSTAL_CODE_PATTERN.test(normalized)) return null;

  const [latitude, longitude] = /[EW]/.test(first) ? [second, first] : [first, second];
  const lat = parseAngle(latitude, 90);
  const lon = parseAngle(longitude, 180);
  if (lat === null || /[EW]/.test(latitude)) throw new InvalidInputError("latitude", "q");
  if (lon === null || /[NS]/.test(longitude)) throw new InvalidInputError("longitude", "q");
  return { lat, lon };
}

function parseAngle(text: string, maxDegrees: number): number | null {
  const [degrees = 0, minutes = 0, seconds = 0] = text.match(/[\d.]+/g)?.map(Number) ?? [];
  const magnitude = Number((degrees + minutes / 60 + seconds / 3_600).toFixed(6));
  if (minutes >= 60 || seconds >= 60 || magnitude > maxDegrees) return null;
  return /[-SW]/.test(text) ? -magnitude : magnitude;
}
