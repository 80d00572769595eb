import type { ReactElement, ReactNode } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { GestureRoot } from "@/app/GestureRoot";
import { BootGate } from "@/composition/BootGate";
import { useThemePreference } from "@/composition/PreferencesProvider";
import { KeyboardProvider, ThemeProvider, useAppFonts } from "@/design-system";

type UiProvidersProps = { stateRestored: Promise<void>; children: ReactNode };

export function UiProviders({ stateRestored, children }: UiProvidersProps): ReactElement {
  const areFontsLoaded = useAppFonts();
  const themePreference = useThemePreference();
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider mode={themePreference}>
            <BootGate areFontsLoaded={areFontsLoaded} stateRestored={stateRestored}>
              {children}
            </BootGate>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
