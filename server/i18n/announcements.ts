import type { Language, WeatherWarning } from "@sillwatch/contract";
import type { Announcement } from "../domain/weather/announcements";

const TEXTS: Record<Language, (warning: WeatherWarning) => string> = {
  en: ({ area, headline }) => `A warning has been issued for ${area ?? "this area"}. ${headline}`,
  ja: ({ area, headline }) => `${area ?? "この地域"}の防災情報です。${headline}`,
};

/** Returns what the gateway's speaker says. */
export function formatAnnouncement(warning: WeatherWarning, language: Language): Announcement {
  return { text: TEXTS[language](warning), language };
}
