import type { ParseKeys, TFunction } from "i18next";
import type { en } from "@/i18n/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TextKey = ParseKeys;

/** A text that a view function selects and a component translates. */
export type TextRef = { key: TextKey; values?: Record<string, string | number> };

/** Japanese has only the plural category `other`. */
type WithoutSingulars<Texts> = {
  [Key in Exclude<keyof Texts, `${string}_one`>]: Texts[Key] extends string
    ? string
    : WithoutSingulars<Texts[Key]>;
};

/** The keys of an English area, so that a missing or surplus translation is a type error. */
export type Translation<Area extends keyof typeof en> = WithoutSingulars<(typeof en)[Area]>;

/** A plain string is a user's or the server's own text, and is returned unchanged. */
export function translateText(t: TFunction, text: TextRef | string): string {
  return typeof text === "string" ? text : t(text.key, text.values ?? {});
}

/** Joins short facts into one line: "Balcony window · reviewed". */
export function joinTexts(t: TFunction, texts: (TextRef | string)[]): string {
  return texts.map((text) => translateText(t, text)).join(" · ");
}
