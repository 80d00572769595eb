import { type CSSTransitionProperties, useReducedMotion } from "react-native-reanimated";
import { DURATIONS_MS } from "@/design-system/tokens";

const ANIMATED_PROPERTIES = { fill: "width", thumb: "transform" } as const;

/** Returns a Reanimated transition, which runs on a change of style and never on first paint. */
export function useStyleTransition(
  kind: keyof typeof DURATIONS_MS,
): CSSTransitionProperties | undefined {
  if (useReducedMotion()) return undefined;
  return {
    transitionProperty: ANIMATED_PROPERTIES[kind],
    transitionDuration: DURATIONS_MS[kind],
    transitionTimingFunction: "ease-out",
  };
}
