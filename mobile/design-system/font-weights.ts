/** The weight of each bundled font file, by its registered family name. */
export const FONT_WEIGHTS = {
  Archivo_400Regular: "400",
  Archivo_500Medium: "500",
  Archivo_700Bold: "700",
  Archivo_800ExtraBold: "800",
  Archivo_900Black: "900",
  SpaceMono_400Regular: "400",
  SpaceMono_700Bold: "700",
} as const;

export type FontFamily = keyof typeof FONT_WEIGHTS;
