import { toSearchWords } from "./search-words";
import type { Town } from "./town";

const GENERIC_QUALIFIERS = new Set(["city", "town", "ward", "prefecture", "state", "shi", "ku"]);

const COUNTRY_ALIASES: Record<string, string> = {
  AE: "UAE",
  GB: "UK Great Britain",
  TR: "Turkey",
  US: "USA of America",
};

const countryNames = new Intl.DisplayNames("en", { type: "region" });

/** Returns whether each of `qualifiers` begins a word of the town's district, region or country. */
export function isInDivision(town: Town, qualifiers: string[]): boolean {
  return qualifiers.every(
    (qualifier) =>
      GENERIC_QUALIFIERS.has(qualifier) ||
      listDivisionWords(town).some((word) => word.startsWith(qualifier)),
  );
}

function listDivisionWords({ district, region, regionCode, country }: Town): string[] {
  const countryTerms = [country, countryNames.of(country), COUNTRY_ALIASES[country]];
  return toSearchWords([district, region, regionCode, ...countryTerms].join(" "));
}
