import "@/i18n/plural-rules";
import { DEFAULT_LANGUAGE, type Language } from "@sillwatch/contract";
import { createInstance, type i18n } from "i18next";
import { DICTIONARIES } from "@/i18n/dictionaries";

export function createTranslator(language: Language): i18n {
  const translator = createInstance({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    resources: { en: { translation: DICTIONARIES.en }, ja: { translation: DICTIONARIES.ja } },
    // Text components render strings, never markup.
    interpolation: { escapeValue: false },
  });
  void translator.init();
  return translator;
}
