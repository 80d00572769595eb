import type { IncomingHttpHeaders } from "node:http";
import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from "@sillwatch/contract";
import Negotiator from "negotiator";

/** Returns the bearer token, or an empty string if there is none. */
export function getBearerToken(headers: IncomingHttpHeaders): string {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? "")?.[1] ?? "";
}

export function getRequestLanguage(headers: IncomingHttpHeaders): Language {
  const preferred = new Negotiator({ headers }).language([...LANGUAGES]);
  return LANGUAGES.find((language) => language === preferred) ?? DEFAULT_LANGUAGE;
}
