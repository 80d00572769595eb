import { isInDivision } from "./divisions";
import { toSearchWords } from "./search-words";
import type { Town } from "./town";

type Match = { town: Town; score: number };

/** A shorter name matches only exactly. */
const BUCKET_KEY_LENGTH = 3;
const MAX_QUERY_WORD_COUNT = 10;

/** An exact name outranks a partial one unless that town is this many times larger. */
const EXACT_MATCH_WEIGHT = 100;

/** The part before the first comma, if it has a house number. */
const STREET_PATTERN = /^[^,，]*\p{N}[^,，]*[,，]/u;

export class TownIndex {
  readonly #buckets = new Map<string, Town[]>();

  constructor(readonly towns: Town[]) {
    for (const town of towns) {
      const bucketKey = town.key.slice(0, BUCKET_KEY_LENGTH);
      const bucket = this.#buckets.get(bucketKey) ?? [];
      bucket.push(town);
      this.#buckets.set(bucketKey, bucket);
    }
  }

  findByPrefix(keyPrefix: string): Town[] {
    const bucket = this.#buckets.get(keyPrefix.slice(0, BUCKET_KEY_LENGTH)) ?? [];
    return bucket.filter(({ key }) => key.startsWith(keyPrefix));
  }

  /** Returns the best match first. Ignores the street and the postal code of an address. */
  searchTowns(text: string): Town[] {
    const towns = this.#matchText(text);
    return towns.length > 0 ? towns : this.#matchText(text.replace(STREET_PATTERN, ""));
  }

  /** Tries the order "Town, Region" first, then "Region, Town". */
  #matchText(text: string): Town[] {
    const words = toSearchWords(text)
      .filter((word) => !/\d/.test(word))
      .slice(0, MAX_QUERY_WORD_COUNT);
    for (const startIndex of words.keys()) {
      const matches = this.#matchName(words, startIndex);
      if (matches.length === 0) continue;
      matches.sort((left, right) => right.score - left.score);
      return [...new Set(matches.map(({ town }) => town))];
    }
    return [];
  }

  /** Tries each run of `words` from `startIndex` as the name, and the rest as its division. */
  #matchName(words: string[], startIndex: number): Match[] {
    const matches: Match[] = [];
    for (let wordCount = words.length - startIndex; wordCount > 0; wordCount -= 1) {
      const key = words.slice(startIndex, startIndex + wordCount).join("");
      const qualifiers = words.toSpliced(startIndex, wordCount);
      const towns = this.findByPrefix(key).filter((town) => isInDivision(town, qualifiers));
      for (const town of towns) {
        matches.push({
          town,
          score: town.population * (town.key === key ? EXACT_MATCH_WEIGHT : 1),
        });
      }
      if (towns.some((town) => town.key === key)) break;
    }
    return matches;
  }
}
