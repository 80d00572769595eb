import { createContext, useContext } from "react";
import {
  type Background,
  type ContentColor,
  resolveContentColor,
} from "@/design-system/theme/content-color";
import { usePalette } from "@/design-system/theme/ThemeProvider";

export const BackgroundContext = createContext<Background>("page");

export function useContentColor(color: ContentColor): string {
  return resolveContentColor(usePalette(), color, useContext(BackgroundContext));
}

/** Returns the card colour on the page and the page colour inside a card. */
export function useSurfaceColor(): string {
  const palette = usePalette();
  return useContext(BackgroundContext) === "card" ? palette.page : palette.card;
}
