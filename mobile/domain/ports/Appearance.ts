import type { Language } from "@sillwatch/contract";

export type ThemePreference = "system" | "light" | "dark";

export interface Appearance {
  /** Makes system dialogs, scroll bars and screen readers follow the app. */
  apply(theme: ThemePreference, language: Language): void;
}
