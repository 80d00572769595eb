import { useThemeName } from "@/design-system/theme/ThemeProvider";
import { PALETTES, type Palette, type ThemeName } from "@/design-system/tokens";

const styleCaches: Record<ThemeName, WeakMap<object, unknown>> = {
  light: new WeakMap(),
  dark: new WeakMap(),
};

/** Calls the module-level `createStyles` once per palette and shares the result between instances. */
export function useThemedStyles<Styles>(createStyles: (palette: Palette) => Styles): Styles {
  const themeName = useThemeName();
  const cache = styleCaches[themeName];
  if (!cache.has(createStyles)) cache.set(createStyles, createStyles(PALETTES[themeName]));
  return cache.get(createStyles) as Styles;
}
