import type { Palette, Tone } from "@/design-system/tokens";

/** The kind of background behind a component. `fill` is a saturated tone. */
export type Background = "page" | "card" | "fill";

export type ContentColor = "text" | "muted" | "inverse" | "onAlarm" | Tone;

export function getBackground(tone: Tone | undefined): Background {
  return tone === undefined || tone === "quiet" || tone === "red" ? "card" : "fill";
}

/** On a saturated fill, muted and toned content becomes `text` to keep a contrast of 4.5. */
export function resolveContentColor(
  palette: Palette,
  color: ContentColor,
  background: Background,
): string {
  if (color === "text" || color === "inverse" || color === "onAlarm") return palette[color];
  if (background === "fill") return palette.text;
  return color === "muted" ? palette.muted : palette.edge[color];
}

/** Red is a pale tint, so its content carries the colour; other tones carry it in the fill. */
export function getToneContentColor(tone: Tone): ContentColor {
  return tone === "red" ? "red" : "text";
}
