import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { usePorts } from "@/composition/PortsProvider";
import { ThemeProvider } from "@/design-system";
import { createTranslator } from "@/i18n/create-translator";
import { useAppSelector } from "@/store/hooks";
import { selectLanguage, selectPreferences } from "@/store/slices/preferences-slice";

/** Applies the selected theme and language to the app, and to the system UI around it. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const { appearance } = usePorts();
  const { theme } = useAppSelector(selectPreferences);
  const language = useAppSelector(selectLanguage);
  const translator = useMemo(() => createTranslator(language), [language]);

  useEffect(() => appearance.apply(theme, language), [appearance, theme, language]);

  return (
    <I18nextProvider i18n={translator}>
      <ThemeProvider mode={theme}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}
