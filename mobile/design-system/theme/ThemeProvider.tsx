import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import { useColorScheme } from "react-native";
import { PALETTES, type Palette, type ThemeName } from "@/design-system/tokens";

export type ThemeMode = ThemeName | "system";

type ThemeProviderProps = { mode: ThemeMode; children: ReactNode };

const ThemeContext = createContext<ThemeName>("light");

export function ThemeProvider({ mode, children }: ThemeProviderProps): ReactElement {
  const systemTheme = useColorScheme() === "dark" ? "dark" : "light";
  return <ThemeContext value={mode === "system" ? systemTheme : mode}>{children}</ThemeContext>;
}

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}
