import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AnimatedView, useReducedMotion } from "@/design-system/motion";
import { TRANSITIONS } from "@/design-system/tokens";

type LevelFillProps = { fraction: number; color: string };

/** Fills `fraction` (0 to 1) of its parent from the left. */
export function LevelFill({ fraction, color }: LevelFillProps): ReactElement {
  const transition = useReducedMotion() ? undefined : TRANSITIONS.fill;
  const percent = convertToPercent(fraction);
  return (
    <AnimatedView
      style={[styles.fill, { width: `${percent}%`, backgroundColor: color }, transition]}
    />
  );
}

export function convertToPercent(fraction: number): number {
  return Math.min(100, Math.max(0, fraction * 100));
}

const styles = StyleSheet.create({ fill: { position: "absolute", top: 0, bottom: 0, left: 0 } });
