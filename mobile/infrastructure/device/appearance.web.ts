import type { Appearance } from "@/domain/ports/Appearance";

export const appearance: Appearance = {
  apply(theme, language): void {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = theme === "system" ? "light dark" : theme;
  },
};
