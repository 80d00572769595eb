import createIconSet from "@expo/vector-icons/createIconSet";
import type { ReactElement } from "react";
import glyphMap from "@/assets/fonts/icons.json";
import iconFont from "@/assets/fonts/icons.ttf";
import { type ContentColor, useContentColor } from "@/design-system/theme";

/** A Material Design Icons name. dev/assets/build-icon-font.ts adds names to the subset. */
export type IconName = keyof typeof glyphMap;

type IconProps = { name: IconName; size?: number; color?: ContentColor };

export const IconSet = createIconSet(glyphMap, "SillwatchIcons", iconFont);

/** Icons are decorative: the adjacent text or the control's label carries the meaning. */
export function Icon({ name, size = 24, color = "text" }: IconProps): ReactElement {
  return <IconSet name={name} size={size} color={useContentColor(color)} aria-hidden />;
}
