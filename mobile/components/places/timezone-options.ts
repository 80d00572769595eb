import type { TFunction } from "i18next";
import type { SheetOption } from "@/design-system";
import { moment } from "@/i18n/moment";

/** The translated names of common zones. Other zones take the city in their identifier. */
type TimezoneNames = Partial<Record<string, string>>;

/** Returns `suggestedTimezones`, and then every zone that a country uses. */
export function listTimezones(suggestedTimezones: string[]): string[] {
  const timezones = moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country));
  return [...new Set([...suggestedTimezones, ...timezones.sort(), "UTC"])];
}

export function getTimezoneOptions(
  t: TFunction,
  timezones: string[],
  nowMs: number,
): SheetOption<string>[] {
  const names: TimezoneNames = t("homes.timezone.names", { returnObjects: true });
  return timezones.map((timezone) => {
    const localTime = moment.tz(nowMs, timezone);
    const offset = localTime.format("Z");
    const shortOffset = offset.replace(/^([+-])0/, "$1");
    return {
      value: timezone,
      label: names[timezone] ?? timezone.replace(/^.*\//, "").replaceAll("_", " "),
      subline: `${timezone} · UTC${offset}`,
      keywords: `${localTime.zoneAbbr()} UTC${shortOffset} GMT${shortOffset}`,
    };
  });
}
