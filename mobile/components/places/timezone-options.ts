import type { TFunction } from "i18next";
import type { SheetOption } from "@/design-system";
import { moment } from "@/i18n/moment";

/** Returns `suggestedTimezones`, the common zones, and then every zone that a country uses. */
export function listTimezones(t: TFunction, suggestedTimezones: string[]): string[] {
  const commonTimezones = Object.keys(getTimezoneNames(t));
  const timezones = moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country));
  return [...new Set([...suggestedTimezones, ...commonTimezones, ...timezones.sort(), "UTC"])];
}

export function getTimezoneOptions(
  t: TFunction,
  timezones: string[],
  nowMs: number,
): SheetOption<string>[] {
  const names = getTimezoneNames(t);
  return timezones.map((timezone) => {
    const localTime = moment.tz(nowMs, timezone);
    const offset = localTime.format("Z");
    const shortOffset = offset.replace(/^([+-])0/, "$1");
    return {
      value: timezone,
      label: names[timezone] ?? timezone.replace(/^.*\//, "").replaceAll("_", " "),
      subline: `UTC${offset} · ${timezone}`,
      keywords: `${localTime.zoneAbbr()} UTC${shortOffset} GMT${shortOffset}`,
    };
  });
}

/** Only common zones are translated. The others take the city in their identifier. */
function getTimezoneNames(t: TFunction): Partial<Record<string, string>> {
  return t("homes.timezone.names", { returnObjects: true });
}
