import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AnimatedView, useReducedMotion } from "@/design-system/motion";
import { TRANSITIONS } from "@/design-system/tokens";

type LevelFillProps = { fraction: number; color: string };

/** Fills `fraction` (0 to 1) of its parent from the left. The parent clips the rest. */
export function LevelFill({ fraction, color }: LevelFillProps): ReactElement {
  const transition = useReducedMotion() ? undefined : TRANSITIONS.fill;
  // Unlike a width, a transform animates without a layout pass on each frame.
  const transform = [{ translateX: `${convertToPercent(fraction) - 100}%` as const }];
  return (
    <AnimatedView
      style={[StyleSheet.absoluteFill, { transform, backgroundColor: color }, transition]}
    />
  );
}

export function convertToPercent(fraction: number): number {
  return Math.min(100, Math.max(0, fraction * 100));
}
