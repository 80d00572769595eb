import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { usePorts } from "@/composition/PortsProvider";
import type { ThemePreference } from "@/domain/ports/Appearance";
import { createTranslator } from "@/i18n/create-translator";
import { useAppSelector } from "@/store/hooks";
import { selectLanguage, selectPreferences } from "@/store/slices/preferences-slice";

/** Provides the selected language, and makes the system UI follow it and the selected theme. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const { appearance } = usePorts();
  const theme = useThemePreference();
  const language = useAppSelector(selectLanguage);
  const translator = useMemo(() => createTranslator(language), [language]);

  useEffect(() => appearance.apply(theme, language), [appearance, theme, language]);

  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}

export function useThemePreference(): ThemePreference {
  return useAppSelector(selectPreferences).theme;
}
